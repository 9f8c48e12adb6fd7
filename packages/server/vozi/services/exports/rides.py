"""The sheet of all of an event's rides."""

from datetime import datetime
from functools import partial
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import aliased

from vozi.models.events import Event
from vozi.models.rides import Ride, RideStatus
from vozi.models.stops import Stop
from vozi.models.users import Locale
from vozi.models.vehicles import Vehicle
from vozi.services.columns import PersonColumns, join_people
from vozi.services.exports.sheets import ExportSheet
from vozi.services.imports.vocabulary import Term
from vozi.services.queries import AnyRow
from vozi.services.report import WAIT_SECONDS
from vozi.services.workbooks import CellValue

TITLE = Term("Rides", "Vožnje", "Fahrten")
# In the order of `build_ride_cells`. A width is a number of characters.
WIDTHS_BY_HEADER = {
    Term("Requested for", "Traženo vrijeme", "Gewünschte Zeit"): 20,
    Term("Status", "Status", "Status"): 18,
    Term("From", "Polazište", "Von"): 26,
    Term("To", "Odredište", "Nach"): 26,
    Term("Rider", "Putnik", "Fahrgast"): 26,
    Term("Passengers", "Broj putnika", "Personen"): 13,
    Term("Driver", "Vozač", "Fahrer"): 26,
    Term("Vehicle", "Vozilo", "Fahrzeug"): 16,
    Term("Plate", "Registracija", "Kennzeichen"): 14,
    Term("Booked at", "Vrijeme narudžbe", "Gebucht um"): 20,
    Term("Picked up at", "Vrijeme preuzimanja", "Abgeholt um"): 20,
    Term("Arrived at", "Vrijeme dolaska", "Angekommen um"): 20,
    Term("Wait (min)", "Čekanje (min)", "Wartezeit (Min.)"): 16,
    Term("Note", "Napomena", "Hinweis"): 50,
}
STATUS_TERMS = {
    RideStatus.REQUESTED: Term("Requested", "Zatraženo", "Angefragt"),
    RideStatus.ASSIGNED: Term("Driver assigned", "Vozač dodijeljen", "Fahrer zugewiesen"),
    RideStatus.PICKED_UP: Term("Picked up", "Preuzeto", "Abgeholt"),
    RideStatus.ARRIVED: Term("Arrived", "Na odredištu", "Angekommen"),
    RideStatus.CANCELLED: Term("Cancelled", "Otkazano", "Storniert"),
    RideStatus.NO_SHOW: Term("No-show", "Nedolazak", "Nicht erschienen"),
}

FROM_STOP, TO_STOP = aliased(Stop), aliased(Stop)
RIDER = PersonColumns(Ride.rider_membership_id)
DRIVER = PersonColumns(Ride.driver_membership_id)
RIDE_ROWS = join_people(
    select(
        Ride.requested_for,
        Ride.status,
        FROM_STOP.name.label("from_stop_name"),
        TO_STOP.name.label("to_stop_name"),
        RIDER.name.label("rider_name"),
        Ride.passengers,
        DRIVER.name.label("driver_name"),
        Vehicle.label,
        Vehicle.plate,
        Ride.created_at,
        Ride.picked_up_at,
        Ride.arrived_at,
        WAIT_SECONDS.label("wait_seconds"),
        Ride.note,
    )
    .join(FROM_STOP, Ride.from_stop)
    .join(TO_STOP, Ride.to_stop)
    .outerjoin(Vehicle, Vehicle.id == Ride.vehicle_id)
    .order_by(Ride.requested_for, Ride.id),
    RIDER,
    DRIVER,
)


def define_ride_sheet(event: Event, locale: Locale) -> ExportSheet:
    return ExportSheet(
        title=TITLE.get_name(locale),
        headers=[header.get_name(locale) for header in WIDTHS_BY_HEADER],
        column_widths=list(WIDTHS_BY_HEADER.values()),
        statement=RIDE_ROWS.where(Ride.event_id == event.id),
        build_cells=partial(build_ride_cells, locale=locale, timezone=ZoneInfo(event.timezone)),
    )


def build_ride_cells(ride: AnyRow, locale: Locale, timezone: ZoneInfo) -> list[CellValue]:
    return [
        convert_to_wall_clock(ride.requested_for, timezone),
        STATUS_TERMS[ride.status].get_name(locale),
        ride.from_stop_name,
        ride.to_stop_name,
        ride.rider_name,
        ride.passengers,
        ride.driver_name,
        ride.label,
        ride.plate,
        convert_to_wall_clock(ride.created_at, timezone),
        convert_to_wall_clock(ride.picked_up_at, timezone),
        convert_to_wall_clock(ride.arrived_at, timezone),
        None if ride.wait_seconds is None else round(ride.wait_seconds / 60, 1),
        ride.note or None,
    ]


def convert_to_wall_clock(time: datetime | None, timezone: ZoneInfo) -> datetime | None:
    return None if time is None else time.astimezone(timezone).replace(tzinfo=None, microsecond=0)
