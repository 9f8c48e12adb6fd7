from datetime import timedelta
from unittest.mock import patch

import pytest
from celery.canvas import Signature
from kombu.exceptions import OperationalError

from dev.factories import create_event, create_member
from tests.support.clients import get_error, sign_in
from tests.support.exports import start_export
from tests.support.periodic_tasks import run_periodic_task
from tests.support.photos import list_stored_files, simulate_storage_outage
from vozi.errors.requests import ServiceUnavailableError
from vozi.models.memberships import Role


def start_during_broker_outage(organizer):
    with patch.object(Signature, "delay", side_effect=OperationalError):
        return start_export(organizer, "participants")


def get_state(organizer, path):
    export = sign_in(organizer).get(path).json
    return export["status"], export["progress"]


def get_download_error(organizer, path):
    return get_error(sign_in(organizer).get(f"{path}/file"))


def test_queued_export_has_no_file(organizer):
    path = start_during_broker_outage(organizer)

    assert get_state(organizer, path) == ("queued", 0)
    assert get_download_error(organizer, path) == (404, "not_found")


def test_periodic_task_builds_the_export_after_a_broker_outage(organizer):
    path = start_during_broker_outage(organizer)

    run_periodic_task("enqueue_waiting_exports")

    assert get_state(organizer, path) == ("ready", 1)


def test_export_fails_when_no_worker_builds_it_in_10_minutes(organizer, time_machine):
    path = start_during_broker_outage(organizer)

    time_machine.shift(timedelta(minutes=10))

    assert get_state(organizer, path) == ("failed", 0)


def test_export_fails_during_a_storage_outage(organizer):
    with simulate_storage_outage("put_file"):
        path = start_export(organizer)

    assert get_state(organizer, path) == ("failed", 0)


def test_organizer_of_another_event_cannot_download_the_file(event, organizer):
    other_organizer = create_member(create_event(), Role.ORGANIZER)

    path = start_export(organizer).replace(str(event.id), str(other_organizer.event_id))

    assert get_download_error(other_organizer, path) == (404, "not_found")


def test_file_is_not_served_after_15_minutes(organizer, time_machine):
    path = start_export(organizer)

    time_machine.shift(timedelta(minutes=15))

    assert get_download_error(organizer, path) == (404, "not_found")


@pytest.mark.parametrize(("age_minutes", "expected_file_count"), [(14, 1), (15, 0)])
def test_file_is_deleted_after_15_minutes(
    organizer, time_machine, age_minutes, expected_file_count
):
    start_export(organizer)
    time_machine.shift(timedelta(minutes=age_minutes))

    run_periodic_task("delete_export_files")

    assert len(list_stored_files()) == expected_file_count


def test_deletion_is_repeated_after_a_storage_outage(organizer, time_machine):
    start_export(organizer)
    time_machine.shift(timedelta(minutes=15))
    with simulate_storage_outage("delete_file"), pytest.raises(ServiceUnavailableError):
        run_periodic_task("delete_export_files")

    run_periodic_task("delete_export_files")

    assert list_stored_files() == []


def test_file_is_deleted_with_its_event(event, organizer):
    start_export(organizer, "participants")
    sign_in(organizer).delete(f"/events/{event.id}")

    run_periodic_task("delete_export_files")

    assert list_stored_files() == []
