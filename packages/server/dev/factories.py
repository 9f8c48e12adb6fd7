"""Inserts rows with plausible defaults, for the demo data and for tests.

Keyword arguments are column values. Each function commits, so that other connections see the row.
"""

from datetime import timedelta
from typing import Any, TypeVar
from uuid import uuid4

from sqlalchemy import func, select

from vozi.clock import get_now
from vozi.database import db
from vozi.models.base import Base
from vozi.models.events import Event
from vozi.models.memberships import Group, Invitation, Membership, Role
from vozi.models.rides import Ride, RideStatus
from vozi.models.stops import Match, Stop, StopKind
from vozi.models.users import User
from vozi.models.vehicles import DutySession, Vehicle
from vozi.services.fleet.vehicle_state import find_driver_vehicle
from vozi.services.invite_codes import generate_code
from vozi.settings import get_settings

Row = TypeVar("Row", bound=Base)


def save_row(row: Row) -> Row:
    db.session.add(row)
    db.session.commit()
    return row


def create_event(**values: Any) -> Event:
    today = get_now().date()
    defaults = {
        "name": "Zagreb Cup",
        "start_date": today - timedelta(days=1),
        "end_date": today + timedelta(days=5),
        "timezone": "Europe/Zagreb",
        "invite_code": generate_code(),
    }
    return save_row(Event(**defaults | values))


def build_user(**values: Any) -> User:
    defaults = {
        "auth_issuer": get_settings().oidc_issuers[0],
        "auth_subject": uuid4().hex,
        "display_name": "Test User",
    }
    return User(**defaults | values)


def create_user(**values: Any) -> User:
    return save_row(build_user(**values))


def create_member(event: Event, role: Role, name: str = "Test User", **values: Any) -> Membership:
    """Create a membership with a new user; `user=None` makes it pending."""
    if "user" not in values:
        values["user"] = build_user(display_name=name)
    return save_row(Membership(event=event, role=role, name=name, **values))


def create_invitation(event: Event, role: Role = Role.RIDER, **values: Any) -> Invitation:
    """Create a pending membership from `values`, and its invitation."""
    membership = create_member(event, role, user=None, **values)
    return save_row(Invitation(code=generate_code(), membership=membership))


def create_group(event: Event, name: str = "Croatia") -> Group:
    return save_row(Group(event_id=event.id, name=name))


def build_stop_name(event: Event, prefix: str) -> str:
    """Number the second and later stops that start with `prefix`, since names are unique."""
    statement = select(func.count()).where(Stop.event_id == event.id, Stop.name.startswith(prefix))
    stop_count = db.session.scalars(statement).one()
    return f"{prefix} {stop_count + 1}" if stop_count else prefix


def create_stop(event: Event, **values: Any) -> Stop:
    if "name" not in values:
        values["name"] = build_stop_name(event, "Hotel Park")
    defaults = {"lat": 45.8052, "lng": 15.9614, "kind": StopKind.HOTEL}
    return save_row(Stop(event_id=event.id, **defaults | values))


def create_venue(event: Event) -> Stop:
    name = build_stop_name(event, "Arena Zagreb")
    return create_stop(event, name=name, lat=45.7713, lng=15.9434, kind=StopKind.VENUE)


def create_match(event: Event, **values: Any) -> Match:
    if "stop" not in values:
        values["stop"] = create_venue(event)
    defaults = {"title": "Croatia – Germany", "starts_at": get_now() + timedelta(days=1)}
    return save_row(Match(event_id=event.id, **defaults | values))


def create_vehicle(event: Event, **values: Any) -> Vehicle:
    defaults = {"plate": f"ZG {uuid4().hex[:6].upper()}", "label": "Van", "seats": 8}
    return save_row(Vehicle(event_id=event.id, **defaults | values))


def create_duty_session(driver: Membership, vehicle: Vehicle, **values: Any) -> DutySession:
    return save_row(
        DutySession(event_id=driver.event_id, membership=driver, vehicle=vehicle, **values)
    )


def create_on_duty_driver(
    event: Event, vehicle: Vehicle | None = None, **values: Any
) -> Membership:
    driver = create_member(event, Role.DRIVER, **values)
    create_duty_session(driver, vehicle or create_vehicle(event))
    return driver


def create_ride(
    event: Event, rider: Membership | None = None, driver: Membership | None = None, **values: Any
) -> Ride:
    """Create a `requested` ride, or with `driver` one that is `assigned` to their vehicle."""
    now = get_now()
    rider = rider or create_member(event, Role.RIDER)
    defaults: dict[str, Any] = {"passengers": 1, "requested_for": now, "created_at": now}
    if "from_stop" not in values:
        defaults["from_stop"] = create_stop(event)
    if "to_stop" not in values:
        defaults["to_stop"] = create_venue(event)
    if driver is not None:
        defaults |= {
            "status": RideStatus.ASSIGNED,
            "assigned_at": now,
            "driver_membership_id": driver.id,
        }
        if "vehicle_id" not in values:
            defaults["vehicle_id"] = (find_driver_vehicle(driver.id) or create_vehicle(event)).id
    if values.get("status") in (RideStatus.PICKED_UP, RideStatus.ARRIVED):
        defaults["picked_up_at"] = now
    if values.get("status") is RideStatus.ARRIVED:
        defaults["arrived_at"] = now
    return save_row(Ride(event_id=event.id, rider_membership_id=rider.id, **defaults | values))
