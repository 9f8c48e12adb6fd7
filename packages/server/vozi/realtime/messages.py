"""Chat messages that arrive through the socket."""

from vozi.extensions import limit_message_rate
from vozi.realtime.handlers import handle_client_event
from vozi.schemas.messages import MessageOutput, SocketMessageInput
from vozi.services.access import get_ride_actor
from vozi.services.chat.sending import send_message
from vozi.services.sessions import Principal


@handle_client_event("message.send")
@limit_message_rate
def receive_message(principal: Principal, payload: SocketMessageInput) -> MessageOutput:
    sender = get_ride_actor(principal.user_id, payload.ride_id)
    return send_message(sender, payload.ride_id, payload)
