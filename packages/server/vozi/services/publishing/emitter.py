"""Sends socket events. Requests only enqueue them, so that a slow Redis delays no response."""

import time
from collections.abc import Callable
from functools import partial
from queue import Queue
from typing import Any

from vozi.database import run_after_commit
from vozi.extensions import socketio
from vozi.schemas.base import SocketEvent

ROOMS_PER_EMIT = 50
CHUNK_PAUSE_SECONDS = 0.02

socket_operations: Queue[Callable[[], object]] = Queue()


def get_server() -> Any:
    """Return the python-socketio server, which Flask-SocketIO's type stubs omit."""
    return socketio.server  # type: ignore[attr-defined]


def emit_event(event: SocketEvent, rooms: list[str]) -> None:
    """Emit now, pausing between chunks of `rooms` so that other work can run.

    An empty `rooms` has no chunk. That matters, because `emit(to=[])` reaches every socket.
    """
    payload = event.model_dump(mode="json")
    for start in range(0, len(rooms), ROOMS_PER_EMIT):
        if start > 0:
            time.sleep(CHUNK_PAUSE_SECONDS)
        get_server().emit(event.event_name, payload, to=rooms[start : start + ROOMS_PER_EMIT])


def publish_event(event: SocketEvent, rooms: list[str]) -> None:
    """Send `event` to a few rooms once the transaction has committed."""
    enqueue_after_commit(partial(emit_event, event, rooms))


def disconnect_socket(socket_id: str) -> None:
    """Disconnect a socket, on any worker, once the transaction has committed."""
    enqueue_after_commit(partial(get_server().disconnect, socket_id))


def disconnect_local_sockets() -> None:
    """Disconnect this process's sockets. Their apps reconnect within 30 s, and then refetch."""
    server = get_server()
    for socket_id, _ in list(server.manager.get_participants("/", room=None)):
        server.disconnect(socket_id, ignore_queue=True)
        # A disconnect scans every room, so thousands in a row would block requests for seconds.
        time.sleep(0)


def enqueue_after_commit(operation: Callable[[], object]) -> None:
    run_after_commit(partial(socket_operations.put, operation))
