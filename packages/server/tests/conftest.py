"""Fixtures: one application on a migrated database, emptied before each test."""

import pytest
from sqlalchemy import text

from dev.app import build_dev_gateways, build_dev_settings
from dev.databases import create_database, drop_database, get_database_url
from dev.factories import create_event, create_member, create_on_duty_driver
from dev.identity_provider import serve_identity_provider
from tests.support.clients import IsolatedClient
from tests.support.rate_limits import reset_rate_limits
from tests.support.times import NOW
from vozi.app import create_app
from vozi.database import db
from vozi.models.base import Base
from vozi.models.memberships import Role
from vozi.services.publishing.batches import flush_socket_events


@pytest.fixture(scope="session")
def identity_provider():
    with serve_identity_provider() as provider:
        yield provider


@pytest.fixture(scope="session")
def settings(identity_provider, worker_id):
    return build_dev_settings(
        get_database_url(f"_test_{worker_id}"), "https://vozi.example.com", identity_provider.issuer
    )


@pytest.fixture(scope="session")
def app(settings, tmp_path_factory):
    drop_database(settings.database_url)
    create_database(settings.database_url)
    app = create_app(settings, build_dev_gateways(settings, tmp_path_factory.mktemp("data")))
    app.test_client_class = IsolatedClient
    return app


@pytest.fixture(autouse=True)
def gateways(app, settings, tmp_path):
    app.extensions["gateways"] = build_dev_gateways(settings, tmp_path)
    return app.extensions["gateways"]


@pytest.fixture(autouse=True)
def app_context(app, time_machine):
    """Give the test empty tables, its own database session, and a clock stopped at NOW."""
    time_machine.move_to(NOW, tick=False)
    with app.app_context():
        statements = [
            f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)
        ]
        db.session.execute(text(";".join(statements)))
        db.session.commit()
        reset_rate_limits()
        yield
        db.session.rollback()
        flush_socket_events()


@pytest.fixture
def client(app):
    """A client without a session; `sign_in` gives one with a session."""
    return app.test_client()


@pytest.fixture
def event():
    return create_event()


@pytest.fixture
def rider(event):
    return create_member(event, Role.RIDER, "Ana Kovač", phone="+385 91 555 0101")


@pytest.fixture
def driver(event):
    """A driver on duty in a vehicle with 8 seats."""
    return create_on_duty_driver(event, name="Marko Babić", phone="+385 91 555 0102")


@pytest.fixture
def coordinator(event):
    return create_member(event, Role.COORDINATOR, "Ivana Horvat")


@pytest.fixture
def organizer(event):
    return create_member(event, Role.ORGANIZER, "Tomislav Marić")
