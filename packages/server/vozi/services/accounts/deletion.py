"""A user's request to delete their data, and its completion after the withdrawal period."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select

from vozi.clock import get_now
from vozi.database import db
from vozi.models.mail import OutgoingMail
from vozi.models.memberships import Membership
from vozi.models.users import DELETION_DELAY, User, UserSession
from vozi.schemas.accounts import AccountOutput
from vozi.schemas.event_changes import EventResource
from vozi.services.access import USER_MEMBERSHIPS, lock_event
from vozi.services.accounts.profiles import lock_user, publish_account, read_account
from vozi.services.event_changes import publish_event_change
from vozi.services.mail.outbox import queue_mails
from vozi.services.participants.erasure import erase_membership
from vozi.services.photos.uploads import discard_photos
from vozi.services.sessions import revoke_sessions
from vozi.services.tasks import enqueue_task

REQUEST_TEMPLATE = "deletion_requested"


def request_deletion(user_id: UUID) -> AccountOutput:
    user = lock_user(user_id)
    if user.deletion_requested_at is None:
        user.deletion_requested_at = get_now()
        queue_notice(user, REQUEST_TEMPLATE, user.id, due_at=str(user.deletion_due_at))
        publish_request_change(user_id)
    return read_account(user_id)


def withdraw_deletion(user_id: UUID) -> AccountOutput:
    lock_user(user_id).deletion_requested_at = None
    db.session.execute(delete(OutgoingMail).filter_by(user_id=user_id, template=REQUEST_TEMPLATE))
    publish_request_change(user_id)
    return read_account(user_id)


def publish_request_change(user_id: UUID) -> None:
    publish_account(user_id)
    for event_id in list_event_ids(user_id):
        publish_event_change(event_id, EventResource.PARTICIPANTS)


def enqueue_due_deletions() -> None:
    """Start one task a user, so that a failure for one user delays no other."""
    is_due = User.deletion_requested_at <= get_now() - DELETION_DELAY
    for user_id in db.session.scalars(select(User.id).where(is_due)):
        enqueue_task("delete_account", user_id)


def delete_account(user_id: UUID) -> None:
    """Erase the user from every event and delete their row, if their request is still due."""
    user = lock_due_user(user_id)
    if user is None:
        return
    for membership in db.session.scalars(USER_MEMBERSHIPS, {"user_id": user_id}).all():
        erase_membership(None, membership)
    discard_photos(user)
    revoke_sessions(UserSession.user_id == user_id)
    queue_notice(user, "deletion_completed", None)
    db.session.delete(user)


def lock_due_user(user_id: UUID) -> User | None:
    """Lock the user's events and then the user, the order in which redeeming a code does."""
    event_ids = list_event_ids(user_id)
    for event_id in event_ids:
        lock_event(event_id)
    user = db.session.get(User, user_id, with_for_update=True)
    if user is None or user.deletion_due_at is None or user.deletion_due_at > get_now():
        return None
    # An event that was joined during the wait is not locked; the next run includes it.
    return user if list_event_ids(user_id) == event_ids else None


def list_event_ids(user_id: UUID) -> Sequence[UUID]:
    statement = select(Membership.event_id).filter_by(user_id=user_id).order_by(Membership.event_id)
    return db.session.scalars(statement).all()


def queue_notice(user: User, template: str, owner_id: UUID | None, **context: str) -> None:
    """An unsent mail is deleted together with the user that `owner_id` names."""
    if user.email is not None:
        mail = OutgoingMail(
            user_id=owner_id,
            recipient=user.email,
            locale=user.locale,
            template=template,
            context=context,
        )
        queue_mails([mail])
