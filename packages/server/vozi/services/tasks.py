"""Hands work to Celery."""

from functools import partial
from uuid import UUID

from flask import current_app

from vozi.database import run_after_commit


def enqueue_task(task_name: str, *record_ids: UUID) -> None:
    """Start the task once the transaction has committed. It receives the ids as strings."""
    signature = current_app.extensions["celery"].signature(task_name)
    run_after_commit(partial(signature.delay, *map(str, record_ids)))
