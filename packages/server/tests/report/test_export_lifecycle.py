from datetime import timedelta
from unittest.mock import patch

import pytest
from celery.canvas import Signature
from kombu.exceptions import OperationalError

from dev.factories import create_event, create_invitation, create_member
from tests.support.clients import get_error, sign_in
from tests.support.exports import start_export
from tests.support.periodic_tasks import run_periodic_task
from tests.support.photos import list_stored_files, simulate_storage_outage
from vozi.errors.requests import ServiceUnavailableError
from vozi.models.memberships import Role
from vozi.services.exports import building
from vozi.services.workbooks import write_workbook


def start_during_broker_outage(organizer):
    with patch.object(Signature, "delay", side_effect=OperationalError):
        return start_export(organizer, "participants")


def erase_participant(organizer, membership_id):
    path = f"/events/{organizer.event_id}/participants/{membership_id}"
    assert sign_in(organizer).delete(path).status_code == 204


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


def test_erasing_a_participant_deletes_the_file_at_once(event, organizer):
    membership_id = create_invitation(event).membership_id
    start_export(organizer, "participants")

    erase_participant(organizer, membership_id)

    assert list_stored_files() == []


def test_no_file_is_stored_when_a_participant_is_erased_during_the_build(event, organizer):
    membership_id = create_invitation(event).membership_id

    def write_then_erase(*arguments, **options):
        file = write_workbook(*arguments, **options)
        erase_participant(organizer, membership_id)
        return file

    with patch.object(building, "write_workbook", write_then_erase):
        path = start_export(organizer, "participants")

    assert get_error(sign_in(organizer).get(path)) == (404, "not_found")
    assert list_stored_files() == []
