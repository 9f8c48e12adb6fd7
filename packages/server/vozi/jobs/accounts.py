"""Deletion of accounts on request, and of expired sessions."""

from datetime import timedelta
from uuid import UUID

from vozi.jobs import define_task
from vozi.services import sessions
from vozi.services.accounts import deletion


@define_task(interval=timedelta(minutes=10))
def enqueue_due_deletions() -> None:
    deletion.enqueue_due_deletions()


@define_task()
def delete_account(user_id: str) -> None:
    deletion.delete_account(UUID(user_id))


@define_task(interval=timedelta(hours=1))
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions()
