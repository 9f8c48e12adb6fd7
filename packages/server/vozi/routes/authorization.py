"""Authentication of every request, and authorization of event routes by role."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast
from uuid import UUID

from flask import current_app, g, request

from vozi.models.memberships import Role
from vozi.routes.api import View
from vozi.services.access import authenticate_event_actor, authenticate_ride_actor
from vozi.services.sessions import TokenAudience, authenticate_session, verify_token


def allow_anonymous(view: View) -> View:
    """Exempt a view from authentication. Apply it directly to the function."""
    vars(view)["is_public"] = True
    return view


def defer_session_check(view: View) -> View:
    """Mark a view whose first statement checks the session row. Its token is verified as usual."""
    vars(view)["checks_session"] = True
    return view


def authenticate_request() -> None:
    """Require a session token on every route that is not marked with `allow_anonymous`."""
    view = current_app.view_functions.get(request.endpoint or "")
    if view is None or getattr(view, "is_public", False) or request.method == "OPTIONS":
        return
    authorization = request.authorization
    token = authorization.token if authorization else None
    g.session_id = session_id = verify_token(token or "", TokenAudience.API)
    if not getattr(view, "checks_session", False):
        g.user_id = authenticate_session(session_id)


def get_user_id() -> UUID:
    return cast(UUID, g.user_id)


def require_role(*roles: Role) -> Callable[[View], View]:
    """Pass the user's active membership to the view as `actor`. Rate limits go below it.

    The event is the path's `event_id`, which the view does not receive, or that of its `ride_id`.
    """

    def decorate_view(view: View) -> View:
        @defer_session_check
        @wraps(view)
        def run_view(**arguments: Any) -> Any:
            if "event_id" in arguments:
                actor = authenticate_event_actor(g.session_id, arguments.pop("event_id"), roles)
            else:
                actor = authenticate_ride_actor(g.session_id, arguments["ride_id"], roles)
            g.user_id = actor.user_id
            return view(actor=actor, **arguments)

        return run_view

    return decorate_view
