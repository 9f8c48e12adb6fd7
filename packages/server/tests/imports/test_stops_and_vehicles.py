import pytest
from sqlalchemy import select

from dev.factories import create_member, create_stop, create_vehicle
from tests.support.imports import get_counts, import_file, list_problems, preview_file
from vozi.database import db
from vozi.models.memberships import Role
from vozi.models.stops import Stop


def test_stop_is_read_with_decimal_commas(organizer):
    content = "Haltestelle;Breitengrad;Längengrad;Art\nArena;45,7713;−15,9434°;Spielstätte"

    import_file(organizer, "stops", content)

    stop = db.session.scalars(select(Stop)).one()
    assert (stop.name, stop.lat, stop.lng, stop.kind) == ("Arena", 45.7713, -15.9434, "venue")


def test_stop_is_updated_by_its_name(event, organizer):
    stop = create_stop(event, name="Hotel Park", meeting_note="By the flags")

    import_file(organizer, "stops", "name,lat,lng,type,note\nHOTEL PARK,0,16,,")

    assert (stop.lat, stop.lng, stop.kind, stop.meeting_note) == (0, 16, "hotel", "By the flags")


def test_archived_stop_is_not_updated(event, organizer):
    create_stop(event, name="Arena", archived=True)

    assert get_counts(preview_file(organizer, "stops", "name,lat,lng\nArena,45,16")) == {"new": 1}


@pytest.mark.parametrize(
    ("line", "expected_problem"),
    [
        ("Arena,457.713,15.9", ("invalid_value", "lat", "457.713")),
        ("Arena,45.7", ("missing_value", "lng", "")),
        ("Arena,45,77,15,94", ("extra_cells", None, "15")),
    ],
)
def test_invalid_stop_names_its_cause(organizer, line, expected_problem):
    preview = preview_file(organizer, "stops", f"name,lat,lng\n{line}")

    assert list_problems(preview) == [(2, *expected_problem)]


@pytest.mark.parametrize("driver_text", ["marko babić", "Marko@example.com"])
def test_vehicle_is_updated_by_its_plate(event, organizer, driver_text):
    member = create_member(event, Role.DRIVER, "Marko Babić", email="marko@example.com")
    vehicle = create_vehicle(event, plate="zg 1234-ab")
    content = f"Registracija;Naziv;Broj sjedala;Vozač\nZG 1234-AB;Kombi 4;6,0;{driver_text}"

    import_file(organizer, "vehicles", content)

    assert (vehicle.label, vehicle.seats, vehicle.driver_membership_id) == ("Kombi 4", 6, member.id)


@pytest.mark.parametrize(
    ("line", "expected_problem"),
    [
        ("ZG 1,Van,8+1,", ("invalid_value", "seats", "8+1")),
        ("ZG 1,Van,61,", ("invalid_value", "seats", "61")),
        ("ZG 1234-AB (rented),Van,8,", ("too_long", "plate", "ZG 1234-AB (rented)")),
        ("ZG 1,Van,8,Ana Kovač", ("unknown_driver", "driver_membership_id", "Ana Kovač")),
        ("ZG 1,Van,8,Marko", ("ambiguous_driver", "driver_membership_id", "Marko")),
    ],
)
def test_invalid_vehicle_names_its_cause(event, organizer, rider, line, expected_problem):
    for _ in range(2):
        create_member(event, Role.DRIVER, "Marko", user=None)

    preview = preview_file(organizer, "vehicles", f"plate,label,seats,driver\n{line}")

    assert list_problems(preview) == [(2, *expected_problem)]
