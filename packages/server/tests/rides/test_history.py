from datetime import timedelta

from dev.factories import create_on_duty_driver, create_ride, create_vehicle
from tests.support.clients import post_action, sign_in
from tests.support.rides import edit_ride, request_ride
from tests.support.times import NOW, format_timestamp
from vozi.database import db
from vozi.models.rides import Ride


def list_history(coordinator, ride):
    return sign_in(coordinator).get(f"/rides/{ride.id}/history").json["items"]


def test_history_lists_each_change_with_its_actor(rider, driver, coordinator):
    ride = db.session.get_one(Ride, request_ride(rider).json["id"])
    edit_ride(rider, ride, passengers=2)
    post_action(coordinator, ride, "assign", driverMembershipId=driver.id)
    post_action(driver, ride, "no-show")

    entries = list_history(coordinator, ride)

    assert [(entry["version"], entry["action"], entry["actor"]["name"]) for entry in entries] == [
        (1, "request", rider.name),
        (2, "edit", rider.name),
        (3, "assign", coordinator.name),
        (4, "no_show", driver.name),
    ]


def test_unassignment_entry_names_the_previous_vehicle_and_driver(event, coordinator):
    vehicle = create_vehicle(event)
    ride = create_ride(event, driver=create_on_duty_driver(event, vehicle, name="Petra"))
    post_action(coordinator, ride, "unassign", expectedVersion=1)

    [entry] = list_history(coordinator, ride)

    assert (entry["vehicle"]["plate"], entry["driver"]["name"]) == (vehicle.plate, "Petra")


def test_entry_of_a_queued_action_has_the_reported_time(event, driver, coordinator, time_machine):
    ride = create_ride(event, driver=driver)
    occurred_at = format_timestamp(NOW + timedelta(minutes=5))
    time_machine.shift(timedelta(minutes=30))
    post_action(driver, ride, "pick-up", occurredAt=occurred_at)

    [entry] = list_history(coordinator, ride)

    assert entry["occurredAt"] == occurred_at
