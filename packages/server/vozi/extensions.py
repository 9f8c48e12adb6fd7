"""Flask extensions that several layers share; `create_app` initializes them."""

from flask import g
from flask_limiter import Limiter
from flask_socketio import SocketIO


def get_user_rate_limit_key() -> str:
    """Limits count per user, because a whole hotel shares one IP address."""
    return str(g.principal.user_id)


limiter = Limiter(get_user_rate_limit_key, in_memory_fallback_enabled=True)
socketio = SocketIO()
