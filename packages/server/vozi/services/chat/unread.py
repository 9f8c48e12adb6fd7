"""Read markers, and the messages that follow them."""

from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, func, select, tuple_, union_all
from sqlalchemy.dialects.postgresql import insert

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.messages import Message, ReadMarker
from vozi.models.rides import FINISHED_STATUSES, OPEN_STATUSES, Ride, has_status
from vozi.schemas.messages import UnreadMessagesOutput, UnreadMessagesQuery
from vozi.schemas.pagination import EPOCH, decode_cursor, encode_cursor
from vozi.services.chat.reading import LAST_SEQUENCE
from vozi.services.chat.sending import CHAT_GRACE_PERIOD
from vozi.services.queries import PAGE_LIMIT, AnySelect, bind_past_time, read_page
from vozi.services.rides.lists import VISIBILITY_CONDITIONS
from vozi.services.rides.lookup import get_actor_ride

ACTOR_ID = bindparam("actor_id", type_=Uuid)
READ_SEQUENCE = (
    select(ReadMarker.sequence)
    .where(ReadMarker.ride_id == Message.ride_id, ReadMarker.membership_id == ACTOR_ID)
    .scalar_subquery()
)
UNREAD = (
    select(func.array_agg(Message.sequence).label("sequences"))
    .where(
        Message.ride_id == Ride.id,
        Message.sender_membership_id != ACTOR_ID,
        Message.sequence > func.coalesce(READ_SEQUENCE, 0),
    )
    .lateral()
)
# The time only increases, so a ride that changes between two pages is not skipped.
SORT_KEY = (Ride.status_changed_at, Ride.id)
UNREAD_PAGE = (
    select(*SORT_KEY, UNREAD)
    .join_from(Ride, UNREAD, UNREAD.c.sequences.is_not(None))
    .where(tuple_(*SORT_KEY) > tuple_(bindparam("last_time"), bindparam("last_id")))
    .order_by(*SORT_KEY)
    .limit(PAGE_LIMIT)
)
IS_RECENTLY_CHANGED = Ride.status_changed_at > bind_past_time("chat_cutoff", CHAT_GRACE_PERIOD)


def select_unread_page(is_visible: ColumnElement[bool]) -> AnySelect:
    """Unlike a condition with OR, each part of the union can follow an index to its limit."""
    rides = union_all(
        UNREAD_PAGE.where(is_visible, has_status(*FINISHED_STATUSES), IS_RECENTLY_CHANGED),
        UNREAD_PAGE.where(is_visible, has_status(*OPEN_STATUSES)),
    ).subquery()
    return select(rides).order_by(rides.c.status_changed_at, rides.c.id).limit(PAGE_LIMIT)


UNREAD_PAGES_BY_ROLE = {
    role: select_unread_page(is_visible) for role, is_visible in VISIBILITY_CONDITIONS.items()
}


def list_unread_messages(actor: Membership, query: UnreadMessagesQuery) -> UnreadMessagesOutput:
    """List what others wrote after the actor's marker, in each chat that is still writable."""
    last_time, last_id = decode_cursor(query.cursor) if query.cursor else (EPOCH, UUID(int=0))
    rows, has_more = read_page(
        UNREAD_PAGES_BY_ROLE[actor.role],
        query.limit,
        actor_id=actor.id,
        event_id=actor.event_id,
        last_time=last_time,
        last_id=last_id,
    )
    return UnreadMessagesOutput(
        sequences_by_ride_id={row.id: sorted(row.sequences) for row in rows},
        next_cursor=encode_cursor(rows[-1].status_changed_at, rows[-1].id) if has_more else None,
    )


def move_read_marker(actor: Membership, ride_id: UUID, sequence: int) -> None:
    """The marker never moves back, nor past the last message."""
    ride = get_actor_ride(actor, ride_id)
    read_sequence = min(sequence, db.session.scalars(LAST_SEQUENCE, {"thread_id": ride.id}).one())
    db.session.execute(
        insert(ReadMarker)
        .values(membership_id=actor.id, ride_id=ride.id, sequence=read_sequence)
        .on_conflict_do_update(
            index_elements=[ReadMarker.membership_id, ReadMarker.ride_id],
            set_={"sequence": func.greatest(ReadMarker.sequence, read_sequence)},
        )
    )
