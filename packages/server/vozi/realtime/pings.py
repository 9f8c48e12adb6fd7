"""Location pings over the socket."""

from vozi.extensions import limit_ping_rate
from vozi.realtime.handlers import handle_client_event
from vozi.schemas.positions import PingInput, PingResultOutput
from vozi.services.location.pings import record_ping
from vozi.services.sessions import Principal


@handle_client_event("ping")
@limit_ping_rate
def receive_ping(principal: Principal, payload: PingInput) -> PingResultOutput:
    return record_ping(principal.user_id, payload)
