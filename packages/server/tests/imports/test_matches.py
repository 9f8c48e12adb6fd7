from pathlib import Path

import pytest

from dev.factories import create_stop
from tests.support.clients import sign_in
from tests.support.imports import (
    UploadedImport,
    get_counts,
    import_file,
    list_problems,
    preview_file,
)
from vozi.services.setup.matches import list_matches

CLEAN_FILE = """title,start,stop,groups
Croatia – Germany,2027-07-13 16:30,Arena Zagreb,"Croatia, Germany"
Croatia – Norway,2027-07-14 11:00,Dom sportova,"Croatia, Norway"
"""
EXCEL_FILE = (Path(__file__).parent / "files/matches-german.xlsx").read_bytes()


@pytest.fixture(autouse=True)
def stops(event):
    return [create_stop(event, name=name) for name in ("Arena Zagreb", "Dom sportova")]


def build_schedule(*starts):
    lines = (f"Match {index};{start};Arena Zagreb" for index, start in enumerate(starts))
    return "\n".join(["title;start;venue", *lines])


def build_calendar(*properties, uid="1"):
    entry = [f"UID:{uid}", "SUMMARY:Final", "LOCATION:Arena Zagreb", *properties]
    return "\r\n".join(["BEGIN:VCALENDAR", "BEGIN:VEVENT", *entry, "END:VEVENT", "END:VCALENDAR"])


def list_start_times(event):
    return [f"{match.starts_at:%Y-%m-%d %H:%M}Z" for match in list_matches(event.id)]


@pytest.mark.parametrize("content", [CLEAN_FILE, EXCEL_FILE], ids=["clean", "German Excel"])
def test_file_creates_matches_with_their_groups_and_stops(event, organizer, content):
    import_file(organizer, "matches", content)

    assert list_start_times(event) == ["2027-07-13 14:30Z", "2027-07-14 09:00Z"]
    assert [
        (match.title, match.stop.name, [group.name for group in match.groups])
        for match in list_matches(event.id)
    ] == [
        ("Croatia – Germany", "Arena Zagreb", ["Croatia", "Germany"]),
        ("Croatia – Norway", "Dom sportova", ["Croatia", "Norway"]),
    ]


def test_same_schedule_again_changes_nothing(organizer):
    import_file(organizer, "matches", CLEAN_FILE)

    assert get_counts(preview_file(organizer, "matches", EXCEL_FILE)) == {"unchanged": 2}


def test_moved_match_is_found_by_its_title(event, organizer):
    for start in ("2027-07-13 16:30", "2027-07-15 10:00"):
        import_file(organizer, "matches", build_schedule(start))

    assert list_start_times(event) == ["2027-07-15 08:00Z"]


@pytest.mark.parametrize(
    ("start", "expected_timezone"),
    [("2027-07-13 16:30", "Europe/Zagreb"), ("2027-07-13T16:30Z", None)],
)
def test_preview_names_an_assumed_timezone(organizer, start, expected_timezone):
    assert (
        preview_file(organizer, "matches", build_schedule(start))["timezone"] == expected_timezone
    )


def test_written_forms_give_the_same_start(event, organizer):
    starts = [
        "13.07.2027 16:30",
        "13. 7. 2027. u 16.30 h",
        "Di., 13.07.27, 16:30 Uhr",
        "13. srpnja 2027. 16:30",
        "Tuesday, July 13th, 2027 4:30 PM",
        "13-Jul-27 16:30:00",
        "2027-07-13T14:30:00Z",
        "2027-07-13T10:30-04:00",
    ]

    import_file(organizer, "matches", build_schedule(*starts))

    assert list_start_times(event) == ["2027-07-13 14:30Z"] * len(starts)


@pytest.mark.parametrize(
    ("start", "expected_problem"),
    [
        ("31.06.2027 16:30", ("invalid_value", "date", "31.06.2027 16:30")),
        ("13.7. 16:30", ("invalid_value", "date", "13.7. 16:30")),
        ("13.07.2027", ("missing_value", "time", "")),
        ("13.07.2027 09:00-11:00", ("invalid_value", "time", "09:00-11:00")),
        ("13.07.1927 16:30", ("invalid_value", "starts_at", "13.07.1927 16:30")),
        ("28.03.2027 02:30", ("clock_change", "time", "02:30")),
        ("31.10.2027 02:30", ("clock_change", "time", "02:30")),
    ],
)
def test_unusable_start_names_its_cause(organizer, start, expected_problem):
    preview = preview_file(organizer, "matches", build_schedule(start, "2027-07-13 16:30"))

    assert list_problems(preview) == [(2, *expected_problem)]


def test_midnight_in_a_date_column_does_not_replace_a_missing_time(organizer):
    content = "title;date;time;venue\nFinal;2027-07-13 00:00:00;;Arena Zagreb"

    preview = preview_file(organizer, "matches", content)

    assert list_problems(preview) == [(2, "missing_value", "time", "")]


def test_one_unambiguous_date_decides_the_order(event, organizer):
    import_file(organizer, "matches", build_schedule("7/8/2027 12:00", "7/13/2027 12:00"))

    assert list_start_times(event) == ["2027-07-08 10:00Z", "2027-07-13 10:00Z"]


@pytest.mark.parametrize("chosen_date", ["2027-07-08", "2027-08-07"])
def test_ambiguous_order_follows_the_answer(event, organizer, chosen_date):
    upload = UploadedImport(organizer, "matches", build_schedule("07/08/2027 12:00"))

    upload.answer_question(chosen_date)
    upload.post_confirmation()

    assert list_start_times(event) == [f"{chosen_date} 10:00Z"]


def test_unrecognized_time_column_follows_the_answer(event, organizer):
    content = "title;date;venue;Tip-off\nFinal;13.7.2027;Arena Zagreb;16:30"
    upload = UploadedImport(organizer, "matches", content)

    upload.answer_question("D: Tip-off")
    upload.post_confirmation()

    assert list_start_times(event) == ["2027-07-13 14:30Z"]


def test_unknown_venue_is_a_problem_until_it_is_answered(organizer):
    preview = preview_file(organizer, "matches", CLEAN_FILE.replace("Dom sportova", "Hall 2"))

    assert list_problems(preview) == [(3, "unknown_stop", "stop_id", "Hall 2")]


def test_unknown_venue_follows_the_answer(event, organizer):
    upload = UploadedImport(organizer, "matches", CLEAN_FILE.replace("Arena Zagreb", "Hall 2"))

    upload.answer_question("Dom sportova")
    upload.post_confirmation()

    assert [match.stop.name for match in list_matches(event.id)] == ["Dom sportova"] * 2


def test_stop_deleted_after_the_preview_skips_its_match(event, organizer, stops):
    upload = UploadedImport(organizer, "matches", CLEAN_FILE)
    sign_in(organizer).delete(f"/events/{event.id}/stops/{stops[0].id}")

    upload.post_confirmation()

    assert get_counts(upload.get_state()["result"]) == {"new": 1, "problem": 1}


@pytest.mark.parametrize(
    "start",
    [
        "DTSTART:20270713T143000Z",
        "DTSTART:20270713T163000",
        "DTSTART;TZID=America/New_York:20270713T103000",
        "DTSTART;TZID=W. Europe Standard Time:20270713T163000",
    ],
)
def test_calendar_start_is_read_in_its_zone(event, organizer, start):
    import_file(organizer, "matches", build_calendar(start))

    assert list_start_times(event) == ["2027-07-13 14:30Z"]


@pytest.mark.parametrize(
    ("properties", "expected_cause"),
    [
        (["DTSTART;VALUE=DATE:20270713"], "all_day_entry"),
        (["DTSTART:20270713T143000Z", "STATUS:CANCELLED"], "cancelled_entry"),
        (["DTSTART:20270713T143000Z", "RRULE:FREQ=DAILY"], "recurring_entry"),
        (["DTSTART;TZID=Arena Time:20270713T143000"], "unknown_timezone"),
        (["DTSTART:tomorrow"], "invalid_value"),
        ([], "missing_value"),
    ],
)
def test_unusable_calendar_entry_names_its_cause(organizer, properties, expected_cause):
    preview = preview_file(organizer, "matches", build_calendar(*properties))

    assert [problem[:2] for problem in list_problems(preview)] == [(1, expected_cause)]


def test_calendar_uid_finds_a_renamed_and_moved_match(event, organizer):
    import_file(organizer, "matches", build_calendar("DTSTART:20270713T143000Z"))
    content = build_calendar("DTSTART:20270714T143000Z").replace("Final", "Croatia – Norway")

    import_file(organizer, "matches", content)

    assert [match.title for match in list_matches(event.id)] == ["Croatia – Norway"]


def test_same_title_with_another_uid_and_date_is_a_new_match(organizer):
    import_file(organizer, "matches", build_calendar("DTSTART:20270713T143000Z"))

    preview = preview_file(
        organizer, "matches", build_calendar("DTSTART:20270714T143000Z", uid="2")
    )

    assert get_counts(preview) == {"new": 1}
