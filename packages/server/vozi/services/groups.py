"""Groups and their members."""

from uuid import UUID

from sqlalchemy import func, select

from vozi.database import db
from vozi.models.memberships import Group, GroupMember
from vozi.schemas.groups import GroupOutput

GROUP_OUTPUTS = (
    select(Group.id, Group.name, func.count(GroupMember.membership_id).label("member_count"))
    .outerjoin(GroupMember)
    .group_by(Group.id)
    .order_by(Group.name)
)


def list_groups(event_id: UUID) -> list[GroupOutput]:
    rows = db.session.execute(GROUP_OUTPUTS.where(Group.event_id == event_id))
    return [GroupOutput.model_validate(row) for row in rows]
