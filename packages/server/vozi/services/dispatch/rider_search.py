"""Finds the rider for whom a dispatcher books a ride."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, exists, func, select

from vozi.models.memberships import Membership, Role, has_role
from vozi.models.rides import OPEN_STATUSES, Ride, has_status
from vozi.models.users import User
from vozi.schemas.bookings import RiderOutput
from vozi.services.columns import PersonColumns, join_people, read_outputs, select_group_names
from vozi.services.participants.reading import build_sort_key
from vozi.services.queries import PAGE_LIMIT, AnySelect, list_search_words

MAX_RESULT_COUNT = 30

IS_ACTIVE_RIDER = Membership.active & has_role(Role.RIDER)
USER_SEARCH_TEXT = select(User.search_text).where(User.id == Membership.user_id).scalar_subquery()
SORT_KEY = build_sort_key(USER_SEARCH_TEXT).label("sort_key")


def search_riders(event_id: UUID, search: str) -> list[RiderOutput]:
    words = {f"word_{index}": word for index, word in enumerate(list_search_words(search))}
    return read_outputs(
        RiderOutput, select_riders(*words), event_id=event_id, page_limit=MAX_RESULT_COUNT, **words
    )


@cache
def select_riders(*word_parameter_names: str) -> AnySelect:
    """Search every rider, but join the details of the results only."""
    results = (
        select(Membership.id, SORT_KEY)
        .where(Membership.event_id == bindparam("event_id"), IS_ACTIVE_RIDER)
        .where(*map(contains_word, word_parameter_names))
        .order_by(SORT_KEY, Membership.id)
        .limit(PAGE_LIMIT)
        .subquery()
    )
    rider = PersonColumns(results.c.id)
    has_open_ride = exists().where(
        Ride.rider_membership_id == results.c.id, has_status(*OPEN_STATUSES)
    )
    statement = select(
        rider.membership_id,
        rider.name,
        rider.phone,
        rider.photo_id,
        select_group_names(results.c.id).label("group_names"),
        has_open_ride.label("has_open_ride"),
    )
    return join_people(statement.select_from(results), rider).order_by(
        results.c.sort_key, results.c.id
    )


def contains_word(parameter_name: str) -> ColumnElement[bool]:
    word = bindparam(parameter_name, type_=Text)
    matching_user_ids = select(User.id).where(func.strpos(User.search_text, word) > 0)
    return (func.strpos(Membership.search_text, word) > 0) | Membership.user_id.in_(
        matching_user_ids
    )
