"""Flask extensions that several layers share; `create_app` initializes them."""

from flask import g, request
from flask_limiter import Limiter
from flask_socketio import SocketIO

MAX_PINGS_PER_MINUTE = 60


def get_user_rate_limit_key() -> str:
    """Limits count per user, because a whole hotel shares one IP address."""
    return str(g.principal.user_id)


def get_request_identifier() -> str:
    """The limiter skips a request without an identifier, and a socket event has no endpoint."""
    socket_event = getattr(request, "event", None)
    return f"socket:{socket_event['message']}" if socket_event else request.endpoint or ""


limiter = Limiter(
    get_user_rate_limit_key,
    request_identifier=get_request_identifier,
    # While Redis is unavailable, each process counts in its own memory.
    storage_options={"socket_timeout": 1, "socket_connect_timeout": 1},
    in_memory_fallback_enabled=True,
    # Only the first failed check switches to memory; concurrent ones would raise their error.
    swallow_errors=True,
)
# HTTP and the socket count against the same limits.
limit_ping_rate = limiter.shared_limit(f"{MAX_PINGS_PER_MINUTE} per minute", scope="pings")
# The window is short, because a limited message delays the status taps queued behind it.
limit_message_rate = limiter.shared_limit("20 per 20 seconds", scope="messages")
socketio = SocketIO()
