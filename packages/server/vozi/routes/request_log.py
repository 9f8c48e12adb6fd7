"""Request ids and the access log."""

import logging
import re
import time
from uuid import uuid4

from flask import Response, g, request

from vozi.log_config import current_request_id

logger = logging.getLogger("vozi.requests")

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f-]{16,36}")
# Only their failures are logged: a large fleet sends 12 million pings a day.
FREQUENT_PATHS = {"/health", "/ready", "/pings", "/auth/socket-token"}


def assign_request_id() -> None:
    """Use the reverse proxy's id if it sent one, so that both logs can be joined."""
    proxy_id = request.headers.get(REQUEST_ID_HEADER, "")
    current_request_id.set(proxy_id if REQUEST_ID_PATTERN.fullmatch(proxy_id) else uuid4().hex)
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    """Log the route's pattern, never the URL: paths hold codes, and query strings hold names."""
    response.headers.set(REQUEST_ID_HEADER, current_request_id.get())
    if response.status_code < 400 and request.path in FREQUENT_PATHS:
        return response
    fields = {
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_start_time) * 1000, 1),
    }
    logger.info("Request completed.", extra=fields)
    return response
