"""Read markers, and the messages that follow them."""

from uuid import UUID

from sqlalchemy import Uuid, and_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert

from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.messages import Message, ReadMarker
from vozi.models.rides import OPEN_STATUSES, Ride, has_status
from vozi.schemas.messages import UnreadMessagesOutput
from vozi.services.chat.reading import get_last_sequence
from vozi.services.chat.sending import CHAT_GRACE_PERIOD
from vozi.services.queries import NOW
from vozi.services.rides.lists import VISIBILITY_CONDITIONS
from vozi.services.rides.lookup import get_actor_ride

ACTOR_ID = bindparam("actor_id", type_=Uuid)
UNREAD_SEQUENCES = (
    select(Ride.id, func.array_agg(aggregate_order_by(Message.sequence, Message.sequence)))
    .join(Message, Message.ride_id == Ride.id)
    .outerjoin(
        ReadMarker, and_(ReadMarker.ride_id == Ride.id, ReadMarker.membership_id == ACTOR_ID)
    )
    .where(
        or_(has_status(*OPEN_STATUSES), Ride.status_changed_at > NOW - CHAT_GRACE_PERIOD),
        Message.sender_membership_id != ACTOR_ID,
        Message.sequence > func.coalesce(ReadMarker.sequence, 0),
    )
    .group_by(Ride.id)
)
UNREAD_SEQUENCES_BY_ROLE = {
    role: UNREAD_SEQUENCES.where(is_visible) for role, is_visible in VISIBILITY_CONDITIONS.items()
}


def list_unread_messages(actor: Membership) -> UnreadMessagesOutput:
    """List what others wrote after the actor's marker, in each chat that is still writable."""
    parameters = {"actor_id": actor.id, "event_id": actor.event_id}
    rows = db.session.execute(UNREAD_SEQUENCES_BY_ROLE[actor.role], parameters).all()
    return UnreadMessagesOutput(sequences_by_ride_id=dict(rows))


def move_read_marker(actor: Membership, ride_id: UUID, sequence: int) -> None:
    """The marker never moves back, nor past the last message."""
    ride = get_actor_ride(actor, ride_id)
    read_sequence = min(sequence, get_last_sequence(ride.id))
    db.session.execute(
        insert(ReadMarker)
        .values(membership_id=actor.id, ride_id=ride.id, sequence=read_sequence)
        .on_conflict_do_update(
            index_elements=[ReadMarker.membership_id, ReadMarker.ride_id],
            set_={"sequence": func.greatest(ReadMarker.sequence, read_sequence)},
        )
    )
