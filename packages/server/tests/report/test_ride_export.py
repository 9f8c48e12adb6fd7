from datetime import datetime

import pytest

from dev.factories import create_event, create_member, create_ride, create_vehicle
from tests.support.exports import export_records, export_sheet
from tests.support.report import create_arrived_ride
from tests.support.times import parse_zagreb_time
from vozi.models.memberships import Role
from vozi.models.rides import RideStatus
from vozi.services.exports import building


def test_ride_has_date_cells_in_the_event_timezone(event, organizer, rider, driver):
    create_arrived_ride(
        driver,
        "2027-07-12 00:30",
        wait_minutes=6.5,
        rider=rider,
        passengers=3,
        note="Two bags",
        vehicle_id=create_vehicle(event, label="Van 4", plate="ZG 1234-KT").id,
        created_at=parse_zagreb_time("2027-07-11 20:00"),
        arrived_at=parse_zagreb_time("2027-07-12 00:50"),
    )

    assert export_records(organizer, "rides") == [
        {
            "Requested for": datetime.fromisoformat("2027-07-12 00:30"),
            "Status": "Arrived",
            "From": "Hotel Park",
            "To": "Arena Zagreb",
            "Rider": "Ana Kovač",
            "Passengers": 3,
            "Driver": "Marko Babić",
            "Vehicle": "Van 4",
            "Plate": "ZG 1234-KT",
            "Booked at": datetime.fromisoformat("2027-07-11 20:00"),
            "Picked up at": datetime.fromisoformat("2027-07-12 00:36:30"),
            "Arrived at": datetime.fromisoformat("2027-07-12 00:50"),
            "Wait (min)": 6.5,
            "Note": "Two bags",
        }
    ]


def test_ride_without_a_pickup_has_no_wait(event, organizer):
    create_ride(event)

    [record] = export_records(organizer, "rides")

    assert (record["Driver"], record["Picked up at"], record["Wait (min)"]) == (None, None, None)


def test_export_omits_the_rides_of_other_events(organizer):
    create_ride(create_event())

    assert export_records(organizer, "rides") == []


def test_rides_stay_in_time_order_across_batches(organizer, driver, monkeypatch):
    monkeypatch.setattr(building, "BATCH_ROW_COUNT", 2)
    for hour in (12, 10, 14, 11, 13):
        create_arrived_ride(driver, f"2027-07-12 {hour}:00")

    records = export_records(organizer, "rides")

    assert [record["Requested for"].hour for record in records] == [10, 11, 12, 13, 14]


@pytest.mark.parametrize(
    ("locale", "expected_texts"),
    [
        ("hr", ("Vožnje", "Traženo vrijeme", "Nedolazak")),
        ("de", ("Fahrten", "Gewünschte Zeit", "Nicht erschienen")),
    ],
)
def test_sheet_is_in_the_requested_language(event, organizer, driver, locale, expected_texts):
    create_ride(event, driver=driver, status=RideStatus.NO_SHOW)

    sheet = export_sheet(organizer, "rides", locale)

    assert (sheet.title, sheet["A1"].value, sheet["B2"].value) == expected_texts


@pytest.mark.parametrize("locale", ["en", "hr", "de"])
def test_columns_fit_their_headers_and_dates(organizer, driver, locale):
    create_arrived_ride(driver)

    sheet = export_sheet(organizer, "rides", locale)

    # Adjacent columns of equal width are stored as one range.
    widths = {
        number: columns.width
        for columns in sheet.column_dimensions.values()
        for number in range(columns.min, columns.max + 1)
    }
    for cell in (*sheet[1], *sheet[2]):
        assert len(str(cell.value)) <= widths[cell.column]


def test_header_row_is_frozen(organizer):
    assert export_sheet(organizer, "rides").freeze_panes == "A2"


@pytest.mark.parametrize("text", ["=1+1", "{=1+1}", "#N/A", "007", "<r>&</r>"])
def test_name_and_note_stay_text(event, organizer, text):
    create_ride(event, create_member(event, Role.RIDER, text), note=text)

    sheet = export_sheet(organizer, "rides")

    assert [cell.data_type for cell in sheet[2] if cell.value == text] == ["s", "s"]


@pytest.mark.parametrize("character", ["\x01", "\x0b", "\x1b", "\uffff"])
def test_character_that_xml_forbids_is_removed(event, organizer, character):
    create_ride(event, note=f"Gate{character} 2\nTwo bags")

    assert export_records(organizer, "rides")[0]["Note"] == "Gate 2\nTwo bags"
