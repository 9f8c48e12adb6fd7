"""The Socket.IO endpoint at /ws."""

import pkgutil
from importlib import import_module

from flask import Flask

from vozi.extensions import socketio
from vozi.settings import Settings

MAX_FRAME_BYTES = 64 * 1024


def register_socket(app: Flask, settings: Settings) -> None:
    """Serve the handlers of each module in this package."""
    for module_info in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        import_module(module_info.name)
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        path="/ws",
        async_mode=settings.socket_async_mode,
        message_queue=settings.redis_url,
        # Without polling, workers need no sticky sessions.
        transports=["websocket"],
        # One client's events are handled in order.
        async_handlers=False,
        # The handshake needs a token and reads no cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_FRAME_BYTES,
    )
