"""Probes for load balancers and for the app's connectivity check."""

from flask import Blueprint

from vozi.routes.api import define_operation
from vozi.routes.authorization import allow_anonymous

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@define_operation()
@allow_anonymous
def check_health() -> None:
    """Answer 204 while the process serves requests."""
