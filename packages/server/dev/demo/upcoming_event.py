"""A second demo event that is not set up yet, in which some test accounts have another role."""

from datetime import timedelta

from sqlalchemy import select

from dev import accounts, factories
from dev.demo.tournament import Tournament
from vozi.database import db
from vozi.models.memberships import Role
from vozi.models.users import User

ROLES_BY_ACCOUNT = {
    accounts.ORGANIZER: Role.ORGANIZER,
    accounts.COORDINATOR: Role.RIDER,
    accounts.ON_DUTY_DRIVER: Role.COORDINATOR,
    accounts.RIDER: Role.RIDER,
}


def create_upcoming_event(tournament: Tournament) -> None:
    start_date = tournament.event.start_date + timedelta(weeks=6)
    event = factories.create_event(
        name="Adriatic Open", start_date=start_date, end_date=start_date + timedelta(days=3)
    )
    for account, role in ROLES_BY_ACCOUNT.items():
        user = db.session.scalars(select(User).filter_by(auth_subject=account.subject)).one()
        factories.create_member(event, role, account.name, user=user, email=user.email)
