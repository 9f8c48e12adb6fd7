"""A demo announcement, and a rider's question that awaits dispatch."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.demo.tournament import Tournament
from vozi.clock import get_now
from vozi.database import db
from vozi.models.announcements import Announcement
from vozi.models.memberships import Membership, Role
from vozi.models.messages import Message
from vozi.models.rides import Ride, RideStatus


def create_messages(tournament: Tournament) -> None:
    event_id = tournament.event.id
    coordinator_ids = select(Membership.id).filter_by(event_id=event_id, role=Role.COORDINATOR)
    pending_rides = select(Ride).filter_by(event_id=event_id, status=RideStatus.REQUESTED)
    oldest_ride = db.session.scalars(pending_rides.order_by(Ride.requested_for).limit(1)).one()
    announcement = Announcement(
        event_id=event_id,
        author_membership_id=db.session.scalar(coordinator_ids),
        client_id=uuid4(),
        body="Arena pickups move to Gate C after 18:00.",
        expires_at=get_now() + timedelta(days=3),
    )
    question = Message(
        ride_id=oldest_ride.id,
        sequence=1,
        sender_membership_id=oldest_ride.rider_membership_id,
        sender_role=Role.RIDER,
        client_id=uuid4(),
        body="We are waiting in the lobby. How much longer will it be?",
    )
    db.session.add_all([announcement, question])
