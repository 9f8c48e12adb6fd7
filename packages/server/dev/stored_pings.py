"""A route through which an end-to-end test counts a member's stored pings."""

from uuid import UUID

from flask import Blueprint
from sqlalchemy import func, select

from vozi.database import db
from vozi.models.pings import LocationPing
from vozi.routes.authorization import allow_anonymous

blueprint = Blueprint("dev_stored_pings", __name__, url_prefix="/dev")


@blueprint.get("/members/<uuid:membership_id>/pings")
@allow_anonymous
def count_pings(membership_id: UUID) -> dict[str, int]:
    statement = select(func.count()).where(LocationPing.membership_id == membership_id)
    return {"count": db.session.scalars(statement).one()}
