"""An event's match schedule."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.orm import joinedload

from vozi.database import db
from vozi.models.memberships import GroupMember, Membership
from vozi.models.stops import Match, MatchGroup, Stop
from vozi.schemas.event_changes import EventResource
from vozi.schemas.matches import MatchInput
from vozi.services.access import get_event_record, lock_actor_event
from vozi.services.event_changes import publish_event_change
from vozi.services.participants.groups import get_groups
from vozi.services.queries import NOW

UPCOMING_MATCH_LIMIT = 20

MATCHES = (
    select(Match)
    .options(joinedload(Match.stop), joinedload(Match.groups))
    .order_by(Match.starts_at, Match.title)
)
RIDER_GROUP_IDS = select(GroupMember.group_id).filter_by(membership_id=bindparam("rider_id"))
HAS_GROUP = exists().where(MatchGroup.match_id == Match.id)
UPCOMING_MATCHES = MATCHES.where(
    Match.event_id == bindparam("event_id"),
    Match.starts_at >= NOW,
    HAS_GROUP.where(MatchGroup.group_id.in_(RIDER_GROUP_IDS)) | ~HAS_GROUP,
).limit(UPCOMING_MATCH_LIMIT)


def list_matches(event_id: UUID) -> Sequence[Match]:
    return db.session.scalars(MATCHES.where(Match.event_id == event_id)).unique().all()


def list_upcoming_matches(rider: Membership) -> Sequence[Match]:
    """List the next matches of the rider's groups. A match without groups is for everyone."""
    parameters = {"event_id": rider.event_id, "rider_id": rider.id}
    return db.session.scalars(UPCOMING_MATCHES, parameters).unique().all()


def create_match(organizer: Membership, details: MatchInput) -> Match:
    """A retry after a lost response returns the match that the first request created."""
    event = lock_actor_event(organizer)
    return find_identical_match(event.id, details) or save_match(Match(event_id=event.id), details)


def find_identical_match(event_id: UUID, details: MatchInput) -> Match | None:
    statement = MATCHES.filter_by(
        event_id=event_id, title=details.title, stop_id=details.stop_id, starts_at=details.starts_at
    )
    for match in db.session.scalars(statement).unique():
        if set(match.group_ids) == set(details.group_ids):
            return match
    return None


def update_match(organizer: Membership, match_id: UUID, details: MatchInput) -> Match:
    lock_actor_event(organizer)
    return save_match(get_event_record(Match, organizer.event_id, match_id), details)


def save_match(match: Match, details: MatchInput) -> Match:
    match.title = details.title
    match.starts_at = details.starts_at
    match.stop = get_event_record(Stop, match.event_id, details.stop_id)
    match.groups = get_groups(match.event_id, set(details.group_ids))
    db.session.add(match)
    db.session.flush()
    publish_event_change(match.event_id, EventResource.MATCHES)
    return match


def delete_match(organizer: Membership, match_id: UUID) -> None:
    lock_actor_event(organizer)
    db.session.delete(get_event_record(Match, organizer.event_id, match_id))
    publish_event_change(organizer.event_id, EventResource.MATCHES)
