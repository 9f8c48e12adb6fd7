"""The signed-in user's account."""

from uuid import UUID

from sqlalchemy.orm import contains_eager

from vozi.database import db
from vozi.errors.access import UnauthenticatedError
from vozi.models.events import Event
from vozi.models.memberships import Membership
from vozi.models.users import Locale, User
from vozi.schemas.accounts import AccountOutput, AccountUpdated, ProfileInput
from vozi.services.access import USER_MEMBERSHIPS
from vozi.services.participants.changes import publish_participant_change
from vozi.services.publishing.emitter import publish_event
from vozi.services.publishing.rooms import get_user_room

MEMBERSHIPS_WITH_EVENTS = (
    USER_MEMBERSHIPS.join(Membership.event)
    .options(contains_eager(Membership.event))
    .order_by(Event.start_date, Event.name)
)


def get_user(user_id: UUID) -> User:
    return db.session.get_one(User, user_id)


def lock_user(user_id: UUID) -> User:
    """Order a change of the user against other changes, and against the account's deletion."""
    user = db.session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise UnauthenticatedError
    return user


def read_account(user_id: UUID) -> AccountOutput:
    memberships = db.session.scalars(MEMBERSHIPS_WITH_EVENTS, {"user_id": user_id})
    return AccountOutput(user=get_user(user_id), memberships=memberships.all())


def publish_account(user_id: UUID | None) -> None:
    """Send the account to the user's devices. A pending membership's `user_id` is None."""
    if user_id is not None:
        publish_event(AccountUpdated(account=read_account(user_id)), [get_user_room(user_id)])


def publish_profile(user_id: UUID) -> None:
    """Send the user's name, phone number and photo to everyone whose app shows them."""
    publish_account(user_id)
    for membership in db.session.scalars(USER_MEMBERSHIPS, {"user_id": user_id}).all():
        publish_participant_change(membership)


def set_locale(user_id: UUID, locale: Locale) -> AccountOutput:
    lock_user(user_id).locale = locale
    return read_account(user_id)


def update_profile(user_id: UUID, profile: ProfileInput) -> AccountOutput:
    user = lock_user(user_id)
    user.display_name = profile.display_name
    user.phone = profile.phone
    publish_profile(user_id)
    return read_account(user_id)


def set_location_default(user_id: UUID, share_location_default: bool) -> AccountOutput:
    lock_user(user_id).share_location_default = share_location_default
    publish_account(user_id)
    return read_account(user_id)
