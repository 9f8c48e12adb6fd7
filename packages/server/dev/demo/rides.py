"""Demo rides in every status, with their history."""

from datetime import datetime, time, timedelta
from itertools import cycle
from random import Random

from dev import factories
from dev.demo.people import People
from dev.demo.tournament import TIMEZONE, Tournament
from vozi.clock import get_now
from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.rides import RideAction, RideAuditEntry, RideStatus

ROUTES = (
    ("Hotel Park", "Arena Zagreb"),
    ("Arena Zagreb", "Hotel Park"),
    ("Zagreb Airport", "Hotel Central"),
    ("Dom sportova", "Hotel Central"),
    ("Hotel Park", "Dom sportova"),
    ("Hotel Central", "Media Centre"),
)
ACTIONS_BY_STATUS = {
    RideStatus.REQUESTED: [],
    RideStatus.ASSIGNED: [RideAction.CLAIM],
    RideStatus.PICKED_UP: [RideAction.CLAIM, RideAction.PICK_UP],
    RideStatus.ARRIVED: [RideAction.CLAIM, RideAction.PICK_UP, RideAction.ARRIVE],
    RideStatus.NO_SHOW: [RideAction.CLAIM, RideAction.NO_SHOW],
    RideStatus.CANCELLED: [RideAction.CANCEL],
}
# The range of minutes between the previous action and this one.
ACTION_DELAYS = {
    RideAction.CLAIM: (1, 3),
    RideAction.PICK_UP: (2, 8),
    RideAction.ARRIVE: (9, 16),
    RideAction.NO_SHOW: (12, 15),
    RideAction.CANCEL: (1, 5),
}
FINISHED_RIDES_PER_DAY = 40

random = Random(1)
passenger_counts = cycle((2, 1, 3, 1, 4))


def create_rides(tournament: Tournament, people: People) -> None:
    create_finished_rides(tournament, people)
    create_open_rides(tournament, people)
    for hours_ago, route in ((27, ROUTES[4]), (22, ROUTES[0]), (19, ROUTES[1])):
        requested_for = get_now() - timedelta(hours=hours_ago)
        create_ride(
            tournament,
            RideStatus.ARRIVED,
            route,
            requested_for,
            people.test_rider,
            people.test_driver,
        )


def create_finished_rides(tournament: Tournament, people: People) -> None:
    first_midnight = datetime.combine(tournament.event.start_date, time(0), TIMEZONE)
    for index in range(2 * FINISHED_RIDES_PER_DAY):
        requested_for = first_midnight + timedelta(
            days=index % 2, hours=random.triangular(7, 22, 15)
        )
        if requested_for > get_now() - timedelta(minutes=30):
            continue
        [status] = random.choices(
            [RideStatus.ARRIVED, RideStatus.CANCELLED, RideStatus.NO_SHOW], [16, 2, 2]
        )
        [route] = random.choices(ROUTES, [6, 5, 3, 2, 2, 1])
        driver = None if status is RideStatus.CANCELLED else random.choice(people.drivers)
        create_ride(tournament, status, route, requested_for, random.choice(people.riders), driver)


def create_open_rides(tournament: Tournament, people: People) -> None:
    # Status, route, minutes from now and driver.
    open_rides = (
        (RideStatus.PICKED_UP, ROUTES[2], -14, people.drivers[0]),
        (RideStatus.ASSIGNED, ROUTES[0], -4, people.drivers[1]),
        (RideStatus.REQUESTED, ROUTES[0], -12, None),
        (RideStatus.REQUESTED, ROUTES[3], -6, None),
        (RideStatus.REQUESTED, ROUTES[2], 48, None),
        (RideStatus.REQUESTED, ROUTES[4], 95, None),
    )
    for index, (status, route, minutes, driver) in enumerate(open_rides):
        requested_for = get_now() + timedelta(minutes=minutes)
        create_ride(tournament, status, route, requested_for, people.riders[index * 2], driver)


def create_ride(
    tournament: Tournament,
    status: RideStatus,
    route: tuple[str, str],
    requested_for: datetime,
    rider: Membership,
    driver: Membership | None,
) -> None:
    times = {RideAction.REQUEST: min(requested_for, get_now())}
    for action in ACTIONS_BY_STATUS[status]:
        times[action] = max(times.values()) + timedelta(
            minutes=random.uniform(*ACTION_DELAYS[action])
        )
    ride = factories.create_ride(
        tournament.event,
        rider,
        driver,
        status=status,
        from_stop=tournament.stops[route[0]],
        to_stop=tournament.stops[route[1]],
        passengers=next(passenger_counts),
        note=random.choice(["", "", "", "Two large kit bags"]),
        requested_for=requested_for,
        is_scheduled=requested_for > get_now(),
        version=len(times),
        created_at=times[RideAction.REQUEST],
        assigned_at=times.get(RideAction.CLAIM),
        picked_up_at=times.get(RideAction.PICK_UP),
        arrived_at=times.get(RideAction.ARRIVE),
        status_changed_at=max(times.values()),
        cancelled_by=rider.id if status is RideStatus.CANCELLED else None,
    )
    for version, (action, occurred_at) in enumerate(times.items(), start=1):
        entry = RideAuditEntry(
            ride_id=ride.id, version=version, action=action, occurred_at=occurred_at
        )
        if action in (RideAction.REQUEST, RideAction.CANCEL):
            entry.actor_membership_id = rider.id
        else:
            entry.actor_membership_id = entry.driver_membership_id = ride.driver_membership_id
            entry.vehicle_id = ride.vehicle_id
        db.session.add(entry)
