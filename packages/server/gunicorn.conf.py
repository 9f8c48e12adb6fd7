"""gunicorn reads this file from its working directory. Command-line options override it.

The application is imported in the workers only, after gevent has patched the standard library.
"""

import gc
import logging.config
import resource

from gunicorn.arbiter import Arbiter
from gunicorn.config import Config
from gunicorn.glogging import Logger
from gunicorn.http.message import Request
from gunicorn.workers.base import Worker

from vozi.log_config import LOG_CONFIG

REQUESTS_PER_CLOSED_CONNECTION = 30


class JsonLogger(Logger):  # type: ignore[misc]  # gunicorn has no type stubs.
    """With `logconfig_dict`, gunicorn would format an unused access log entry for each request."""

    def setup(self, _config: Config) -> None:
        logging.config.dictConfig(LOG_CONFIG)


wsgi_app = "vozi.wsgi:app"
worker_class = "gevent"
workers = 2
# Each open socket is a connection. At the default of 1,000, HTTP requests hang without a log entry.
worker_connections = 10_000
keepalive = 5
graceful_timeout = 10
control_socket_disable = True
logger_class = JsonLogger


def on_starting(_arbiter: Arbiter) -> None:
    """Raise the open-file limit, whose usual default of 1,024 is below `worker_connections`."""
    _, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    resource.setrlimit(resource.RLIMIT_NOFILE, (hard_limit, hard_limit))


def post_fork(_arbiter: Arbiter, _worker: Worker) -> None:
    """Imports create little garbage, and start faster without collections."""
    gc.disable()


def pre_request(worker: Worker, request: Request) -> None:
    """Close some of the proxy's connections, since an idle worker accepts their replacements.

    Otherwise one worker can keep most of the connections, and so most of the load.
    """
    if worker.nr % REQUESTS_PER_CLOSED_CONNECTION == 0:
        request.force_close()


def post_worker_init(worker: Worker) -> None:
    from vozi.realtime.delivery import start_worker_delivery

    start_worker_delivery(
        worker.wsgi,
        is_stopping=lambda: not worker.alive,
        is_replacement=worker.age > worker.cfg.workers,
    )
    # With thousands of sockets, a full garbage collection pauses the worker for up to 340 ms.
    gc.freeze()
    gc.set_threshold(700, 10, 100)
    gc.enable()
    worker.log.info("The worker is ready.")
