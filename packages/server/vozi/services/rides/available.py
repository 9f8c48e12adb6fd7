"""The drivers' Available list, and its live changes."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import bindparam

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.rides import Ride, RideStatus, has_status
from vozi.schemas.pagination import PageQuery
from vozi.schemas.rides import AvailableRidesChanged, RidePageOutput
from vozi.services.fleet.vehicle_state import count_free_seats, find_driver_duty_session
from vozi.services.publishing.batches import MergedBatch
from vozi.services.publishing.emitter import Delivery
from vozi.services.publishing.rooms import list_on_duty_driver_rooms
from vozi.services.queries import is_any_of
from vozi.services.rides.lists import OLDEST_FIRST, read_ride_page
from vozi.services.rides.reading import RIDE_OUTPUTS, build_ride_outputs, redact_ride

AVAILABLE_RIDES = OLDEST_FIRST.where(
    Ride.event_id == bindparam("event_id"),
    has_status(RideStatus.REQUESTED),
    Ride.passengers <= bindparam("free_seat_count"),
)
RIDES_BY_IDS = RIDE_OUTPUTS.where(is_any_of(Ride.id, "ride_ids"))


def list_available_rides(driver: Membership, page_query: PageQuery) -> RidePageOutput:
    """List the requested rides that fit the free seats of the driver's vehicle."""
    duty_session = find_driver_duty_session(driver.id)
    if duty_session is None:
        return RidePageOutput(items=[], next_cursor=None)
    free_seat_count = count_free_seats(duty_session.vehicle)
    page = read_ride_page(
        AVAILABLE_RIDES, page_query, event_id=driver.event_id, free_seat_count=free_seat_count
    )
    page.items = [redact_ride(ride) for ride in page.items]
    return page


def build_available_deliveries(event_id: UUID, ride_ids: list[UUID]) -> Iterator[Delivery]:
    """All drivers on duty get one payload; each app keeps the rides that fit its vehicle."""
    rides = build_ride_outputs(db.session.execute(RIDES_BY_IDS, {"ride_ids": ride_ids}).all())
    changes = AvailableRidesChanged(
        rides=[redact_ride(ride) for ride in rides if ride.status is RideStatus.REQUESTED],
        removed=[ride for ride in rides if ride.status is not RideStatus.REQUESTED],
    )
    yield changes, list_on_duty_driver_rooms(event_id)


available_ride_changes = MergedBatch(
    "available-rides", build_available_deliveries, interval_seconds=2
)
