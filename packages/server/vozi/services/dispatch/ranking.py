"""Orders vehicles by how well they suit a ride."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.rides import OPEN_STATUSES, Ride
from vozi.models.search import build_search_text
from vozi.models.stops import Stop
from vozi.models.vehicles import Vehicle
from vozi.schemas.ranking import RankedVehicleOutput, RankingQuery, VehicleRankingOutput
from vozi.schemas.vehicles import VehicleOutput
from vozi.services.columns import join_people
from vozi.services.dispatch.candidates import CANDIDATES, DUE_AT, REASONS
from vozi.services.dispatch.pickup_estimates import select_pickup_minutes
from vozi.services.fleet.vehicle_state import (
    DEFAULT_DRIVER,
    DUTY_DRIVER,
    find_driver_vehicle,
    read_vehicles,
)
from vozi.services.location.estimates import get_event_speed_kmh
from vozi.services.queries import PAGE_LIMIT, AnyRow, AnySelect, build_search_conditions
from vozi.services.rides.lookup import get_actor_ride
from vozi.services.rides.transitions import check_status

MAX_RESULT_COUNT = 20

RIDE_PARAMETERS = (
    select(
        Ride.id.label("ride_id"),
        Ride.event_id,
        Ride.from_stop_id,
        Ride.to_stop_id,
        Ride.passengers.label("passenger_count"),
        Ride.vehicle_id.label("current_vehicle_id"),
        DUE_AT.label("due_at"),
        Stop.lat.label("pickup_lat"),
        Stop.lng.label("pickup_lng"),
    )
    .join(Ride.from_stop)
    .where(Ride.id == bindparam("ride_id"))
)
DRIVER_NAME = func.coalesce(DUTY_DRIVER.name, DEFAULT_DRIVER.name)
SEARCH_TEXT = build_search_text(func.concat_ws(" ", Vehicle.label, Vehicle.plate, DRIVER_NAME))
SEARCHABLE_CANDIDATES = join_people(CANDIDATES, DEFAULT_DRIVER, DUTY_DRIVER)


def select_ranking(candidates: AnySelect) -> AnySelect:
    """Order by tier, which is enough seats and then the reason, and within it by the estimate."""
    columns = candidates.selected_columns
    tier_order = (columns.has_enough_seats.desc(), columns.reason_index)
    tiers = candidates.add_columns(
        func.rank().over(order_by=tier_order).label("tier_rank"),
        func.count().over().label("total_count"),
    ).subquery()
    minutes = select_pickup_minutes(tiers).label("minutes_to_pickup")
    return (
        select(tiers, minutes)
        # A tier that starts after the last result needs no estimates.
        .where(tiers.c.tier_rank <= PAGE_LIMIT)
        # At equal estimates the tightest fit wins, which keeps large vehicles for large groups.
        .order_by(tiers.c.tier_rank, minutes, tiers.c.free_seat_count, tiers.c.label, tiers.c.plate)
        .limit(PAGE_LIMIT)
    )


FLEET_RANKING = select_ranking(CANDIDATES)


def rank_vehicles(
    dispatcher: Membership, ride_id: UUID, query: RankingQuery
) -> VehicleRankingOutput:
    ride = get_actor_ride(dispatcher, ride_id)
    check_status(ride, *OPEN_STATUSES)
    statement = FLEET_RANKING
    if conditions := build_search_conditions(query.search, SEARCH_TEXT):
        statement = select_ranking(SEARCHABLE_CANDIDATES.where(*conditions))
    rows = db.session.execute(statement, read_parameters(ride, query.driver_membership_id)).all()
    vehicles = {vehicle.id: vehicle for vehicle in read_vehicles([row.vehicle_id for row in rows])}
    return VehicleRankingOutput(
        items=[
            build_ranked_vehicle(row, vehicles[row.vehicle_id])
            for row in rows
            # A vehicle can be deleted between the two statements.
            if row.vehicle_id in vehicles
        ],
        total_count=rows[0].total_count if rows else 0,
    )


def read_parameters(ride: Ride, named_driver_id: UUID | None) -> dict[str, object]:
    named_vehicle = find_driver_vehicle(named_driver_id) if named_driver_id else None
    return db.session.execute(RIDE_PARAMETERS, {"ride_id": ride.id}).one()._asdict() | {
        "named_vehicle_id": named_vehicle.id if named_vehicle else None,
        "speed_kmh": get_event_speed_kmh(ride.event_id),
        "page_limit": MAX_RESULT_COUNT,
    }


def build_ranked_vehicle(row: AnyRow, vehicle: VehicleOutput) -> RankedVehicleOutput:
    return RankedVehicleOutput(
        vehicle=vehicle,
        driver=(vehicle.duty_driver or vehicle.default_driver) if row.has_driver else None,
        reason=REASONS[row.reason_index],
        minutes_to_pickup=row.minutes_to_pickup,
        free_seat_count=row.free_seat_count,
        has_enough_seats=row.has_enough_seats,
    )
