from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.times import NOW
from vozi.models.rides import RideStatus
from vozi.schemas.people import PersonOutput
from vozi.schemas.vehicles import VehicleOutput
from vozi.services.dispatch.ranking import Candidate, Trip, Waypoint, rank_vehicles

SPEED_KMH = 20
HOTEL = Waypoint(uuid4(), 45.80, 15.96)
VENUE = Waypoint(uuid4(), 45.77, 15.96)
AIRPORT = Waypoint(uuid4(), 45.70, 15.96)
DRIVER = PersonOutput(membership_id=uuid4(), name="Marko", photo_id=None)
TRIP = Trip(RideStatus.REQUESTED, HOTEL, VENUE, passengers=2, due_at=NOW, vehicle_id=None)
ASSIGNED_TRIP = TRIP._replace(status=RideStatus.ASSIGNED)


def build_candidate(label="Van", capacity=8, position=None, trips=(), driver=DRIVER, on_duty=True):
    vehicle = VehicleOutput.model_construct(
        id=uuid4(), label=label, capacity=capacity, duty_driver=driver if on_duty else None
    )
    return Candidate(vehicle, driver, position, trips, has_named_driver=False)


def rank_labels(*candidates):
    return [ranked.vehicle.label for ranked in rank_vehicles(TRIP, candidates, SPEED_KMH)]


def rank_candidate(candidate, trip=TRIP):
    return rank_vehicles(trip, [candidate], SPEED_KMH)[0]


def test_reason_outweighs_distance():
    labels = rank_labels(
        build_candidate("too small", capacity=1, position=HOTEL),
        build_candidate("no driver", driver=None),
        build_candidate("off duty", on_duty=False),
        build_candidate("busy", position=HOTEL, trips=[ASSIGNED_TRIP._replace(to_stop=AIRPORT)]),
        build_candidate("idle", position=VENUE),
        build_candidate("same route", position=AIRPORT, trips=[ASSIGNED_TRIP]),
    )

    assert labels == ["same route", "idle", "busy", "off duty", "no driver", "too small"]


def test_idle_vehicles_rank_by_estimate_with_unknown_positions_last():
    labels = rank_labels(
        build_candidate("unknown"),
        build_candidate("far", position=AIRPORT),
        build_candidate("near", position=VENUE),
    )

    assert labels == ["near", "far", "unknown"]


def test_smaller_vehicle_ranks_first_at_equal_estimates():
    assert rank_labels(build_candidate("bus", 50), build_candidate("car", 4)) == ["car", "bus"]


@pytest.mark.parametrize(
    ("changes", "expected_reason"),
    [
        ({"due_at": NOW + timedelta(minutes=15)}, "same_route"),
        ({"due_at": NOW + timedelta(minutes=16)}, "busy"),
        ({"due_at": NOW + timedelta(minutes=61)}, "idle"),
        ({"status": RideStatus.PICKED_UP}, "busy"),
        ({"from_stop": VENUE, "to_stop": HOTEL}, "busy"),
    ],
)
def test_reason_follows_from_the_other_trip(changes, expected_reason):
    candidate = build_candidate(trips=[ASSIGNED_TRIP._replace(**changes)])

    assert rank_candidate(candidate).reason == expected_reason


def test_estimate_of_a_busy_vehicle_includes_its_drop_off():
    on_board = TRIP._replace(status=RideStatus.PICKED_UP)
    one_way_minutes = rank_candidate(build_candidate(position=VENUE)).minutes_to_pickup

    ranked = rank_candidate(build_candidate(position=HOTEL, trips=[on_board]))

    assert (one_way_minutes, ranked.minutes_to_pickup) == (11, 22)


@pytest.mark.parametrize(
    ("capacity", "expected"), [(4, (2, True)), (3, (1, False)), (0, (0, False))]
)
def test_later_trip_reserves_its_seats(capacity, expected):
    later_trip = ASSIGNED_TRIP._replace(due_at=NOW + timedelta(days=1))

    ranked = rank_candidate(build_candidate(capacity=capacity, trips=[later_trip]))

    assert (ranked.free_seat_count, ranked.has_enough_seats) == expected


def test_current_vehicle_stays_usable_above_its_capacity():
    candidate = build_candidate(capacity=1)

    ranked = rank_candidate(candidate, ASSIGNED_TRIP._replace(vehicle_id=candidate.vehicle.id))

    assert (ranked.reason, ranked.has_enough_seats) == ("current", True)
