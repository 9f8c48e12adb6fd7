"""Sending, withdrawing and listing announcements."""

from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select

from vozi.clock import get_now
from vozi.database import db
from vozi.models.announcements import Announcement
from vozi.models.memberships import DISPATCH_ROLES, Group, GroupMember, Membership, has_role
from vozi.schemas.announcements import (
    AnnouncementCreated,
    AnnouncementInput,
    AnnouncementListOutput,
    AnnouncementOutput,
    AnnouncementWithdrawn,
)
from vozi.schemas.notifications import NotificationCreated, NotificationKind, UserNotificationOutput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.notifications.delivery import push_notification
from vozi.services.publishing.batches import Batch
from vozi.services.publishing.emitter import Delivery, publish_event
from vozi.services.publishing.recipients import (
    Recipient,
    list_membership_rooms,
    list_recipients,
    list_user_rooms,
)
from vozi.services.queries import NOW
from vozi.services.tasks import enqueue_task

IS_SAME_EVENT = Membership.event_id == Announcement.event_id
IS_GROUP_MEMBER = exists().where(
    GroupMember.group_id == Announcement.group_id, GroupMember.membership_id == Membership.id
)
IS_IN_AUDIENCE = and_(
    or_(Announcement.role.is_(None), Announcement.role == Membership.role),
    or_(Announcement.group_id.is_(None), IS_GROUP_MEMBER),
)
# Dispatchers read every announcement, so that any of them can withdraw it.
IS_READER = or_(IS_IN_AUDIENCE, has_role(*DISPATCH_ROLES))
IS_NOTIFIED = and_(IS_IN_AUDIENCE, Membership.id != Announcement.author_membership_id)

ANNOUNCEMENT_OUTPUTS = (
    select(*Announcement.__table__.columns, Group.name.label("group_name"))
    .select_from(Announcement)
    .outerjoin(Group, Group.id == Announcement.group_id)
)
CURRENT_ANNOUNCEMENTS_BY_READER = (
    ANNOUNCEMENT_OUTPUTS.join(Membership, IS_SAME_EVENT)
    .where(Membership.id == bindparam("reader_id"), IS_READER, Announcement.expires_at > NOW)
    .order_by(Announcement.created_at.desc())
)


def list_announcements(actor: Membership) -> AnnouncementListOutput:
    rows = db.session.execute(CURRENT_ANNOUNCEMENTS_BY_READER, {"reader_id": actor.id})
    return AnnouncementListOutput(items=rows.all())


def send_announcement(dispatcher: Membership, details: AnnouncementInput) -> AnnouncementOutput:
    lock_actor_event(dispatcher)
    statement = ANNOUNCEMENT_OUTPUTS.where(
        Announcement.author_membership_id == dispatcher.id,
        Announcement.client_id == details.client_id,
    )
    if db.session.execute(statement).first() is None:
        create_announcement(dispatcher, details)
    return AnnouncementOutput.model_validate(db.session.execute(statement).one())


def create_announcement(dispatcher: Membership, details: AnnouncementInput) -> None:
    if details.group_id is not None:
        get_event_record(Group, dispatcher.event_id, details.group_id)
    announcement = Announcement(
        event_id=dispatcher.event_id,
        author_membership_id=dispatcher.id,
        client_id=details.client_id,
        body=details.body,
        role=details.role,
        group_id=details.group_id,
        expires_at=get_now() + timedelta(hours=details.duration_hours),
    )
    db.session.add(announcement)
    db.session.flush()
    announcement_changes.add(announcement.event_id, announcement.id)
    enqueue_task("push_announcement", announcement.id)


def withdraw_announcement(dispatcher: Membership, announcement_id: UUID) -> None:
    announcement = get_event_record(Announcement, dispatcher.event_id, announcement_id)
    announcement.expires_at = min(announcement.expires_at, get_now())
    announcement_changes.add(announcement.event_id, announcement.id)


def publish_group_withdrawals(group: Group) -> None:
    """List the readers now: by the time of a batch, the group and its announcements are deleted."""
    statement = select(Announcement.id).where(
        Announcement.group_id == group.id, Announcement.expires_at > get_now()
    )
    for announcement_id in db.session.scalars(statement).all():
        readers = list_announcement_recipients(announcement_id, IS_READER)
        withdrawal = AnnouncementWithdrawn(event_id=group.event_id, id=announcement_id)
        publish_event(withdrawal, list_membership_rooms(readers))


def push_announcement(announcement_id: UUID) -> None:
    row = db.session.execute(ANNOUNCEMENT_OUTPUTS.where(Announcement.id == announcement_id)).first()
    if row is not None and row.expires_at > get_now():
        notification = build_notification(AnnouncementOutput.model_validate(row))
        push_notification(notification, list_announcement_recipients(row.id, IS_NOTIFIED))


def build_announcement_deliveries(event_id: UUID, changed_ids: list[UUID]) -> Iterator[Delivery]:
    for row in db.session.execute(ANNOUNCEMENT_OUTPUTS.where(Announcement.id.in_(changed_ids))):
        announcement = AnnouncementOutput.model_validate(row)
        reader_rooms = list_membership_rooms(list_announcement_recipients(row.id, IS_READER))
        if announcement.expires_at <= get_now():
            yield AnnouncementWithdrawn(event_id=event_id, id=row.id), reader_rooms
        else:
            yield AnnouncementCreated(announcement=announcement), reader_rooms
            user_rooms = list_user_rooms(list_announcement_recipients(row.id, IS_NOTIFIED))
            yield NotificationCreated(notification=build_notification(announcement)), user_rooms


def list_announcement_recipients(
    announcement_id: UUID, condition: ColumnElement[bool]
) -> list[Recipient]:
    return list_recipients(Announcement.id == announcement_id, IS_SAME_EVENT, condition)


def build_notification(announcement: AnnouncementOutput) -> UserNotificationOutput:
    return UserNotificationOutput(
        kind=NotificationKind.ANNOUNCEMENT,
        event_id=announcement.event_id,
        subject_id=announcement.id,
        body=announcement.body,
    )


announcement_changes = Batch(build_announcement_deliveries, interval_seconds=1)
