"""Import tasks. The periodic ones complete what a broker or storage outage interrupted."""

from datetime import timedelta
from uuid import UUID

from vozi.jobs import define_task
from vozi.services.imports import lifecycle


@define_task()
def process_import(import_id: str) -> None:
    # Imported here, so that web workers do not load openpyxl, icalendar and chardet.
    from vozi.services.imports import processing

    processing.process_import(UUID(import_id))


@define_task(interval=lifecycle.RETRY_DELAY)
def retry_stalled_imports() -> None:
    lifecycle.retry_stalled_imports()


@define_task(interval=timedelta(minutes=10))
def discard_expired_imports() -> None:
    lifecycle.discard_expired_imports()


@define_task(interval=timedelta(minutes=10))
def delete_import_files() -> None:
    lifecycle.delete_import_files()
