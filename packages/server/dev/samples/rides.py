"""Sample requests of riders, drivers and coordinators."""

from typing import Any
from uuid import UUID, uuid4

from dev.factories import create_member, create_on_duty_driver, create_vehicle
from dev.samples.records import SampleRecords
from dev.samples.request import SampleBuilders, SampleRequest, build_action
from vozi.clock import get_now
from vozi.models.memberships import Membership, Role
from vozi.models.rides import Ride, RideStatus

PAGE_SIZE = 20


def build_ride_fields(data: SampleRecords) -> dict[str, Any]:
    from_stop, to_stop = data.route
    return {"fromStopId": str(from_stop.id), "toStopId": str(to_stop.id), "passengers": 2}


def build_ride_action(actor: Membership, ride: Ride, **fields: Any) -> SampleRequest:
    return SampleRequest(actor, [ride.id], json=build_action(**fields))


def build_ping(event_id: UUID) -> dict[str, Any]:
    position = {"lat": 45.82, "lng": 15.98, "accuracyM": 8, "at": get_now().isoformat()}
    return {"eventId": str(event_id)} | position


def build_message() -> dict[str, Any]:
    return {"clientId": str(uuid4()), "body": "We are at the main entrance."}


RIDE_SAMPLES: SampleBuilders = {
    "list_rides": lambda data: SampleRequest(
        data.organizer, query={"state": "open", "limit": PAGE_SIZE}
    ),
    "list_available_rides": lambda data: SampleRequest(data.driver, query={"limit": PAGE_SIZE}),
    "get_ride": lambda data: SampleRequest(data.rider, [data.assigned_ride.id]),
    "get_ride_tracking": lambda data: SampleRequest(data.rider, [data.assigned_ride.id]),
    "get_ride_history": lambda data: SampleRequest(data.organizer, [data.assigned_ride.id]),
    "get_vehicle_ranking": lambda data: SampleRequest(data.organizer, [data.requested_ride.id]),
    "search_riders": lambda data: SampleRequest(data.organizer, query={"search": "horvat"}),
    "request_ride": lambda data: SampleRequest(
        data.rider, json=build_action(**build_ride_fields(data))
    ),
    "book_ride": lambda data: SampleRequest(
        data.organizer,
        json=build_action(riderMembershipId=str(data.rider.id), **build_ride_fields(data)),
    ),
    "edit_ride": lambda data: build_ride_action(
        data.rider, data.requested_ride, expectedVersion=1, **build_ride_fields(data)
    ),
    "cancel_ride": lambda data: build_ride_action(data.rider, data.assigned_ride),
    "set_location_sharing": lambda data: build_ride_action(
        data.rider, data.assigned_ride, shareLocation=True
    ),
    "claim_ride": lambda data: build_ride_action(data.driver, data.requested_ride),
    "record_pickup": lambda data: build_ride_action(data.driver, data.assigned_ride),
    "record_no_show": lambda data: build_ride_action(data.driver, data.assigned_ride),
    "record_arrival": lambda data: build_ride_action(
        data.driver, data.create_ride(RideStatus.PICKED_UP, data.driver)
    ),
    "assign_ride": lambda data: build_ride_action(
        data.organizer, data.requested_ride, driverMembershipId=str(data.driver.id)
    ),
    "reassign_ride": lambda data: build_ride_action(
        data.organizer,
        data.assigned_ride,
        expectedVersion=1,
        driverMembershipId=str(create_on_duty_driver(data.event).id),
    ),
    "unassign_ride": lambda data: build_ride_action(
        data.organizer, data.assigned_ride, expectedVersion=1
    ),
}


FLEET_SAMPLES: SampleBuilders = {
    "get_duty": lambda data: SampleRequest(data.driver),
    "start_duty": lambda data: SampleRequest(
        create_member(data.event, Role.DRIVER),
        json={"vehicleId": str(create_vehicle(data.event).id)},
    ),
    "end_own_duty": lambda data: SampleRequest(data.driver, json={}),
    "end_driver_duty": lambda data: SampleRequest(data.organizer, [data.driver.id]),
    "record_ping": lambda data: SampleRequest(data.driver, json=build_ping(data.event.id)),
    "list_drivers": lambda data: SampleRequest(data.organizer, query={"limit": PAGE_SIZE}),
    "list_vehicles": lambda data: SampleRequest(data.organizer, query={"limit": PAGE_SIZE}),
    "list_vehicle_positions": lambda data: SampleRequest(
        data.organizer, query={"limit": PAGE_SIZE}
    ),
    "set_capacity_override": lambda data: SampleRequest(
        data.organizer, [create_vehicle(data.event).id], json={"capacityOverride": 2}
    ),
}


MESSAGE_SAMPLES: SampleBuilders = {
    "list_messages": lambda data: SampleRequest(data.rider, [data.assigned_ride.id]),
    "send_message": lambda data: SampleRequest(
        data.rider, [data.assigned_ride.id], json=build_message()
    ),
    "move_read_marker": lambda data: SampleRequest(
        data.rider, [data.assigned_ride.id], json={"sequence": 1}
    ),
    "list_unread_messages": lambda data: SampleRequest(data.organizer, query={"limit": PAGE_SIZE}),
    "list_announcements": lambda data: SampleRequest(data.rider),
    "send_announcement": lambda data: SampleRequest(
        create_member(data.event, Role.COORDINATOR),
        json=build_message() | {"durationHours": 1, "role": "coordinator"},
    ),
    "withdraw_announcement": lambda data: SampleRequest(
        data.organizer, [data.create_announcement()]
    ),
}
