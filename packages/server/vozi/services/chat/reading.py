"""Reads the messages of a ride."""

from uuid import UUID

from sqlalchemy import func, select

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.messages import Message
from vozi.schemas.messages import MessageListQuery, MessageOutput, MessagePageOutput
from vozi.schemas.people import PersonOutput
from vozi.services.columns import PersonColumns, join_people, select_object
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


def list_messages(actor: Membership, ride_id: UUID, query: MessageListQuery) -> MessagePageOutput:
    ride = get_actor_ride(actor, ride_id)
    statement = MESSAGE_OUTPUTS.where(Message.ride_id == ride.id)
    if query.before is not None:
        statement = statement.where(Message.sequence < query.before)
    if query.after is None:
        statement = statement.order_by(Message.sequence.desc())
    else:
        statement = statement.where(Message.sequence > query.after).order_by(Message.sequence)

    rows, has_more = read_page(statement.limit(PAGE_LIMIT), query.limit)
    return MessagePageOutput(items=sorted(rows, key=lambda row: row.sequence), has_more=has_more)


def get_last_sequence(ride_id: UUID) -> int:
    """Return 0 for a ride without messages."""
    statement = select(func.max(Message.sequence)).where(Message.ride_id == ride_id)
    return db.session.scalar(statement) or 0
