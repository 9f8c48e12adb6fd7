"""The current state of vehicles: load, capacity and who is on duty."""

import json
from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, tuple_
from sqlalchemy.orm import joinedload

from vozi.database import db
from vozi.errors.requests import NotFoundError
from vozi.errors.rides import CapacityExceededError
from vozi.models.rides import ACTIVE_STATUSES, Ride, has_status
from vozi.models.vehicles import DutySession, Vehicle
from vozi.schemas.people import PersonOutput
from vozi.schemas.vehicles import (
    VehicleListOutput,
    VehicleListQuery,
    VehicleOutput,
    VehiclesUpdated,
)
from vozi.services.columns import (
    PersonColumns,
    build_outputs,
    join_people,
    read_outputs,
    select_object,
)
from vozi.services.publishing.batches import Batch
from vozi.services.publishing.emitter import Delivery
from vozi.services.publishing.rooms import get_membership_room, list_dispatcher_rooms
from vozi.services.queries import PAGE_LIMIT, is_any_of, read_page

DEFAULT_DRIVER = PersonColumns(Vehicle.driver_membership_id)
DUTY_DRIVER = PersonColumns(DutySession.membership_id)

LOAD = select(func.coalesce(func.sum(Ride.passengers), 0)).where(has_status(*ACTIVE_STATUSES))
LOAD_BY_VEHICLE = LOAD.where(Ride.vehicle_id == bindparam("vehicle_id"))

OPEN_DUTY_SESSIONS = select(DutySession).where(DutySession.ended_at.is_(None))
DUTY_SESSION_BY_DRIVER = OPEN_DUTY_SESSIONS.options(joinedload(DutySession.vehicle)).where(
    DutySession.membership_id == bindparam("id")
)
DUTY_SESSION_BY_VEHICLE = OPEN_DUTY_SESSIONS.where(DutySession.vehicle_id == bindparam("id"))
IS_VEHICLE_DUTY_SESSION = and_(DutySession.vehicle_id == Vehicle.id, DutySession.ended_at.is_(None))
DEFAULT_VEHICLES_BY_DRIVER = (
    select(Vehicle)
    .where(Vehicle.driver_membership_id == bindparam("id"), ~Vehicle.archived)
    .order_by(Vehicle.label)
)

VEHICLE_OUTPUTS = join_people(
    select(
        Vehicle.id,
        Vehicle.plate,
        Vehicle.label,
        Vehicle.seats,
        Vehicle.capacity_override,
        Vehicle.capacity,
        LOAD.where(Ride.vehicle_id == Vehicle.id).scalar_subquery().label("load"),
        select_object("default_driver", DEFAULT_DRIVER, PersonOutput),
        select_object("duty_driver", DUTY_DRIVER, PersonOutput),
    )
    .select_from(Vehicle)
    .outerjoin(DutySession, IS_VEHICLE_DUTY_SESSION)
    .where(~Vehicle.archived)
    .order_by(Vehicle.label, Vehicle.plate),
    DEFAULT_DRIVER,
    DUTY_DRIVER,
)
VEHICLE_BY_ID = VEHICLE_OUTPUTS.where(Vehicle.id == bindparam("vehicle_id"))
VEHICLES_BY_IDS = VEHICLE_OUTPUTS.where(is_any_of(Vehicle.id, "vehicle_ids"))
VEHICLE_PAGE = VEHICLE_OUTPUTS.where(
    Vehicle.event_id == bindparam("event_id"),
    tuple_(Vehicle.label, Vehicle.plate) > tuple_(bindparam("label"), bindparam("plate")),
).limit(PAGE_LIMIT)


def read_vehicle(vehicle_id: UUID) -> VehicleOutput:
    vehicles = read_outputs(VehicleOutput, VEHICLE_BY_ID, vehicle_id=vehicle_id)
    if not vehicles:
        raise NotFoundError(resource=Vehicle.__name__)
    return vehicles[0]


def read_vehicles(vehicle_ids: list[UUID]) -> list[VehicleOutput]:
    return read_outputs(VehicleOutput, VEHICLES_BY_IDS, vehicle_ids=vehicle_ids)


def list_vehicles(event_id: UUID, query: VehicleListQuery) -> VehicleListOutput:
    label, plate = query.cursor or ("", "")
    rows, has_more = read_page(
        VEHICLE_PAGE, query.limit, event_id=event_id, label=label, plate=plate
    )
    next_cursor = json.dumps([rows[-1].label, rows[-1].plate]) if has_more else None
    return VehicleListOutput(items=build_outputs(VehicleOutput, rows), next_cursor=next_cursor)


def find_driver_duty_session(membership_id: UUID) -> DutySession | None:
    return db.session.scalar(DUTY_SESSION_BY_DRIVER, {"id": membership_id})


def find_vehicle_duty_session(vehicle_id: UUID) -> DutySession | None:
    return db.session.scalar(DUTY_SESSION_BY_VEHICLE, {"id": vehicle_id})


def find_driver_vehicle(membership_id: UUID) -> Vehicle | None:
    """Return the vehicle of the driver's open duty session, else their default vehicle."""
    if duty_session := find_driver_duty_session(membership_id):
        return duty_session.vehicle
    return find_default_vehicle(membership_id)


def find_default_vehicle(membership_id: UUID) -> Vehicle | None:
    return db.session.scalar(DEFAULT_VEHICLES_BY_DRIVER, {"id": membership_id})


def find_vehicle_driver_id(vehicle: Vehicle) -> UUID | None:
    """Return the driver of the vehicle's open duty session, else its default driver."""
    duty_session = find_vehicle_duty_session(vehicle.id)
    return duty_session.membership_id if duty_session else vehicle.driver_membership_id


def count_free_seats(vehicle: Vehicle) -> int:
    load = db.session.scalars(LOAD_BY_VEHICLE, {"vehicle_id": vehicle.id}).one()
    return max(vehicle.capacity - load, 0)


def check_capacity(vehicle: Vehicle, added_passenger_count: int) -> None:
    """Refuse added load that does not fit. A change that adds none always passes."""
    free_seat_count = count_free_seats(vehicle)
    if added_passenger_count > free_seat_count:
        raise CapacityExceededError(
            vehicle_id=vehicle.id,
            free_seat_count=free_seat_count,
            passenger_count=added_passenger_count,
        )


def build_vehicle_deliveries(event_id: UUID, vehicle_ids: list[UUID]) -> Iterator[Delivery]:
    """Send the changed vehicles to dispatchers, and each one to the driver on duty in it."""
    vehicles = read_vehicles(vehicle_ids)
    removed_ids = set(vehicle_ids) - {vehicle.id for vehicle in vehicles}
    update = VehiclesUpdated(event_id=event_id, vehicles=vehicles, removed_ids=removed_ids)
    yield update, list_dispatcher_rooms(event_id)
    for vehicle in vehicles:
        if vehicle.duty_driver is not None:
            update = VehiclesUpdated(event_id=event_id, vehicles=[vehicle], removed_ids=[])
            yield update, [get_membership_room(vehicle.duty_driver.membership_id)]


vehicle_changes = Batch(build_vehicle_deliveries, interval_seconds=0.5)
