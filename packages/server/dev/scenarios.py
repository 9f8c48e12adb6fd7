"""Routes through which an end-to-end test creates its own event and members."""

from datetime import date, datetime, time
from typing import Any
from uuid import UUID

from flask import Blueprint, request
from pydantic import Field

from dev import factories
from vozi.database import commit_transaction, db
from vozi.models.events import Event, ServiceHours
from vozi.models.memberships import Role
from vozi.models.stops import StopKind
from vozi.routes.authorization import allow_anonymous
from vozi.schemas.base import InputSchema
from vozi.services.sessions import create_session

blueprint = Blueprint("dev_scenarios", __name__, url_prefix="/dev")


class EventScenario(InputSchema):
    name: str = "Zagreb Cup"
    has_stops: bool = True
    service_hours: list[tuple[date, time, time]] = Field(default_factory=list)
    matches: list[tuple[str, datetime]] = Field(default_factory=list)


class VehicleScenario(InputSchema):
    label: str
    plate: str
    seats: int


class MemberScenario(InputSchema):
    role: Role
    name: str
    phone: str | None = None
    vehicle: VehicleScenario | None = None
    is_on_duty: bool = False


@blueprint.post("/events")
@allow_anonymous
def create_event() -> dict[str, Any]:
    scenario = EventScenario.model_validate(request.get_json())
    event = factories.create_event(name=scenario.name)
    for day, start, end in scenario.service_hours:
        factories.save_row(ServiceHours(event_id=event.id, date=day, start=start, end=end))
    stops = {}
    if scenario.has_stops:
        stops["hotel"] = factories.create_stop(event, meeting_note="Main entrance, by the flags")
        stops["venue"] = factories.create_venue(event)
        stops["airport"] = factories.create_stop(
            event, name="Zagreb Airport", lat=45.7408, lng=16.0675, kind=StopKind.AIRPORT
        )
    for title, starts_at in scenario.matches:
        factories.create_match(event, title=title, starts_at=starts_at, stop=stops["venue"])
    stop_ids = {kind: stop.id for kind, stop in stops.items()}
    return {"id": event.id, "inviteCode": event.invite_code, "stopIds": stop_ids}


@blueprint.post("/events/<uuid:event_id>/members")
@allow_anonymous
def create_member(event_id: UUID) -> dict[str, Any]:
    """Create a member with a session, and for a driver optionally a default vehicle."""
    scenario = MemberScenario.model_validate(request.get_json())
    event = db.session.get_one(Event, event_id)
    user = factories.create_user(display_name=scenario.name, phone=scenario.phone)
    user.email = f"{user.auth_subject[:8]}@example.com"
    member = factories.create_member(event, scenario.role, scenario.name, user=user)
    vehicle = None
    if scenario.vehicle is not None:
        vehicle = factories.create_vehicle(
            event, driver_membership_id=member.id, **dict(scenario.vehicle)
        )
        if scenario.is_on_duty:
            factories.create_duty_session(member, vehicle)
    session = create_session(user.id)
    commit_transaction()
    return {
        "membershipId": member.id,
        "vehicleId": vehicle.id if vehicle else None,
        "session": session.model_dump(),
    }
