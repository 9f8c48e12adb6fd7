from uuid import uuid4

import pytest

from dev.factories import create_user
from tests.support.clients import sign_in
from vozi.database import db
from vozi.models.events import Event

CREATE_ARGUMENTS = [
    "create",
    "--name=Split Open",
    "--start-date=2027-08-01",
    "--end-date=2027-08-05",
    "--timezone=Europe/Zagreb",
]


def run_command(app, *arguments):
    # A separate database session discards whatever the command does not commit.
    with app.app_context():
        return app.test_cli_runner().invoke(args=["events", *arguments])


def redeem_printed_code(result):
    code = result.stdout.split()[-1]
    return sign_in(create_user()).post("/invites/redeem", json={"code": code}).json


def test_create_prints_an_organizer_code_for_the_new_event(app):
    membership = redeem_printed_code(run_command(app, *CREATE_ARGUMENTS))

    assert (membership["role"], membership["event"]["name"]) == ("organizer", "Split Open")


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--name", " "),
        ("--start-date", "1.8.2027"),
        ("--end-date", "2027-07-31"),
        ("--timezone", "Zagreb"),
    ],
)
def test_create_names_an_invalid_option_and_stores_nothing(app, option, value):
    result = run_command(app, *CREATE_ARGUMENTS, option, value)

    assert result.exit_code == 2
    assert option.removeprefix("--").replace("-", "_") in result.stderr
    assert db.session.query(Event).count() == 0


def test_list_prints_the_id_start_date_and_name(app, event):
    assert run_command(app, "list").stdout == f"{event.id}  2027-07-12  Zagreb Cup\n"


def test_invite_organizer_prints_a_code_for_an_existing_event(app, event):
    membership = redeem_printed_code(run_command(app, "invite-organizer", str(event.id)))

    assert (membership["role"], membership["event"]["id"]) == ("organizer", str(event.id))


def test_invite_organizer_names_an_unknown_event_id(app):
    event_id = str(uuid4())

    result = run_command(app, "invite-organizer", event_id)

    assert result.exit_code == 2
    assert event_id in result.stderr
