"""Probes for load balancers and for the app's connectivity check."""

from flask import Blueprint
from sqlalchemy import select

from vozi.database import db
from vozi.models.events import Event
from vozi.routes.api import define_operation
from vozi.routes.authorization import allow_anonymous

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_operation()
@allow_anonymous
def check_health() -> None:
    """Answer 204 while the process serves requests."""


@blueprint.get("/ready")
@define_operation()
@allow_anonymous
def check_readiness() -> None:
    """Answer 204 while the database does. Rides work without Redis, SMTP and S3."""
    # The read pool can have a queue, which is no reason to take this machine out of service.
    with db.engine.begin() as connection:
        connection.execute(select(Event.id).limit(1))
