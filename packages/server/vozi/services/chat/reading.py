"""Reads the messages of a ride."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from vozi.models.memberships import Membership
from vozi.models.messages import Message
from vozi.schemas.messages import MessageListQuery, MessageOutput, MessagePageOutput
from vozi.schemas.people import PersonOutput
from vozi.services.columns import PersonColumns, build_outputs, join_people, select_object
from vozi.services.queries import PAGE_LIMIT, read_page
from vozi.services.rides.lookup import get_actor_ride

SENDER = PersonColumns(Message.sender_membership_id)

MESSAGE_OUTPUTS = join_people(
    select(
        *(column for column in Message.__table__.c if column.name in MessageOutput.model_fields),
        select_object("sender", SENDER, PersonOutput),
    ).select_from(Message),
    SENDER,
)
IS_IN_THREAD = Message.ride_id == bindparam("thread_id")
THREAD_PAGE = MESSAGE_OUTPUTS.where(IS_IN_THREAD).limit(PAGE_LIMIT)
NEWEST_FIRST = THREAD_PAGE.order_by(Message.sequence.desc())
OLDEST_FIRST = THREAD_PAGE.where(Message.sequence > bindparam("after")).order_by(Message.sequence)
LAST_SEQUENCE = select(func.coalesce(func.max(Message.sequence), 0)).where(IS_IN_THREAD)


def list_messages(actor: Membership, ride_id: UUID, query: MessageListQuery) -> MessagePageOutput:
    ride = get_actor_ride(actor, ride_id)
    statement = NEWEST_FIRST if query.after is None else OLDEST_FIRST
    if query.before is not None:
        statement = statement.where(Message.sequence < query.before)
    rows, has_more = read_page(statement, query.limit, thread_id=ride.id, after=query.after)
    messages = build_outputs(MessageOutput, sorted(rows, key=lambda row: row.sequence))
    return MessagePageOutput(items=messages, has_more=has_more)
