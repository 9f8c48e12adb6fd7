"""Deletion of accounts on request, and of expired sessions."""

from datetime import timedelta
from uuid import UUID

from vozi.jobs import define_task
from vozi.services import account_deletion, sessions


@define_task(interval=timedelta(minutes=10))
def enqueue_due_deletions() -> None:
    account_deletion.enqueue_due_deletions()


@define_task()
def delete_account(user_id: str) -> None:
    account_deletion.delete_account(UUID(user_id))


@define_task(interval=timedelta(hours=1))
def delete_expired_sessions() -> None:
    sessions.delete_expired_sessions()
