"""A demo handball tournament in Zagreb, dated around today."""

from sqlalchemy import select, update

from dev.demo.messages import create_messages
from dev.demo.people import create_people
from dev.demo.rides import create_rides
from dev.demo.tournament import create_tournament
from dev.demo.upcoming_event import create_upcoming_event
from dev.identity_provider import ISSUER_PATH
from vozi.database import db
from vozi.models.events import Event
from vozi.models.users import User
from vozi.settings import get_settings


def seed_demo_data() -> None:
    """Fill an empty database; one that has an event keeps its data."""
    if db.session.scalar(select(Event.id)) is None:
        tournament = create_tournament()
        create_rides(tournament, create_people(tournament))
        create_messages(tournament)
        create_upcoming_event(tournament)
    # The development issuer contains the API port, which may have changed since the last run.
    issuer = get_settings().oidc_issuers[0]
    db.session.execute(
        update(User).where(User.auth_issuer.endswith(ISSUER_PATH)).values(auth_issuer=issuer)
    )
    db.session.commit()
