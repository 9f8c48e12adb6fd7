"""Celery tasks. A task takes ids, reloads its rows, and is safe to run twice."""

import pkgutil
from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import wraps
from importlib import import_module

from celery import Celery
from flask import Flask

from vozi.database import commit_transaction
from vozi.settings import Settings

TaskFunction = Callable[..., None]


@dataclass(frozen=True)
class TaskDefinition:
    function: TaskFunction
    interval: timedelta | None


task_definitions: dict[str, TaskDefinition] = {}


def define_task(interval: timedelta | None = None) -> Callable[[TaskFunction], TaskFunction]:
    """Make a function a task under its own name. With `interval`, Celery beat also runs it."""

    def register_function(function: TaskFunction) -> TaskFunction:
        task_definitions[function.__name__] = TaskDefinition(function, interval)
        return function

    return register_function


def register_jobs(app: Flask, settings: Settings) -> None:
    """Create the Celery app with the tasks of each module in this package."""
    for module_info in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        import_module(module_info.name)

    celery = Celery("vozi", broker=settings.redis_url or "memory://localhost")
    celery.conf.update(
        task_always_eager=settings.redis_url is None,
        # With the defaults, an unresponsive Redis blocks the enqueuing request for over a minute.
        task_ignore_result=True,
        task_publish_retry=False,
        broker_transport_options={
            "max_retries": 0,
            "socket_timeout": 1,
            "socket_connect_timeout": 1,
        },
        # The worker and beat outlast a Redis outage of any length.
        broker_connection_max_retries=None,
        # The second process sends mail while the first builds a large file.
        worker_concurrency=2,
        # In KiB. A process does not return the memory of a large image or spreadsheet.
        worker_max_memory_per_child=250_000,
        # The default scheduler needs a writable file.
        beat_scheduler="celery.beat:Scheduler",
    )
    for name, definition in task_definitions.items():
        task = celery.task(name=name, shared=False)(wrap_in_transaction(app, definition.function))
        if definition.interval is not None:
            seconds = definition.interval.total_seconds()
            # Expiry keeps the runs that a stopped worker missed from accumulating.
            celery.add_periodic_task(seconds, task.s(), name=name, expires=seconds)
    app.extensions["celery"] = celery


def wrap_in_transaction(app: Flask, function: TaskFunction) -> TaskFunction:
    @wraps(function)
    def run_task(*arguments: str) -> None:
        with app.app_context():
            function(*arguments)
            commit_transaction()

    return run_task
