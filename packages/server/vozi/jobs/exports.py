"""Export tasks. The periodic ones complete what a broker or storage outage interrupted."""

from datetime import timedelta
from uuid import UUID

from vozi.jobs import define_task
from vozi.services.exports import lifecycle


@define_task()
def build_export(export_id: str) -> None:
    # Imported here, so that web workers do not load openpyxl.
    from vozi.services.exports import building

    building.build_export(UUID(export_id))


@define_task(interval=timedelta(seconds=30))
def enqueue_waiting_exports() -> None:
    lifecycle.enqueue_waiting_exports()


@define_task(interval=timedelta(minutes=5))
def delete_export_files() -> None:
    lifecycle.delete_export_files()
