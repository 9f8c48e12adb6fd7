"""Socket clients that act as a member."""

from contextvars import Context

from flask import current_app

from tests.support.clients import sign_in
from vozi.extensions import socketio
from vozi.services.publishing.batches import flush_socket_events


def open_socket(token):
    app = current_app._get_current_object()
    return Context().run(socketio.test_client, app, query_string=f"token={token}")


def send_event(socket, event_name, payload):
    """Emit a client event and return its acknowledgement."""
    return Context().run(socket.emit, event_name, payload, callback=True)


def connect_member(member):
    """Open a socket that is subscribed to the member's event."""
    socket = open_socket(sign_in(member).post("/auth/socket-token").json["token"])
    send_event(socket, "event.subscribe", {"eventId": str(member.event_id)})
    return socket


def deliver_events():
    with current_app.app_context():
        flush_socket_events()


def receive_events(socket, event_name=None):
    """Deliver what is pending, and return the payloads that arrived since the last call."""
    deliver_events()
    return [item["args"][0] for item in socket.get_received() if event_name in (None, item["name"])]
