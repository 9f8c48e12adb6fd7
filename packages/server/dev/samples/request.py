"""A request that succeeds, and the operations that openapi.json defines."""

import json
import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID, uuid4

from dev.openapi import OPENAPI_PATH
from dev.samples.records import SampleRecords
from vozi.clock import get_now
from vozi.models.memberships import Membership


class Operation(NamedTuple):
    id: str
    method: str
    path: str


@dataclass(frozen=True)
class SampleRequest:
    """`record_ids` fill the path's parameters in order, apart from the actor's `event_id`."""

    actor: Membership
    record_ids: Sequence[UUID] = ()
    query: dict[str, Any] | None = None
    json: dict[str, Any] | None = None
    form: dict[str, str | bytes] | None = None

    def build_path_parameters(self, operation: Operation) -> dict[str, str]:
        names = [name for name in re.findall(r"{(\w+)}", operation.path) if name != "event_id"]
        parameters = dict(zip(names, map(str, self.record_ids), strict=True))
        return parameters | {"event_id": str(self.actor.event_id)}


SampleBuilders = dict[str, Callable[[SampleRecords], SampleRequest]]


def list_operations() -> list[Operation]:
    return [
        Operation(definition["operationId"], method.upper(), path)
        for path, definitions in json.loads(OPENAPI_PATH.read_bytes())["paths"].items()
        for method, definition in definitions.items()
    ]


def build_action(**fields: Any) -> dict[str, Any]:
    """Build the body of a ride action that is tapped now."""
    return {"clientId": str(uuid4()), "occurredAt": get_now().isoformat()} | fields
