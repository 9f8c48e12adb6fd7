"""Ride requests and rides in a given status."""

from dev.factories import create_ride, create_stop, create_venue
from tests.support.clients import build_action, sign_in
from vozi.models.rides import RideStatus


def build_ride_request(event, **fields):
    """Build the body of a request for now, between two new stops."""
    stop_ids = {"fromStopId": str(create_stop(event).id), "toStopId": str(create_venue(event).id)}
    return build_action(passengers=1, **stop_ids) | fields


def request_ride(rider, **fields):
    body = build_ride_request(rider.event, **fields)
    return sign_in(rider).post(f"/events/{rider.event_id}/rides", json=body)


def edit_ride(member, ride, **fields):
    """Send the ride's current values, with `fields` replaced."""
    body = build_action(
        fromStopId=ride.from_stop_id,
        toStopId=ride.to_stop_id,
        passengers=ride.passengers,
        requestedFor=ride.requested_for.isoformat() if ride.is_scheduled else None,
        expectedVersion=ride.version,
    )
    return sign_in(member).put(f"/rides/{ride.id}", json=body | fields)


def create_ride_in_status(status, rider, driver):
    """Create the rider's ride; `driver` holds it unless `status` is `requested`."""
    assigned_driver = None if status is RideStatus.REQUESTED else driver
    return create_ride(rider.event, rider, assigned_driver, status=status)
