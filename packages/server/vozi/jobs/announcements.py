"""Push delivery of an announcement, whose audience is too large for a request."""

from uuid import UUID

from vozi.jobs import define_task
from vozi.services import announcements


@define_task()
def push_announcement(announcement_id: str) -> None:
    announcements.push_announcement(UUID(announcement_id))
