import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect, text

from dev.databases import build_alembic_config, create_database, drop_database, get_database_url
from vozi.database import build_engine_url, db
from vozi.models.base import Base

PINGS_OF_REVISION_0001 = """
    INSERT INTO events (id, name, start_date, end_date, timezone, max_passengers_per_request)
    VALUES (gen_random_uuid(), 'Cup', current_date, current_date, 'UTC', 8);
    INSERT INTO memberships (id, event_id, role, active, locale)
    SELECT id, id, 'driver', true, 'en' FROM events;
    INSERT INTO location_pings (membership_id, at, lat, lng, accuracy_m)
    SELECT id, now() - age * interval '10 s', 45 + age, 15 + age, 8
    FROM memberships, generate_series(0, 2) AS age;
    INSERT INTO latest_pings SELECT id, now() FROM memberships
"""


@pytest.fixture
def database_url(worker_id):
    return get_database_url(f"_test_migrations_{worker_id}")


@pytest.fixture
def connection(database_url):
    """A connection to a separate database at the latest revision."""
    drop_database(database_url)
    create_database(database_url)
    engine = create_engine(build_engine_url(database_url), poolclass=NullPool)
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection
    drop_database(database_url)


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table_and_enum_type(database_url, connection):
    command.downgrade(build_alembic_config(database_url), "base")

    inspector = inspect(connection)
    assert (inspector.get_table_names(), inspector.get_enums()) == (["alembic_version"], [])


def test_upgrade_from_0001_keeps_the_latest_position(database_url, connection):
    command.downgrade(build_alembic_config(database_url), "0001")
    connection.execute(text(PINGS_OF_REVISION_0001))

    command.upgrade(build_alembic_config(database_url), "head")

    assert connection.execute(text("SELECT lat, lng FROM latest_pings")).all() == [(45, 15)]
