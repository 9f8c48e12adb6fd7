"""Location pings, positions and a rider's location sharing."""

from uuid import UUID

from flask import Blueprint, g

from vozi.clock import get_now
from vozi.models.memberships import DISPATCH_ROLES, Membership, Role
from vozi.routes.api import define_operation
from vozi.routes.authorization import defer_session_check, require_role
from vozi.schemas.pagination import IdPageQuery
from vozi.schemas.positions import (
    LocationSharingInput,
    PingInput,
    PingResultOutput,
    RideTrackingResultOutput,
    VehiclePositionListOutput,
)
from vozi.schemas.rides import RideOutput
from vozi.services.location import pings, positions, sharing
from vozi.services.location.tracking import read_ride_tracking

blueprint = Blueprint("positions", __name__)


@blueprint.post("/pings")
@defer_session_check
@define_operation()
def record_ping(json: PingInput) -> PingResultOutput:
    """Report the position of a driver on duty or of a rider who shares their location."""
    return pings.record_ping(g.session_id, json)


@blueprint.get("/events/<uuid:event_id>/vehicle-positions")
@require_role(*DISPATCH_ROLES)
@define_operation()
def list_vehicle_positions(actor: Membership, query: IdPageQuery) -> VehiclePositionListOutput:
    """List the latest position of each vehicle on duty."""
    return positions.list_vehicle_positions(actor.event_id, query)


@blueprint.get("/rides/<uuid:ride_id>/tracking")
@require_role(*Role)
@define_operation()
def get_ride_tracking(actor: Membership, ride_id: UUID) -> RideTrackingResultOutput:
    """Read the positions of the ride's driver and rider, and the arrival estimates."""
    tracking = read_ride_tracking(actor, ride_id)
    return RideTrackingResultOutput(tracking=tracking, server_time=get_now())


@blueprint.post("/rides/<uuid:ride_id>/location-sharing")
@require_role(Role.RIDER)
@define_operation()
def set_location_sharing(
    actor: Membership, ride_id: UUID, json: LocationSharingInput
) -> RideOutput:
    """Turn the rider's location sharing on or off for this ride."""
    return sharing.set_location_sharing(actor, ride_id, json)
