from datetime import timedelta

from dev.factories import create_ride
from tests.support.clients import reload_row
from tests.support.duty import get_duty
from tests.support.periodic_tasks import run_periodic_task
from tests.support.sockets import connect_member, receive_events
from vozi.models.rides import RideStatus


def run_task_after(time_machine, **duration):
    time_machine.shift(timedelta(**duration))
    run_periodic_task("end_stale_duty_sessions")


def test_session_ends_after_16_hours_and_notifies_the_driver_once(driver, time_machine):
    socket = connect_member(driver)

    run_task_after(time_machine, hours=16)
    run_task_after(time_machine, minutes=5)

    [update] = receive_events(socket, "duty.updated")
    assert update["duty"]["startedAt"] is None


def test_younger_session_stays_open(driver, time_machine):
    run_task_after(time_machine, hours=15, minutes=59)

    assert get_duty(driver)["startedAt"] is not None


def test_session_with_a_picked_up_ride_stays_open(event, driver, time_machine):
    create_ride(event, driver=driver, status=RideStatus.PICKED_UP)

    run_task_after(time_machine, hours=17)

    assert get_duty(driver)["startedAt"] is not None


def test_assigned_ride_stays_assigned_when_the_session_ends(event, driver, time_machine):
    ride = create_ride(event, driver=driver)

    run_task_after(time_machine, hours=16)

    assert get_duty(driver)["startedAt"] is None
    assert reload_row(ride).driver_membership_id == driver.id
