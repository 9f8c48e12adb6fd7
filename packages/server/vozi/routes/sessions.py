"""Sign-in and sign-out."""

from http import HTTPStatus

from flask import Blueprint, current_app, g, request

from vozi.clock import get_now
from vozi.rate_limits import RateLimit
from vozi.routes.api import define_operation
from vozi.routes.authorization import allow_anonymous, defer_session_check
from vozi.schemas.sessions import NonceOutput, SessionOutput, SignInInput, SocketTokenOutput
from vozi.services import sessions

blueprint = Blueprint("sessions", __name__)

# A whole hotel shares one IP address, so the count is high and the window is short.
limit_sign_in_rate = RateLimit("sign-in", "300 per 30 seconds", lambda: str(request.remote_addr))


@blueprint.post("/auth/nonce")
@limit_sign_in_rate
@define_operation(HTTPStatus.CREATED)
@allow_anonymous
def create_nonce() -> NonceOutput:
    """Create the single-use nonce that the ID token must contain."""
    return NonceOutput(nonce=sessions.create_nonce())


@blueprint.post("/auth/session")
@limit_sign_in_rate
@define_operation(HTTPStatus.CREATED)
@allow_anonymous
def create_session(json: SignInInput) -> SessionOutput:
    """Exchange an ID token for a session token."""
    return sessions.sign_in(json)


@blueprint.delete("/auth/session")
@define_operation()
def delete_session() -> None:
    """Revoke the session and disconnect its socket."""
    sessions.sign_out(g.session_id)


@blueprint.post("/auth/socket-token")
@defer_session_check
@define_operation(HTTPStatus.CREATED)
def create_socket_token() -> SocketTokenOutput:
    """Create a 60-second token for the handshake at /ws."""
    admission = current_app.extensions["socket_admission"]
    admission.check_capacity()
    sessions.authenticate_session(g.session_id)
    return SocketTokenOutput(
        token=sessions.create_socket_token(g.session_id),
        is_server_busy=admission.is_busy(),
        server_time=get_now(),
    )
