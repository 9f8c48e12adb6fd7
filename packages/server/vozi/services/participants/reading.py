"""Searching, listing and reading participants."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, exists, func, or_, select, tuple_

from vozi.database import db
from vozi.errors.requests import NotFoundError
from vozi.models.memberships import Group, GroupMember, Invitation, MailStatus, Membership
from vozi.models.users import User
from vozi.schemas.groups import GroupReferenceOutput
from vozi.schemas.participants import (
    InvitationOutput,
    ParticipantDetailOutput,
    ParticipantListQuery,
    ParticipantOutput,
    ParticipantPageOutput,
    ParticipantStatus,
)
from vozi.services.invite_codes import build_join_url, find_unredeemed_invitation
from vozi.services.queries import PAGE_LIMIT, build_search_conditions, read_page

# An erased membership has no user and no name, and is inactive. It stays only for its rides.
IS_PARTICIPANT = or_(
    Membership.active, Membership.user_id.is_not(None), Membership.name.is_not(None)
)
IS_ACTIVE_PENDING = Membership.active & Membership.user_id.is_(None)
HAS_INVITATION = exists().where(Invitation.membership_id == Membership.id)


def build_sort_key(user_search_text: SQLColumnExpression[str]) -> ColumnElement[str]:
    return func.coalesce(func.nullif(Membership.search_text, ""), user_search_text, "")


def has_mail_status(mail_status: MailStatus) -> ColumnElement[bool]:
    return IS_ACTIVE_PENDING & HAS_INVITATION.where(Invitation.mail_status == mail_status)


# A participant shows the first status that applies; a filter matches every one that applies.
STATUS_CONDITIONS: dict[ParticipantStatus, ColumnElement[bool]] = {
    ParticipantStatus.DELETION_REQUESTED: User.deletion_requested_at.is_not(None),
    ParticipantStatus.DEACTIVATED: ~Membership.active,
    ParticipantStatus.NOT_MAILED: has_mail_status(MailStatus.UNSENT),
    ParticipantStatus.INVITED: has_mail_status(MailStatus.SENT),
    ParticipantStatus.UNDELIVERABLE: has_mail_status(MailStatus.UNDELIVERABLE),
    ParticipantStatus.CODE_REVOKED: IS_ACTIVE_PENDING & ~HAS_INVITATION,
    ParticipantStatus.JOINED: Membership.active & Membership.user_id.is_not(None),
}
PARTICIPANT_ROWS = (
    select(
        Membership.id,
        func.coalesce(Membership.name, User.display_name).label("name"),
        func.coalesce(Membership.email, User.email).label("email"),
        Membership.role,
        case(*((condition, status.value) for status, condition in STATUS_CONDITIONS.items())).label(
            "status"
        ),
    )
    .outerjoin(Membership.user)
    .where(IS_PARTICIPANT)
)
SORT_KEY = build_sort_key(User.search_text)
SEARCH_TEXTS = (Membership.search_text, User.search_text)


def get_participant(event_id: UUID, membership_id: UUID) -> Membership:
    membership = db.session.scalar(
        select(Membership).filter_by(id=membership_id, event_id=event_id).where(IS_PARTICIPANT)
    )
    if membership is None:
        raise NotFoundError(resource="Membership")
    return membership


def read_participant(event_id: UUID, membership_id: UUID) -> ParticipantDetailOutput:
    membership = get_participant(event_id, membership_id)
    row = db.session.execute(PARTICIPANT_ROWS.where(Membership.id == membership_id)).one()
    return ParticipantDetailOutput(
        id=membership.id,
        name=row.name,
        email=membership.email,
        phone=membership.phone,
        locale=membership.locale,
        role=membership.role,
        status=row.status,
        active=membership.active,
        groups=membership.groups,
        user=membership.user,
        invitation=read_invitation(membership),
    )


def read_invitation(membership: Membership) -> InvitationOutput | None:
    invitation = find_unredeemed_invitation(membership)
    if invitation is None:
        return None
    return InvitationOutput(code=invitation.code, url=build_join_url(invitation.code))


def list_participants(event_id: UUID, query: ParticipantListQuery) -> ParticipantPageOutput:
    statement = PARTICIPANT_ROWS.where(Membership.event_id == event_id, *build_filters(query))
    total_count = db.session.scalars(statement.with_only_columns(func.count(Membership.id))).one()
    if query.cursor is not None:
        statement = statement.where(build_cursor_condition(event_id, query.cursor))
    statement = statement.order_by(SORT_KEY, Membership.id).limit(PAGE_LIMIT)
    rows, has_more = read_page(statement, query.limit)
    groups = list_groups_by_member([row.id for row in rows])
    return ParticipantPageOutput(
        items=[ParticipantOutput(**row._asdict(), groups=groups[row.id]) for row in rows],
        total_count=total_count,
        next_cursor=rows[-1].id if has_more else None,
    )


def build_filters(query: ParticipantListQuery) -> list[ColumnElement[bool]]:
    conditions = build_search_conditions(query.search, *SEARCH_TEXTS)
    if query.role is not None:
        conditions.append(Membership.role == query.role)
    if query.status is not None:
        conditions.append(STATUS_CONDITIONS[query.status])
    if query.group_id is not None:
        conditions.append(Membership.groups.any(Group.id == query.group_id))
    return conditions


def build_cursor_condition(event_id: UUID, last_id: UUID) -> ColumnElement[bool]:
    """Match the rows after membership `last_id`. A cursor holds no name, since proxies log URLs."""
    last_key = (
        select(SORT_KEY)
        .select_from(Membership)
        .outerjoin(Membership.user)
        .where(Membership.id == last_id, Membership.event_id == event_id)
        .correlate(None)
        .scalar_subquery()
    )
    return tuple_(SORT_KEY, Membership.id) > tuple_(last_key, last_id)


def list_groups_by_member(membership_ids: list[UUID]) -> dict[UUID, list[GroupReferenceOutput]]:
    groups = defaultdict(list)
    for row in db.session.execute(
        select(GroupMember.membership_id, Group.id, Group.name)
        .join(Group)
        .where(GroupMember.membership_id.in_(membership_ids))
        .order_by(Group.name)
    ):
        groups[row.membership_id].append(GroupReferenceOutput.model_validate(row))
    return groups
