"""A member's HTTP requests and socket, over the network."""

from contextlib import suppress

import requests
import socketio
from socketio.exceptions import BadNamespaceError

from dev.topology.processes import TIMEOUT_SECONDS, wait_until
from vozi.database import db
from vozi.services.sessions import create_session


def send_request(method, url, **options):
    with requests.Session() as session:
        # A proxy from the environment must not receive loopback requests.
        session.trust_env = False
        return session.request(method, url, timeout=TIMEOUT_SECONDS, **options)


class Client:
    def __init__(self, url, member):
        self.url = url
        self.event_id = str(member.event_id)
        self.token = create_session(member.user_id).token
        db.session.commit()
        self.received_events = []
        self.socket = None

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.token}"}
        return send_request(method, self.url + path, headers=headers, **options)

    def get(self, path):
        return self.request("GET", path)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def connect(self):
        """Open a socket and subscribe to the member's event, unless the server disconnects it."""
        self.close_socket()
        self.disconnect_reasons = []
        self.socket_token = self.post("/auth/socket-token").json()["token"]
        self.socket = socketio.Client(
            reconnection=False,
            handle_sigint=False,
            request_timeout=TIMEOUT_SECONDS,
            websocket_extra_options={"http_no_proxy": ["*"]},
        )
        self.socket.on("*", lambda name, payload: self.received_events.append((name, payload)))
        self.socket.on("disconnect", self.disconnect_reasons.append)
        url = f"{self.url}?token={self.socket_token}"
        self.socket.connect(url, socketio_path="ws", transports=["websocket"], wait=False)
        wait_until(lambda: self.socket.namespaces or self.disconnect_reasons, "the handshake")
        self.send_event("event.subscribe", {"eventId": self.event_id})
        return self

    def send_event(self, name, payload):
        """Return the acknowledgement, or None after a disconnect."""
        acknowledgements = []
        with suppress(BadNamespaceError):
            self.socket.emit(name, payload, callback=acknowledgements.append)
        wait_until(lambda: acknowledgements or self.disconnect_reasons, f"the answer to {name}")
        return acknowledgements[0] if acknowledgements else None

    def list_payloads(self, event_name):
        return [payload for name, payload in self.received_events if name == event_name]

    def wait_for_event(self, event_name):
        return wait_until(lambda: self.list_payloads(event_name), event_name)[0]

    def wait_for_disconnect(self):
        return wait_until(lambda: self.disconnect_reasons, "the socket's disconnect")[0]

    def close_socket(self):
        if self.socket is not None:
            self.socket.disconnect()
