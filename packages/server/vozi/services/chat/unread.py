"""Read markers, and the messages that follow them."""

from uuid import UUID

from sqlalchemy import and_, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by, insert

from vozi.clock import get_now
from vozi.database import db
from vozi.models.memberships import Membership
from vozi.models.messages import Message, ReadMarker
from vozi.models.rides import OPEN_STATUSES, Ride, has_status
from vozi.schemas.messages import UnreadMessagesOutput
from vozi.services.chat.reading import get_last_sequence
from vozi.services.chat.sending import CHAT_GRACE_PERIOD
from vozi.services.rides.lists import build_visibility_condition
from vozi.services.rides.lookup import get_actor_ride


def list_unread_messages(actor: Membership) -> UnreadMessagesOutput:
    """List what others wrote after the actor's marker, in each chat that is still writable."""
    statement = (
        select(Ride.id, func.array_agg(aggregate_order_by(Message.sequence, Message.sequence)))
        .join(Message, Message.ride_id == Ride.id)
        .outerjoin(
            ReadMarker, and_(ReadMarker.ride_id == Ride.id, ReadMarker.membership_id == actor.id)
        )
        .where(
            build_visibility_condition(actor),
            or_(has_status(*OPEN_STATUSES), Ride.status_changed_at > get_now() - CHAT_GRACE_PERIOD),
            Message.sender_membership_id != actor.id,
            Message.sequence > func.coalesce(ReadMarker.sequence, 0),
        )
        .group_by(Ride.id)
    )
    return UnreadMessagesOutput(sequences_by_ride_id=dict(db.session.execute(statement).all()))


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
