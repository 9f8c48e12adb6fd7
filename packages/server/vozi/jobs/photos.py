"""Photo tasks. The periodic ones complete what a broker or storage outage interrupted."""

from datetime import timedelta
from uuid import UUID

from vozi.jobs import define_task
from vozi.services.photos import processing


@define_task()
def process_photo(photo_id: str) -> None:
    processing.process_photo(UUID(photo_id))


@define_task(interval=timedelta(minutes=1))
def enqueue_pending_photos() -> None:
    processing.enqueue_pending_photos()


@define_task(interval=timedelta(minutes=10))
def delete_orphaned_photos() -> None:
    processing.delete_orphaned_photos()
