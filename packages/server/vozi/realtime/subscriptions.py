"""The handshake, and subscriptions to an event or a ride."""

from uuid import UUID

from flask import request, session
from flask_socketio import join_room, leave_room
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from vozi.database import DatabasePool, commit_transaction, use_database_pool
from vozi.errors.requests import convert_exception
from vozi.extensions import socketio
from vozi.models.memberships import Membership
from vozi.realtime.handlers import handle_client_event
from vozi.schemas.events import EventSubscriptionInput
from vozi.schemas.rides import OpenRideVersionsOutput, RideOutput, RideSubscriptionInput
from vozi.services.access import authenticate_event_actor, authenticate_ride_actor
from vozi.services.publishing.rooms import get_membership_room, get_user_room
from vozi.services.rides.lists import read_open_ride_versions
from vozi.services.rides.reading import read_visible_ride
from vozi.services.sessions import TokenAudience, attach_socket, verify_token


@socketio.on("connect")
def accept_connection(_auth: object = None) -> None:
    try:
        use_database_pool(DatabasePool.READS)
        session_id = verify_token(request.args.get("token", ""), TokenAudience.SOCKET)
        user_id = attach_socket(session_id, socket_id=vars(request)["sid"])
        commit_transaction()
    except Exception as exception:
        error = convert_exception(exception)
        raise HandshakeRefusedError(error.code, error.build_body()) from exception
    # Flask-SocketIO keeps one session for each socket, on the server.
    session["session_id"] = session_id
    join_room(get_user_room(user_id))


@handle_client_event("event.subscribe", DatabasePool.READS)
def subscribe_to_event(session_id: UUID, payload: EventSubscriptionInput) -> OpenRideVersionsOutput:
    actor = authenticate_event_actor(session_id, payload.event_id)
    enter_membership_room(actor)
    return read_open_ride_versions(actor)


@handle_client_event("ride.subscribe", DatabasePool.READS)
def subscribe_to_ride(session_id: UUID, payload: RideSubscriptionInput) -> RideOutput:
    """Answer with the current ride; every later change arrives as an event."""
    actor = authenticate_ride_actor(session_id, payload.ride_id)
    enter_membership_room(actor)
    return read_visible_ride(actor, payload.ride_id)


def enter_membership_room(membership: Membership) -> None:
    """A socket follows one event at a time."""
    room = get_membership_room(membership.id)
    previous_room = session.get("membership_room", room)
    if previous_room != room:
        leave_room(previous_room)
    join_room(room)
    session["membership_room"] = room
