"""Stores location pings. This is the most frequent request: one statement, and no event lock."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Boolean, DateTime, Double, bindparam, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert

from vozi.clock import get_now
from vozi.database import db
from vozi.errors.access import NoAccessError
from vozi.models.memberships import Membership
from vozi.models.pings import LatestPing, LocationPing
from vozi.models.rides import OPEN_STATUSES, Ride, has_status
from vozi.models.vehicles import DutySession
from vozi.schemas.positions import PingInput, PingResultOutput
from vozi.services.location.positions import is_recent
from vozi.services.location.tracking import position_changes

CLOCK_TOLERANCE = timedelta(seconds=5)

# The row lock orders a ping before or after an erasure, like `lock_actor`.
MEMBER = (
    select(Membership.id)
    .where(
        Membership.user_id == bindparam("user_id"),
        Membership.event_id == bindparam("event_id"),
        Membership.active,
    )
    .with_for_update(read=True, key_share=True)
    .cte("member")
)
IS_ON_DUTY = exists().where(
    DutySession.membership_id == MEMBER.c.id, DutySession.ended_at.is_(None)
)
# The row lock orders a ping before or after the request that turns sharing off.
SHARED_RIDE_ID = (
    select(Ride.id)
    .where(Ride.rider_membership_id == MEMBER.c.id, has_status(*OPEN_STATUSES), Ride.share_location)
    .with_for_update(read=True)
    .scalar_subquery()
)
SENDER = select(MEMBER.c.id, IS_ON_DUTY.label("is_on_duty"), SHARED_RIDE_ID.label("ride_id")).cte(
    "sender"
)
IS_TRACKED = SENDER.c.is_on_duty | SENDER.c.ride_id.is_not(None)
PING_TIME = bindparam("ping_time", type_=DateTime(timezone=True))
# Returns no row unless the ping is accepted and newer than the sender's latest one.
UPDATED_LATEST_PING = (
    insert(LatestPing)
    .from_select(
        ["membership_id", "at"],
        select(SENDER.c.id, PING_TIME).where(IS_TRACKED, bindparam("is_current", type_=Boolean)),
    )
    .on_conflict_do_update(
        index_elements=[LatestPing.membership_id],
        set_={"at": PING_TIME},
        where=LatestPing.at < PING_TIME,
    )
    .returning(LatestPing.membership_id)
    .cte("updated_latest_ping")
)
IS_STORED = exists(UPDATED_LATEST_PING.select())
INSERTED_PING = (
    insert(LocationPing)
    .from_select(
        ["membership_id", "ride_id", "at", "lat", "lng", "accuracy_m"],
        select(
            SENDER.c.id,
            SENDER.c.ride_id,
            PING_TIME,
            bindparam("ping_lat", type_=Double),
            bindparam("ping_lng", type_=Double),
            bindparam("ping_accuracy_m", type_=Double),
        ).where(IS_STORED),
    )
    .cte("inserted_ping")
)
# The commit does not wait for the disk: a database crash loses at most the last second of pings.
ASYNCHRONOUS_COMMIT = func.set_config("synchronous_commit", "off", True)
STORE_PING = select(
    SENDER.c.id, IS_TRACKED.label("is_tracked"), IS_STORED.label("is_stored"), ASYNCHRONOUS_COMMIT
).add_cte(INSERTED_PING)


def record_ping(user_id: UUID, ping: PingInput) -> PingResultOutput:
    """Store the position of a driver on duty or of a sharing rider.

    A late or future-dated ping is ignored; the result's `server_time` lets the phone correct it.
    """
    now = get_now()
    parameters = {
        "user_id": user_id,
        "event_id": ping.event_id,
        "is_current": is_recent(ping.at) and ping.at <= now + CLOCK_TOLERANCE,
        "ping_time": min(ping.at, now),
        "ping_lat": ping.lat,
        "ping_lng": ping.lng,
        "ping_accuracy_m": ping.accuracy_m,
    }
    sender = db.session.connection().execute(STORE_PING, parameters).first()
    if sender is None:
        raise NoAccessError(event_id=ping.event_id)
    if sender.is_stored:
        position_changes.add(ping.event_id, sender.id)
    return PingResultOutput(is_tracked=sender.is_tracked, server_time=now)


def delete_pings_before(cutoff: datetime) -> None:
    statement = delete(LocationPing).where(LocationPing.at < cutoff)
    db.session.execute(statement, execution_options={"synchronize_session": False})
