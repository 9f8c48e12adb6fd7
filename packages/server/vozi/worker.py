"""The production entry of `celery --app vozi.worker`, for both the worker and beat."""

from celery import Celery, signals

from vozi.production import create_production_app
from vozi.realtime.delivery import run_operation
from vozi.services.publishing.batches import flush_socket_events

flask_app = create_production_app()
app: Celery = flask_app.extensions["celery"]


@signals.setup_logging.connect
def keep_log_config(**_arguments: object) -> None:
    """Celery replaces the log handlers unless this signal has a receiver."""


@signals.task_postrun.connect
def send_socket_events(**_arguments: object) -> None:
    run_operation(flask_app, flush_socket_events)
