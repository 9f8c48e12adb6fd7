"""A rider's choice to share their location for one ride."""

from uuid import UUID

from sqlalchemy import delete

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.pings import LocationPing
from vozi.models.rides import OPEN_STATUSES, RideAction
from vozi.schemas.positions import LocationSharingInput
from vozi.schemas.rides import RideOutput
from vozi.services.access import lock_actor_event
from vozi.services.rides.changes import RideChange, RideSnapshot, find_replayed_ride, record_change
from vozi.services.rides.lookup import get_actor_ride
from vozi.services.rides.reading import read_ride
from vozi.services.rides.transitions import check_status


def set_location_sharing(
    rider: Membership, ride_id: UUID, choice: LocationSharingInput
) -> RideOutput:
    """Turning sharing off also deletes the pings that the rider sent for this ride."""
    lock_actor_event(rider)
    action = RideAction.START_SHARING if choice.share_location else RideAction.STOP_SHARING
    change = RideChange(action, rider, choice)
    if replayed_ride := find_replayed_ride(change, ride_id):
        return replayed_ride
    ride = get_actor_ride(rider, ride_id)
    check_status(ride, *OPEN_STATUSES)
    if ride.share_location == choice.share_location:
        return read_ride(ride.event_id, ride.id)

    ride.share_location = choice.share_location
    # This update waits for a ping that holds the ride's row lock, so the deletion includes it.
    output = record_change(ride, RideSnapshot.from_ride(ride), change)
    if not ride.share_location:
        db.session.execute(delete(LocationPing).where(LocationPing.ride_id == ride.id))
    return output
