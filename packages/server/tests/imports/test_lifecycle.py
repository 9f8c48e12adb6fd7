from unittest.mock import patch

import pytest
from celery.canvas import Signature
from kombu.exceptions import OperationalError
from sqlalchemy import select

from dev.factories import create_invitation, create_member
from tests.support.clients import get_error, run_in_parallel, sign_in
from tests.support.imports import UploadedImport, get_counts, list_pending_members, post_file
from vozi.database import db
from vozi.models.imports import FileImport
from vozi.models.memberships import Role
from vozi.services.access import lock_event
from vozi.services.imports.lifecycle import MAX_ATTEMPT_COUNT, RETENTION_PERIOD, RETRY_DELAY

CONTENT = "name,groups\nAna Kovač,Croatia"


@pytest.fixture
def upload(organizer):
    return UploadedImport(organizer, "participants", CONTENT)


@pytest.fixture
def run_task(app):
    return lambda name, *arguments: app.extensions["celery"].tasks[name].apply(arguments)


@pytest.fixture
def count_copies(gateways):
    """Count the stored files and the previews that name the participant."""

    def count_stored_copies():
        outcomes = db.session.scalars(select(FileImport.outcome))
        files = list(gateways.storage.directory.glob("imports/*"))
        return len(files) + sum("Ana" in str(outcome) for outcome in outcomes)

    return count_stored_copies


def stop_broker():
    return patch.object(Signature, "delay", side_effect=OperationalError)


def test_applied_import_keeps_no_personal_data(upload, count_copies):
    assert count_copies() == 2

    upload.post_confirmation()

    assert count_copies() == 0


def test_cancelled_import_is_deleted(upload, count_copies):
    upload.client.delete(upload.path)

    assert count_copies() == 0


def test_replaced_and_refused_files_are_deleted(organizer, upload, count_copies):
    UploadedImport(organizer, "participants", "")

    assert count_copies() == 0


def test_old_import_is_deleted(upload, count_copies, run_task, time_machine):
    time_machine.shift(RETENTION_PERIOD)

    run_task("discard_expired_imports")

    assert count_copies() == 0


def test_deleting_the_event_deletes_its_imports(event, upload, count_copies):
    upload.client.delete(f"/events/{event.id}")

    assert count_copies() == 0


def test_erasing_a_participant_deletes_open_imports(event, upload, count_copies):
    invitation = create_invitation(event, name="Ana Kovač")

    upload.client.delete(f"/events/{event.id}/participants/{invitation.membership_id}")

    assert count_copies() == 0


def test_another_organizer_cannot_read_the_import(event, upload):
    response = sign_in(create_member(event, Role.ORGANIZER)).get(upload.path)

    assert get_error(response) == (404, "not_found")


def test_preview_does_not_wait_for_the_event_lock(event, organizer):
    client = sign_in(organizer)
    lock_event(event.id)

    post_file(client, event.id, "participants", CONTENT)

    assert db.session.scalar(select(FileImport.status)) == "previewed"


def test_repeated_confirmation_returns_the_first_result(upload):
    upload.post_confirmation()

    assert get_counts(upload.post_confirmation().json["result"]) == {"new": 1}


def test_parallel_tasks_apply_the_import_once(upload, run_task):
    with stop_broker():
        import_id = upload.post_confirmation().json["id"]

    run_in_parallel([lambda: run_task("process_import", import_id)] * 3)

    assert get_counts(upload.get_state()["result"]) == {"new": 1}
    assert len(list_pending_members()) == 1


def test_confirmation_compares_with_current_data(event, upload):
    create_invitation(event, name="Ana Kovač")

    upload.post_confirmation()

    assert get_counts(upload.get_state()["result"]) == {"updated": 1}


def test_confirmation_with_an_open_column_question_returns_409(organizer):
    upload = UploadedImport(organizer, "participants", "Sportaš\nAna")

    assert get_error(upload.post_confirmation()) == (409, "import_not_ready")


def test_upload_during_a_broker_outage_is_previewed_later(organizer, run_task, time_machine):
    with stop_broker():
        upload = UploadedImport(organizer, "participants", CONTENT)
    assert upload.get_state()["status"] == "reading"
    time_machine.shift(RETRY_DELAY)

    run_task("retry_stalled_imports")

    assert get_counts(upload.get_preview()) == {"new": 1}


def test_write_that_keeps_failing_is_refused_and_saves_nothing(upload, run_task, time_machine):
    with patch("vozi.services.imports.invitations.generate_code", side_effect=RuntimeError):
        upload.post_confirmation()
        for _ in range(MAX_ATTEMPT_COUNT):
            time_machine.shift(RETRY_DELAY)
            run_task("retry_stalled_imports")

    assert upload.get_state()["refusal"]["cause"] == "processing_failed"
    assert list_pending_members() == []
