"""The Socket.IO endpoint at /ws."""

import pkgutil
from collections.abc import Iterable
from importlib import import_module
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import engineio.json
import orjson
from flask import Flask

from vozi.extensions import socketio
from vozi.realtime.relay import RedisRelay
from vozi.settings import Settings

MAX_FRAME_BYTES = 64 * 1024


class FrameCodec:
    """orjson embeds an encoded payload as it is, so that no worker decodes or encodes it again."""

    loads = staticmethod(engineio.json.loads)

    @staticmethod
    def dumps(value: object, **_options: object) -> str:
        return orjson.dumps(value).decode()


def register_socket(app: Flask, settings: Settings) -> None:
    """Serve the handlers of each module in this package."""
    for module_info in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        import_module(module_info.name)
    app.extensions["relay"] = RedisRelay(settings.redis_url) if settings.redis_url else None
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        path="/ws",
        async_mode=settings.socket_async_mode,
        client_manager=app.extensions["relay"],
        json=FrameCodec,
        # Without polling, workers need no sticky sessions.
        transports=["websocket"],
        # One client's events are handled in order.
        async_handlers=False,
        # The handshake needs a token and reads no cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_FRAME_BYTES,
    )
    app.wsgi_app = disable_compression(app.wsgi_app)  # type: ignore[assignment, method-assign]


def disable_compression(application: WSGIApplication) -> WSGIApplication:
    """WebSocket compression raises a socket's memory from 73 to 167 KiB, and has no setting."""

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request
