"""The production entry of `celery --app vozi.worker`, for both the worker and beat."""

import gc
import os

from celery import Celery, signals

from vozi.production import create_production_app
from vozi.realtime.delivery import run_operation
from vozi.services.publishing.batches import flush_socket_events

TASK_NICENESS = 10

flask_app = create_production_app()
app: Celery = flask_app.extensions["celery"]


@signals.setup_logging.connect
def keep_log_config(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


@signals.worker_before_create_process.connect
def freeze_objects(**_arguments: object) -> None:
    """Otherwise the garbage collector of each child process copies the memory that they share."""
    gc.freeze()


@signals.worker_process_init.connect
def lower_priority(**_arguments: object) -> None:
    """A long task then takes only the processor time that the web workers leave."""
    os.nice(TASK_NICENESS)


@signals.task_postrun.connect
def send_socket_events(**_arguments: object) -> None:
    run_operation(flask_app, flush_socket_events)
