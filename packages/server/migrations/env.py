"""Runs the migrations against `DATABASE_URL`, or the `database_url` that a caller passes."""

import os
import pkgutil
from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from vozi import models
from vozi.database import build_engine_url
from vozi.models.base import Base

# Autogeneration compares the database with the tables of every imported model.
for module in pkgutil.iter_modules(models.__path__, prefix="vozi.models."):
    import_module(module.name)

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]

with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
