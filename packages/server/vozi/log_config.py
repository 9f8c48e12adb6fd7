"""Production logs: one JSON object a line, on standard error.

gunicorn's master process imports this module, so it must not import the application.
"""

import logging
from contextvars import ContextVar
from typing import Any

# gunicorn continues these messages with the request line, which can hold a token or a code.
REQUEST_ERROR_PREFIXES = ("Error handling request", "Invalid request")

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def add_request_id(record: logging.LogRecord) -> bool:
    if request_id := current_request_id.get():
        record.request_id = request_id
    return True


def remove_request_line(record: logging.LogRecord) -> bool:
    for prefix in REQUEST_ERROR_PREFIXES:
        if str(record.msg).startswith(prefix):
            record.msg, record.args = prefix, ()
    return True


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": ["levelname", "name", "process", "message"],
            "rename_fields": {"levelname": "level", "name": "logger"},
            "timestamp": "time",
        }
    },
    "handlers": {
        "stderr": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "filters": [add_request_id],
        }
    },
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "gunicorn.error": {"propagate": True, "filters": [remove_request_line]},
        # Below WARNING, these log socket payloads.
        "engineio.server": {"level": "WARNING"},
        "socketio.server": {"level": "WARNING"},
    },
}
