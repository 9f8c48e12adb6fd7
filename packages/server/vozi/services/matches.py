"""An event's match schedule."""

from collections.abc import Sequence

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload, selectinload

from vozi.clock import get_now
from vozi.database import db
from vozi.models.memberships import Group, GroupMember, Membership
from vozi.models.stops import Match

UPCOMING_MATCH_LIMIT = 20


def list_upcoming_matches(rider: Membership) -> Sequence[Match]:
    """List the next matches of the rider's groups. A match without groups is for everyone."""
    group_ids = select(GroupMember.group_id).where(GroupMember.membership_id == rider.id)
    statement = (
        select(Match)
        .options(joinedload(Match.stop), selectinload(Match.groups))
        .where(
            Match.event_id == rider.event_id,
            Match.starts_at >= get_now(),
            or_(Match.groups.any(Group.id.in_(group_ids)), ~Match.groups.any()),
        )
        .order_by(Match.starts_at, Match.title)
        .limit(UPCOMING_MATCH_LIMIT)
    )
    return db.session.scalars(statement).all()
