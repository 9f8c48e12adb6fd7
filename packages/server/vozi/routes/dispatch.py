"""What the dispatch board needs beyond ride lists and assignment."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import DISPATCH_ROLES, Membership
from vozi.routes.api import define_operation
from vozi.routes.authorization import require_role
from vozi.schemas.bookings import BookingInput, RiderListOutput, RiderSearchQuery
from vozi.schemas.capacity import CapacityInput
from vozi.schemas.drivers import DriverListOutput
from vozi.schemas.pagination import IdPageQuery
from vozi.schemas.ranking import RankingQuery, VehicleRankingOutput
from vozi.schemas.rides import RideOutput
from vozi.schemas.vehicles import VehicleOutput
from vozi.services.dispatch import bookings, capacity, drivers, ranking, rider_search

blueprint = Blueprint("dispatch", __name__)


@blueprint.get("/events/<uuid:event_id>/drivers")
@require_role(*DISPATCH_ROLES)
@define_operation()
def list_drivers(actor: Membership, query: IdPageQuery) -> DriverListOutput:
    """List the event's active drivers by name, with their phone and duty state."""
    return drivers.list_drivers(actor.event_id, query)


@blueprint.get("/events/<uuid:event_id>/riders")
@require_role(*DISPATCH_ROLES)
@define_operation()
def search_riders(actor: Membership, query: RiderSearchQuery) -> RiderListOutput:
    """List the first active riders whose name or email address contains every searched word."""
    return RiderListOutput(items=rider_search.search_riders(actor.event_id, query.search))


@blueprint.post("/events/<uuid:event_id>/bookings")
@require_role(*DISPATCH_ROLES)
@define_operation(HTTPStatus.CREATED)
def book_ride(actor: Membership, json: BookingInput) -> RideOutput:
    """Request a ride for a rider, or for a guest who has no account."""
    return bookings.book_ride(actor, json)


@blueprint.get("/rides/<uuid:ride_id>/vehicle-ranking")
@require_role(*DISPATCH_ROLES)
@define_operation()
def get_vehicle_ranking(
    actor: Membership, ride_id: UUID, query: RankingQuery
) -> VehicleRankingOutput:
    """List the vehicles that suit an open ride, best first."""
    return ranking.rank_vehicles(actor, ride_id, query)


@blueprint.put("/events/<uuid:event_id>/vehicles/<uuid:vehicle_id>/capacity")
@require_role(*DISPATCH_ROLES)
@define_operation()
def set_capacity_override(
    actor: Membership, vehicle_id: UUID, json: CapacityInput
) -> VehicleOutput:
    """Set or clear a vehicle's capacity override."""
    return capacity.set_capacity_override(actor, vehicle_id, json.capacity_override)
