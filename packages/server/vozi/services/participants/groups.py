"""Groups and their members."""

from uuid import UUID

from sqlalchemy import func, select

from vozi.database import db
from vozi.errors.participants import GroupInUseError, GroupNameTakenError
from vozi.errors.requests import NotFoundError
from vozi.models.memberships import Group, GroupMember, Membership
from vozi.models.search import build_search_text
from vozi.models.stops import Match
from vozi.schemas.event_changes import EventResource
from vozi.schemas.groups import GroupOutput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.announcements import publish_group_withdrawals
from vozi.services.event_changes import publish_event_change, publish_member_resource_change
from vozi.services.participants.reading import get_participant
from vozi.services.queries import is_text_taken

GROUP_OUTPUTS = (
    select(Group.id, Group.name, func.count(GroupMember.membership_id).label("member_count"))
    .outerjoin(GroupMember)
    .group_by(Group.id)
    .order_by(build_search_text(Group.name.expression))
)


def list_groups(event_id: UUID) -> list[GroupOutput]:
    rows = db.session.execute(GROUP_OUTPUTS.where(Group.event_id == event_id))
    return [GroupOutput.model_validate(row) for row in rows]


def get_groups(event_id: UUID, group_ids: set[UUID]) -> list[Group]:
    statement = select(Group).where(Group.event_id == event_id, Group.id.in_(group_ids))
    groups = list(db.session.scalars(statement.order_by(Group.name)))
    if len(groups) < len(group_ids):
        raise NotFoundError(resource="Group")
    return groups


def create_group(organizer: Membership, name: str) -> GroupOutput:
    event = lock_actor_event(organizer)
    return save_group(Group(event_id=event.id), name)


def rename_group(organizer: Membership, group_id: UUID, name: str) -> GroupOutput:
    event = lock_actor_event(organizer)
    return save_group(get_event_record(Group, event.id, group_id), name)


def save_group(group: Group, name: str) -> GroupOutput:
    if is_text_taken(name, Group.name, Group.event_id == group.event_id, Group.id != group.id):
        raise GroupNameTakenError
    group.name = name
    db.session.add(group)
    db.session.flush()
    publish_event_change(group.event_id, EventResource.GROUPS)
    row = db.session.execute(GROUP_OUTPUTS.where(Group.id == group.id)).one()
    return GroupOutput.model_validate(row)


def delete_group(organizer: Membership, group_id: UUID) -> None:
    event = lock_actor_event(organizer)
    group = get_event_record(Group, event.id, group_id)
    check_not_only_match_group(group)
    publish_group_withdrawals(group)
    db.session.delete(group)
    publish_event_change(event.id, EventResource.GROUPS)
    publish_event_change(event.id, EventResource.MATCHES)


def check_not_only_match_group(group: Group) -> None:
    """A match that lost its only group would be shown to everyone."""
    titles = db.session.scalars(
        select(Match.title)
        .where(Match.groups.any(Group.id == group.id), ~Match.groups.any(Group.id != group.id))
        .order_by(Match.starts_at)
    ).all()
    if titles:
        raise GroupInUseError(match_count=len(titles), match_title=titles[0])


def add_group_member(organizer: Membership, group_id: UUID, membership_id: UUID) -> None:
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    set_member_groups(membership, get_group_ids(membership) | {group_id})


def remove_group_member(organizer: Membership, group_id: UUID, membership_id: UUID) -> None:
    event = lock_actor_event(organizer)
    membership = get_participant(event.id, membership_id)
    set_member_groups(membership, get_group_ids(membership) - {group_id})


def get_group_ids(membership: Membership) -> set[UUID]:
    return {group.id for group in membership.groups}


def set_member_groups(membership: Membership, group_ids: set[UUID]) -> None:
    """Replace the member's groups. The caller holds the event lock."""
    if group_ids == get_group_ids(membership):
        return
    membership.groups = get_groups(membership.event_id, group_ids)
    publish_event_change(membership.event_id, EventResource.GROUPS)
    publish_member_resource_change(membership, EventResource.MATCHES)
