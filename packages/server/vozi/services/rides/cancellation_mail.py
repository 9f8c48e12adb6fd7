"""The notice to a rider whose ride a dispatcher cancelled."""

from zoneinfo import ZoneInfo

from vozi.database import db
from vozi.models.mail import OutgoingMail
from vozi.models.memberships import Membership
from vozi.models.rides import Ride
from vozi.services.mail.outbox import queue_mails


def mail_cancellation(ride: Ride) -> None:
    """Prefer the user's own address to the roster's, which a whole squad may share."""
    rider = db.session.get_one(Membership, ride.rider_membership_id)
    profile = rider.user or rider
    recipient = profile.email or rider.email
    if recipient is None:
        return
    mail = OutgoingMail(
        membership_id=rider.id,
        recipient=recipient,
        locale=profile.locale,
        template="ride_cancelled",
        context={
            "event_name": rider.event.name,
            "name": rider.name or "",
            "pickup_time": ride.requested_for.astimezone(
                ZoneInfo(rider.event.timezone)
            ).isoformat(),
            "from_stop": ride.from_stop.name,
            "to_stop": ride.to_stop.name,
        },
    )
    queue_mails([mail])
