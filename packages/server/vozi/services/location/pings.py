"""Stores location pings. This is the most frequent request: one statement, and no event lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import (
    Boolean,
    DateTime,
    Double,
    bindparam,
    case,
    delete,
    exists,
    func,
    literal_column,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import insert

from vozi.clock import get_now
from vozi.database import db
from vozi.errors.access import NoAccessError
from vozi.errors.requests import RateLimitedError
from vozi.models.memberships import Membership
from vozi.models.pings import LatestPing, LocationPing, PingCounter
from vozi.models.rides import OPEN_STATUSES, Ride, has_status
from vozi.models.vehicles import DutySession
from vozi.schemas.positions import PingInput, PingResultOutput
from vozi.services.location.positions import MAX_POSITION_AGE
from vozi.services.location.tracking import position_changes
from vozi.services.queries import NOW, bind_past_time
from vozi.services.sessions import VALID_SESSION, check_session_row

CLOCK_TOLERANCE = timedelta(seconds=5)
MAX_PINGS_PER_MINUTE = 60

SESSION = VALID_SESSION.cte("session")
# The row lock orders a ping before or after an erasure, like `lock_actor`.
MEMBER = (
    select(Membership.id)
    .join(SESSION, SESSION.c.user_id == Membership.user_id)
    .where(Membership.event_id == bindparam("event_id"), Membership.active)
    .with_for_update(read=True, key_share=True, of=Membership)
    .cte("member")
)

IS_NEW_WINDOW = PingCounter.window_started_at <= bind_past_time(
    "window_cutoff", timedelta(minutes=1)
)
UPDATED_COUNTER = (
    insert(PingCounter)
    .from_select(
        ["membership_id", "window_started_at", "ping_count"],
        select(MEMBER.c.id, NOW, literal_column("1")),
    )
    .on_conflict_do_update(
        index_elements=[PingCounter.membership_id],
        set_={
            "window_started_at": case((IS_NEW_WINDOW, NOW), else_=PingCounter.window_started_at),
            "ping_count": case((IS_NEW_WINDOW, 1), else_=PingCounter.ping_count + 1),
        },
    )
    .returning(PingCounter.membership_id, PingCounter.ping_count)
    .cte("updated_counter")
)

SENDER_ID = UPDATED_COUNTER.c.membership_id
IS_ON_DUTY = exists().where(DutySession.membership_id == SENDER_ID, DutySession.ended_at.is_(None))
# The row lock orders a ping before or after the request that turns sharing off.
SHARED_RIDE_ID = (
    select(Ride.id)
    .where(Ride.rider_membership_id == SENDER_ID, has_status(*OPEN_STATUSES), Ride.share_location)
    .with_for_update(read=True)
    .scalar_subquery()
)
SENDER = select(
    SENDER_ID,
    (UPDATED_COUNTER.c.ping_count > MAX_PINGS_PER_MINUTE).label("is_rate_limited"),
    IS_ON_DUTY.label("is_on_duty"),
    SHARED_RIDE_ID.label("ride_id"),
).cte("sender")
IS_TRACKED = SENDER.c.is_on_duty | SENDER.c.ride_id.is_not(None)

ACCEPTED_PING = select(
    SENDER.c.membership_id,
    bindparam("ping_time", type_=DateTime(timezone=True)),
    SENDER.c.ride_id,
    bindparam("ping_lat", type_=Double),
    bindparam("ping_lng", type_=Double),
).where(IS_TRACKED, ~SENDER.c.is_rate_limited, bindparam("is_current", type_=Boolean))
PING_COLUMNS = ["membership_id", "at", "ride_id", "lat", "lng"]
INSERT_LATEST_PING = insert(LatestPing).from_select(PING_COLUMNS, ACCEPTED_PING)
# Returns no row unless the ping is accepted and newer than the sender's latest one.
UPDATED_LATEST_PING = (
    INSERT_LATEST_PING.on_conflict_do_update(
        index_elements=[LatestPing.membership_id],
        set_=dict(INSERT_LATEST_PING.excluded),
        where=LatestPing.at < INSERT_LATEST_PING.excluded.at,
    )
    .returning(*(getattr(LatestPing, name) for name in PING_COLUMNS))
    .cte("updated_latest_ping")
)
INSERTED_PING = (
    insert(LocationPing)
    .from_select(
        [*PING_COLUMNS, "accuracy_m"],
        select(UPDATED_LATEST_PING, bindparam("ping_accuracy_m", type_=Double)),
    )
    .cte("inserted_ping")
)

# The commit does not wait for the disk: a database crash loses at most the last second of pings.
ASYNCHRONOUS_COMMIT = func.set_config("synchronous_commit", "off", True)
STORE_PING = (
    select(
        SESSION.c.last_used_at,
        SENDER.c.membership_id,
        SENDER.c.is_rate_limited,
        IS_TRACKED.label("is_tracked"),
        exists(UPDATED_LATEST_PING.select()).label("is_stored"),
        ASYNCHRONOUS_COMMIT,
    )
    .outerjoin_from(SESSION, SENDER, true())
    .add_cte(INSERTED_PING)
)


def record_ping(session_id: UUID, ping: PingInput) -> PingResultOutput:
    """Check the session, and store the position of a driver on duty or of a sharing rider.

    A late or future-dated ping is ignored; the result's `server_time` lets the phone correct it.
    """
    now = get_now()
    parameters = {
        "session_id": session_id,
        "event_id": ping.event_id,
        "is_current": now - MAX_POSITION_AGE <= ping.at <= now + CLOCK_TOLERANCE,
        "ping_time": min(ping.at, now),
        "ping_lat": ping.lat,
        "ping_lng": ping.lng,
        "ping_accuracy_m": ping.accuracy_m,
    }
    row = db.session.connection().execute(STORE_PING, parameters).first()
    sender = check_session_row(session_id, row)
    if sender.membership_id is None:
        raise NoAccessError(event_id=ping.event_id)
    if sender.is_rate_limited:
        raise RateLimitedError
    if sender.is_stored:
        position_changes.add(ping.event_id, sender.membership_id)
    return PingResultOutput(is_tracked=sender.is_tracked, server_time=now)


def delete_pings_before(cutoff: datetime) -> None:
    # A ping locks these tables' rows in the same order.
    for statement in (
        delete(PingCounter).where(PingCounter.window_started_at < cutoff),
        delete(LocationPing).where(LocationPing.at < cutoff),
    ):
        db.session.execute(statement, execution_options={"synchronize_session": False})
