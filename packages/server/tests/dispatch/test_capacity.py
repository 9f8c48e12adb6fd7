import pytest

from dev.factories import create_event, create_on_duty_driver, create_ride, create_vehicle
from tests.support.clients import get_error, post_action, sign_in
from tests.support.sockets import connect_member, receive_events


def set_override(coordinator, vehicle, capacity_override):
    path = f"/events/{coordinator.event_id}/vehicles/{vehicle.id}/capacity"
    return sign_in(coordinator).put(path, json={"capacityOverride": capacity_override})


@pytest.mark.parametrize(("override", "expected_capacity"), [(0, 0), (60, 60), (None, 8)])
def test_capacity_is_the_override_or_else_the_seats(
    event, coordinator, override, expected_capacity
):
    vehicle = create_vehicle(event, seats=8, capacity_override=5)

    output = set_override(coordinator, vehicle, override).json

    assert (output["capacityOverride"], output["capacity"]) == (override, expected_capacity)


def test_override_below_the_load_keeps_the_rides(event, coordinator):
    vehicle = create_vehicle(event)
    create_ride(event, driver=create_on_duty_driver(event, vehicle), passengers=3)

    output = set_override(coordinator, vehicle, 2).json

    assert (output["load"], output["capacity"]) == (3, 2)


def test_vehicle_out_of_service_refuses_an_assignment(event, coordinator):
    vehicle = create_vehicle(event)
    create_on_duty_driver(event, vehicle)
    set_override(coordinator, vehicle, 0)

    response = post_action(coordinator, create_ride(event), "assign", vehicleId=vehicle.id)

    assert get_error(response) == (409, "capacity_exceeded")


def test_override_reaches_dispatchers_and_the_driver(event, coordinator, organizer):
    vehicle = create_vehicle(event)
    sockets = [connect_member(organizer), connect_member(create_on_duty_driver(event, vehicle))]

    set_override(coordinator, vehicle, 2)

    for socket in sockets:
        [update] = receive_events(socket, "vehicles.updated")
        assert update["vehicles"][0]["capacity"] == 2


@pytest.mark.parametrize("override", [-1, 61])
def test_override_out_of_range_is_invalid(event, coordinator, override):
    response = set_override(coordinator, create_vehicle(event), override)

    assert response.json["code"] == "invalid_input"


def test_override_returns_404_for_a_vehicle_of_another_event(coordinator):
    response = set_override(coordinator, create_vehicle(create_event()), 2)

    assert get_error(response) == (404, "not_found")
