"""Location pings over the socket."""

from uuid import UUID

from vozi.database import DatabasePool
from vozi.realtime.handlers import handle_client_event
from vozi.schemas.positions import PingInput, PingResultOutput
from vozi.services.location.pings import record_ping


@handle_client_event("ping", DatabasePool.PINGS)
def receive_ping(session_id: UUID, payload: PingInput) -> PingResultOutput:
    return record_ping(session_id, payload)
