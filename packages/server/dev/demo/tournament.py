"""The demo event with its stops, groups, service hours and matches."""

from dataclasses import dataclass
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev import factories
from dev.accounts import DEMO_EVENT_CODE
from vozi.clock import get_now
from vozi.models.events import Event, ServiceHours
from vozi.models.memberships import Group
from vozi.models.stops import Stop, StopKind

TIMEZONE = ZoneInfo("Europe/Zagreb")
DAY_COUNT = 7
GROUP_NAMES = ("Croatia", "Germany", "Norway", "Austria", "Officials", "Volunteers")
STOPS = (
    ("Hotel Park", StopKind.HOTEL, 45.7985, 15.9712, "Meet at the main entrance, by the flags"),
    ("Hotel Central", StopKind.HOTEL, 45.8058, 15.9806, "Side door, opposite the station"),
    ("Arena Zagreb", StopKind.VENUE, 45.7713, 15.9434, "Team entrance, Gate B"),
    ("Dom sportova", StopKind.VENUE, 45.8078, 15.9519, "Car park behind the ice rink"),
    ("Zagreb Airport", StopKind.AIRPORT, 45.7408, 16.0675, "Arrivals, at the welcome desk"),
    ("Media Centre", StopKind.OTHER, 45.7797, 15.9697, ""),
)
# Days from today, start, title, stop and groups.
MATCHES = (
    (-1, time(18), "Germany – Austria", "Dom sportova", ("Germany", "Austria")),
    (0, time(14), "Norway – Austria", "Dom sportova", ("Norway", "Austria")),
    (0, time(16, 30), "Croatia – Germany", "Arena Zagreb", ("Croatia", "Germany")),
    (0, time(21), "Recovery session", "Dom sportova", ("Croatia",)),
    (1, time(11), "Croatia – Norway", "Arena Zagreb", ("Croatia", "Norway")),
    (2, time(15), "Germany – Norway", "Dom sportova", ("Germany", "Norway")),
    (3, time(18), "Austria – Croatia", "Arena Zagreb", ("Austria", "Croatia")),
    (5, time(19), "Closing ceremony", "Arena Zagreb", ()),
)


@dataclass(frozen=True)
class Tournament:
    event: Event
    stops: dict[str, Stop]
    groups: dict[str, Group]


def create_tournament() -> Tournament:
    today = get_now().astimezone(TIMEZONE).date()
    days = [today + timedelta(days=index - 1) for index in range(DAY_COUNT)]
    event = factories.create_event(
        name="Zagreb Handball Cup",
        start_date=days[0],
        end_date=days[-1],
        invite_code=DEMO_EVENT_CODE,
    )
    stops = {
        name: factories.create_stop(
            event, name=name, kind=kind, lat=lat, lng=lng, meeting_note=note
        )
        for name, kind, lat, lng, note in STOPS
    }
    groups = {name: factories.create_group(event, name) for name in GROUP_NAMES}

    # Service runs around the clock until the last evening, so that a request works at any hour.
    for day in days:
        end = time(22) if day == days[-1] else time(0)
        factories.save_row(ServiceHours(event_id=event.id, date=day, start=time(0), end=end))
    for day_offset, start, title, stop_name, group_names in MATCHES:
        factories.create_match(
            event,
            title=title,
            starts_at=datetime.combine(today + timedelta(days=day_offset), start, TIMEZONE),
            stop=stops[stop_name],
            groups=[groups[name] for name in group_names],
        )
    return Tournament(event, stops, groups)
