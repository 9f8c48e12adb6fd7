from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import build_alembic_config, create_database, drop_database, get_database_url
from dev.openapi import OPENAPI_PATH, build_openapi_text
from vozi.database import build_engine_url, db
from vozi.models.base import Base


def test_openapi_file_is_current(app):
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == build_openapi_text(app)

    assert is_current, "openapi.json is stale: run `npm run api:generate`."


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_downgrade_removes_every_table_and_enum_type():
    database_url = get_database_url("_test_downgrade")
    drop_database(database_url)
    create_database(database_url)

    command.downgrade(build_alembic_config(database_url), "base")

    inspector = inspect(create_engine(build_engine_url(database_url), poolclass=NullPool))
    assert (inspector.get_table_names(), inspector.get_enums()) == (["alembic_version"], [])
    drop_database(database_url)
