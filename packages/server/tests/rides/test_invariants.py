"""Runs random sequences of actions, and compares the database before and after each one."""

from collections import Counter
from typing import NamedTuple

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import select

from dev.factories import create_event, create_member, create_on_duty_driver, create_vehicle
from tests.support.clients import post_action, reload_row
from tests.support.duty import end_duty, start_duty
from tests.support.rides import edit_ride, request_ride
from vozi.database import commit_transaction, db
from vozi.models.memberships import Membership, Role
from vozi.models.rides import Ride, RideAuditEntry
from vozi.models.vehicles import DutySession, Vehicle
from vozi.services.access import lock_event
from vozi.services.participants.memberships import deactivate_membership

# A status without an entry is final.
NEXT_STATUSES = {
    "requested": {"requested", "assigned", "cancelled"},
    "assigned": {"assigned", "requested", "picked_up", "no_show", "cancelled"},
    "picked_up": {"picked_up", "arrived"},
}


def sample_attribute(name):
    return st.runner().flatmap(lambda machine: st.sampled_from(getattr(machine, name)))


RIDERS, DRIVERS, VEHICLES, RIDES = map(sample_attribute, ["riders", "drivers", "vehicles", "rides"])
PASSENGER_COUNTS = st.sampled_from([4, 1, 2, 5])


class EventState(NamedTuple):
    """The event's rows by id."""

    rides: dict
    vehicles: dict
    members: dict
    duty_sessions: dict

    def list_rides(self, *statuses):
        return [ride for ride in self.rides.values() if ride.status in statuses]

    def list_open_sessions(self):
        return [session for session in self.duty_sessions.values() if session.ended_at is None]

    def get_load(self, vehicle):
        rides = self.list_rides("assigned", "picked_up")
        return sum(ride.passengers for ride in rides if ride.vehicle_id == vehicle.id)


def read_state(event):
    tables = [model.__table__ for model in (Ride, Vehicle, Membership, DutySession)]
    results = [db.session.execute(select(table).filter_by(event_id=event.id)) for table in tables]
    return EventState(*({row.id: row for row in rows} for rows in results))


class TransportMachine(RuleBasedStateMachine):
    def __init__(self):
        super().__init__()
        self.event = create_event()
        self.organizer = create_member(self.event, Role.ORGANIZER)
        self.riders = [create_member(self.event, Role.RIDER) for _ in range(4)]
        self.vehicles = [create_vehicle(self.event, seats=seats) for seats in (3, 4, 5)]
        self.drivers = [create_on_duty_driver(self.event, vehicle) for vehicle in self.vehicles]
        self.rides = []
        for rider in self.riders[:3]:
            self.request_ride(rider, passenger_count=2)
        for index in range(2):
            self.claim_ride(self.drivers[index], self.rides[index])
        self.state = read_state(self.event)

    def check_response(self, response):
        """Return whether the request succeeded. A refusal must change nothing."""
        assert response.status_code < 500
        assert response.status_code < 400 or read_state(self.event) == self.state
        return response.status_code < 400

    @rule(rider=RIDERS, passenger_count=PASSENGER_COUNTS)
    def request_ride(self, rider, passenger_count):
        response = request_ride(rider, passengers=passenger_count)
        if self.check_response(response):
            self.rides.append(db.session.get_one(Ride, response.json["id"]))

    @rule(driver=DRIVERS, ride=RIDES)
    def claim_ride(self, driver, ride):
        self.check_response(post_action(driver, ride, "claim"))

    @rule(ride=RIDES, driver=st.none() | DRIVERS, vehicle=st.none() | VEHICLES)
    def assign_or_reassign_ride(self, ride, driver, vehicle):
        action = "assign" if reload_row(ride).status == "requested" else "reassign"
        ids = {"driverMembershipId": driver and driver.id, "vehicleId": vehicle and vehicle.id}
        self.check_response(
            post_action(self.organizer, ride, action, expectedVersion=ride.version, **ids)
        )

    @rule(ride=RIDES, action=st.sampled_from(["unassign", "cancel"]))
    def release_ride(self, ride, action):
        version = reload_row(ride).version
        self.check_response(post_action(self.organizer, ride, action, expectedVersion=version))

    @rule(ride=RIDES, passenger_count=PASSENGER_COUNTS)
    def edit_ride(self, ride, passenger_count):
        self.check_response(edit_ride(self.organizer, reload_row(ride), passengers=passenger_count))

    @rule(ride=RIDES, action=st.sampled_from(["pick-up", "arrive", "no-show"]))
    def advance_ride(self, ride, action):
        driver_id = reload_row(ride).driver_membership_id or self.drivers[0].id
        self.check_response(post_action(db.session.get_one(Membership, driver_id), ride, action))

    @rule(
        driver=DRIVERS,
        vehicle=VEHICLES,
        handover=st.sampled_from(["vehicle_and_rides", "vehicle", None]),
    )
    def start_duty(self, driver, vehicle, handover):
        self.check_response(start_duty(driver, vehicle, handover=handover))

    @rule(driver=DRIVERS)
    def end_duty(self, driver):
        if self.check_response(end_duty(driver, keepAssignedRides=True)):
            on_duty_ids = {session.membership_id for session in self.state.list_open_sessions()}
            loaded_ids = {ride.driver_membership_id for ride in self.state.list_rides("picked_up")}
            assert driver.id not in on_duty_ids & loaded_ids

    @rule(vehicle=VEHICLES, override=st.none() | st.integers(0, 6))
    def override_capacity(self, vehicle, override):
        lock_event(self.event.id)
        vehicle.capacity_override = override
        commit_transaction()

    # With more deactivations, most later steps would only return 403.
    @precondition(lambda self: all(member.active for member in self.state.members.values()))
    @rule(member=DRIVERS | RIDERS)
    def deactivate_member(self, member):
        lock_event(self.event.id)
        deactivate_membership(self.organizer, member)
        commit_transaction()

    @invariant()
    def check_state(self):
        previous, self.state = self.state, read_state(self.event)
        check_transitions(previous, self.state)
        check_added_load(previous, self.state)
        check_open_rides(self.state)
        check_duty_sessions(self.state)
        check_audit_entries(self.state)


def check_transitions(previous, current):
    for before in previous.rides.values():
        after = current.rides[before.id]
        if after != before:
            assert after.status in NEXT_STATUSES.get(before.status, ())
            assert after.version == before.version + 1


def check_added_load(previous, current):
    for vehicle in current.vehicles.values():
        capacity = vehicle.seats if vehicle.capacity_override is None else vehicle.capacity_override
        assert current.get_load(vehicle) <= max(capacity, previous.get_load(vehicle))


def check_open_rides(state):
    open_rides = state.list_rides(*NEXT_STATUSES)
    assert len({ride.rider_membership_id for ride in open_rides}) == len(open_rides)
    for ride in open_rides:
        assignment = (ride.vehicle_id, ride.driver_membership_id, ride.assigned_at)
        assert {value is None for value in assignment} == {ride.status == "requested"}
    for ride in state.list_rides("requested", "assigned"):
        assert state.members[ride.rider_membership_id].active
    for ride in state.list_rides("assigned"):
        assert state.members[ride.driver_membership_id].active


def check_duty_sessions(state):
    sessions = state.list_open_sessions()
    assert len({session.membership_id for session in sessions}) == len(sessions)
    assert len({session.vehicle_id for session in sessions}) == len(sessions)
    assert all(state.members[session.membership_id].active for session in sessions)


def check_audit_entries(state):
    statement = select(RideAuditEntry.ride_id).where(RideAuditEntry.ride_id.in_(list(state.rides)))
    entry_counts = Counter(db.session.scalars(statement))
    assert entry_counts == {ride.id: ride.version for ride in state.rides.values()}


def test_invariants_hold_after_every_action():
    run_state_machine_as_test(
        seed(1)(TransportMachine),
        settings=settings(
            max_examples=6,
            stateful_step_count=30,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
