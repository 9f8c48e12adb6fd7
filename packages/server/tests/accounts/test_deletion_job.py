from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.factories import (
    create_event,
    create_invitation,
    create_member,
    create_ride,
    create_user,
    create_vehicle,
    save_row,
)
from tests.support.announcements import post_announcement
from tests.support.clients import get_error, post_action, reload_row, sign_in
from tests.support.exports import start_export
from tests.support.periodic_tasks import run_periodic_task
from tests.support.photos import list_stored_files, simulate_storage_outage, upload_photo
from tests.support.pings import post_ping
from tests.support.sockets import connect_member, deliver_events, receive_events
from tests.support.times import NOW
from vozi.database import db
from vozi.gateways.mail import MailServerError
from vozi.models.base import Base
from vozi.models.imports import FileImport, ImportKind, ImportStatus
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus
from vozi.models.users import DELETION_DELAY, User
from vozi.services.accounts.deletion import delete_account
from vozi.services.fleet.vehicle_state import find_driver_duty_session

PROFILE = {
    "display_name": "Đurđica Šimunović",
    "email": "djurdjica@example.com",
    "phone": "+385 98 111 2222",
    "auth_subject": "subject-of-djurdjica",
}
ROSTER_ENTRY = {"name": "Šimunović, Đ.", "email": "roster@example.com", "phone": "098 333 4444"}


def set_request_age(user, age=DELETION_DELAY):
    user.deletion_requested_at = NOW - age
    db.session.commit()


def complete_deletion(user):
    set_request_age(user)
    run_periodic_task("enqueue_due_deletions")


def list_user_ids():
    return db.session.scalars(select(User.id)).all()


def find_stored_values(values):
    """Return those of `values` that occur in any column of any table."""
    rows = [
        row for table in Base.metadata.sorted_tables for row in db.session.execute(select(table))
    ]
    stored_text = "\n".join(str(value) for row in rows for value in row)
    return [value for value in values if value in stored_text]


def create_personal_data(user, event, coordinator):
    """Use each feature that stores personal data as `user`, and return the stored values."""
    invitation = create_invitation(event, **ROSTER_ENTRY)
    client = sign_in(user)
    client.post("/invites/redeem", json={"code": invitation.code})
    rider = reload_row(invitation.membership)
    post_action(coordinator, create_ride(event, rider, note="Room 412"), "cancel")
    ride = create_ride(event, rider, note="Knee brace", share_location=True)
    client.post(f"/rides/{ride.id}/messages", json={"clientId": uuid4(), "body": "Red jacket"})
    post_ping(rider, lat=45.123456)
    own_event = create_event(organizer_id=user.id)
    post_announcement(create_member(own_event, Role.ORGANIZER, user=user), body="Ask me at gate C")
    upload_photo(user)
    client.put("/me/deletion-request")
    texts = ["Room 412", "Knee brace", "Red jacket", "45.123456", "Ask me at gate C"]
    mail_templates = ["ride_cancelled", "deletion_requested"]
    identifiers = [invitation.code, str(user.id)]
    return [*PROFILE.values(), *ROSTER_ENTRY.values(), *texts, *mail_templates, *identifiers]


def test_deletion_leaves_no_personal_data_in_any_table_or_file(event, coordinator, gateways):
    user = create_user(**PROFILE)
    with patch.object(gateways.mail, "open_connection", side_effect=MailServerError):
        personal_values = create_personal_data(user, event, coordinator)
    assert find_stored_values(personal_values) == personal_values

    complete_deletion(user)

    assert find_stored_values(personal_values) == []
    assert list_stored_files() == []


def test_deletion_keeps_the_data_of_other_users(event, coordinator, rider, gateways):
    with patch.object(gateways.mail, "open_connection", side_effect=MailServerError):
        personal_values = create_personal_data(create_user(**PROFILE), event, coordinator)

        complete_deletion(rider.user)

    assert find_stored_values(personal_values) == personal_values


def test_import_preview_that_names_the_user_is_discarded(event, rider):
    file_import = FileImport(
        event_id=event.id,
        kind=ImportKind.PARTICIPANTS,
        status=ImportStatus.PREVIEWED,
        outcome={"preview": ["Ana Kovač"]},
        enqueued_at=NOW,
        attempt_count=1,
    )
    save_row(file_import)

    complete_deletion(rider.user)

    assert find_stored_values(["Ana Kovač"]) == []


def test_finished_ride_stays_without_a_name(event, rider, driver, coordinator):
    ride = create_ride(event, rider, driver, status=RideStatus.ARRIVED, passengers=3)

    complete_deletion(rider.user)

    output = sign_in(coordinator).get(f"/rides/{ride.id}").json
    assert (output["status"], output["passengers"]) == ("arrived", 3)
    assert (output["rider"]["name"], output["rider"]["active"]) == (None, False)


def test_open_ride_is_cancelled_and_published_without_personal_data(event, rider, driver):
    create_ride(event, rider, driver, note="Knee brace")
    socket = connect_member(driver)

    complete_deletion(rider.user)

    [ride] = [update["ride"] for update in receive_events(socket, "ride.updated")]
    assert (ride["status"], ride["note"], ride["rider"]["name"]) == ("cancelled", "", None)


def test_drivers_duty_ends_and_their_ride_is_released(event, driver):
    ride = create_ride(event, driver=driver)

    complete_deletion(driver.user)

    assert find_driver_duty_session(driver.id) is None
    assert reload_row(ride).status is RideStatus.REQUESTED


def test_current_announcement_is_withdrawn_from_open_apps(rider, coordinator):
    post_announcement(coordinator, body="Ask me at gate C")
    deliver_events()
    socket = connect_member(rider)

    complete_deletion(coordinator.user)

    assert len(receive_events(socket, "announcement.withdrawn")) == 1


def test_deletion_completes_for_the_last_organizer(organizer):
    complete_deletion(organizer.user)

    assert list_user_ids() == []


def test_sessions_and_sockets_are_revoked(rider):
    client = sign_in(rider)
    socket = connect_member(rider)

    complete_deletion(rider.user)
    deliver_events()

    assert get_error(client.get("/me")) == (401, "unauthenticated")
    assert not socket.is_connected()


@pytest.mark.parametrize(
    ("locale", "expected_words"),
    [("en", "has been deleted"), ("hr", "izbrisani"), ("de", "wurden gelöscht")],
)
def test_confirmation_is_mailed_once(gateways, locale, expected_words):
    complete_deletion(create_user(email="ana@example.com", locale=locale))
    run_periodic_task("enqueue_due_deletions")

    [mail] = gateways.mail.sent_mails
    assert mail.recipient == "ana@example.com"
    assert expected_words in mail.subject


def test_user_is_kept_until_the_7_days_have_passed():
    user = create_user()
    set_request_age(user, timedelta(days=7, seconds=-1))

    run_periodic_task("enqueue_due_deletions")

    assert list_user_ids() == [user.id]


def test_request_withdrawn_after_its_task_was_enqueued_deletes_nothing(rider):
    set_request_age(rider.user)
    sign_in(rider).delete("/me/deletion-request")

    delete_account(rider.user_id)

    assert list_user_ids() == [rider.user_id]


def test_storage_outage_delays_only_the_file_deletion(rider):
    upload_photo(rider)
    with simulate_storage_outage("delete_file"):
        complete_deletion(rider.user)
    assert (list_user_ids(), len(list_stored_files())) == ([], 1)

    run_periodic_task("delete_orphaned_photos")

    assert list_stored_files() == []


def test_export_that_names_the_user_is_deleted(event, organizer, rider):
    start_export(organizer, "participants")
    assert len(list_stored_files()) == 1

    complete_deletion(rider.user)

    assert list_stored_files() == []


def test_vehicle_loses_its_erased_default_driver(event, driver):
    vehicle = create_vehicle(event, driver_membership_id=driver.id)

    complete_deletion(driver.user)

    assert reload_row(vehicle).driver_membership_id is None


def test_picked_up_ride_is_published_without_personal_data(event, rider, driver):
    create_ride(event, rider, driver, status=RideStatus.PICKED_UP, note="Knee brace")
    socket = connect_member(driver)

    complete_deletion(rider.user)

    [ride] = [update["ride"] for update in receive_events(socket, "ride.updated")]
    assert (ride["note"], ride["rider"]["name"], ride["rider"]["phone"]) == ("", None, None)
