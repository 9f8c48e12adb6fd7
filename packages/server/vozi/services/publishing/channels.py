"""Messages from any process to every web worker."""

from collections.abc import Callable
from typing import Any, Generic, TypeVar

from flask import current_app
from pydantic import TypeAdapter

Message = TypeVar("Message")

channels_by_name: dict[str, "Channel[Any]"] = {}


class Channel(Generic[Message]):
    """`handle_message` must not block: it delays every later message to its worker."""

    def __init__(
        self, name: str, message_type: type[Message], handle_message: Callable[[Message], object]
    ) -> None:
        self._name = f"vozi-{name}"
        self._adapter = TypeAdapter(message_type)
        self._handle_message = handle_message
        channels_by_name[self._name] = self

    def send(self, message: Message) -> None:
        """Handle `message` in this process, even during a Redis outage, and in the other ones."""
        self._handle_message(message)
        if relay := current_app.extensions["relay"]:
            relay.publish(self._name, self._adapter.dump_json(message))

    def receive(self, data: bytes) -> None:
        self._handle_message(self._adapter.validate_json(data))
