"""An organizer's changes to service hours. No change affects an existing ride."""

from datetime import date, time, timedelta
from itertools import groupby
from uuid import UUID

from sqlalchemy import delete

from vozi.database import db
from vozi.models.events import Event, ServiceHours
from vozi.models.memberships import Membership
from vozi.schemas.event_changes import EventResource
from vozi.schemas.service_hours import ClockWindow, ServiceDayInput, ServiceDayOutput
from vozi.services.access import lock_actor_event
from vozi.services.event_changes import publish_event_change
from vozi.services.setup.service_windows import EVENT_SERVICE_HOURS


def list_service_days(event_id: UUID) -> list[ServiceDayOutput]:
    rows = db.session.execute(EVENT_SERVICE_HOURS, {"event_id": event_id})
    return [
        ServiceDayOutput(
            date=day,
            windows=[
                ClockWindow(start=f"{row.start:%H:%M}", end=f"{row.end:%H:%M}") for row in day_rows
            ],
        )
        for day, day_rows in groupby(rows, key=lambda row: row.date)
    ]


def set_service_day(organizer: Membership, details: ServiceDayInput) -> None:
    event = lock_actor_event(organizer)
    days = {details.date, *list_event_days(event)} if details.copy_to_every_day else {details.date}
    replace_windows(event.id, days, details.windows)


def delete_service_day(organizer: Membership, day: date) -> None:
    lock_actor_event(organizer)
    replace_windows(organizer.event_id, {day}, windows=[])


def list_event_days(event: Event) -> list[date]:
    day_count = (event.end_date - event.start_date).days + 1
    return [event.start_date + timedelta(days=offset) for offset in range(day_count)]


def replace_windows(event_id: UUID, days: set[date], windows: list[ClockWindow]) -> None:
    db.session.execute(
        delete(ServiceHours).where(ServiceHours.event_id == event_id, ServiceHours.date.in_(days))
    )
    db.session.add_all(
        ServiceHours(
            event_id=event_id,
            date=day,
            start=time.fromisoformat(window.start),
            end=time.fromisoformat(window.end),
        )
        for day in days
        for window in windows
    )
    publish_event_change(event_id, EventResource.SERVICE_HOURS)
