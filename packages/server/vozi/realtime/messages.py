"""Chat messages that arrive through the socket."""

from uuid import UUID

from flask import g

from vozi.database import DatabasePool
from vozi.priority import priority_gate
from vozi.rate_limits import limit_message_rate
from vozi.realtime.handlers import handle_client_event
from vozi.schemas.messages import MessageOutput, SocketMessageInput
from vozi.services.access import authenticate_ride_actor
from vozi.services.chat.sending import send_message

send_rate_limited_message = limit_message_rate(send_message)


@handle_client_event("message.send", DatabasePool.DEFAULT)
@priority_gate.prioritize_change()
def receive_message(session_id: UUID, payload: SocketMessageInput) -> MessageOutput:
    sender = authenticate_ride_actor(session_id, payload.ride_id)
    g.user_id = sender.user_id
    return send_rate_limited_message(sender, payload.ride_id, payload)
