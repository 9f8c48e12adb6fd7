"""Authentication of every request, and authorization of event routes by role."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from flask import current_app, g, request

from vozi.models.memberships import Role
from vozi.routes.api import View
from vozi.services.access import get_event_actor, get_ride_actor
from vozi.services.sessions import Principal, TokenAudience, authenticate_token


def allow_anonymous(view: View) -> View:
    """Exempt a view from authentication. Apply it directly to the function."""
    vars(view)["is_public"] = True
    return view


def authenticate_request() -> None:
    """Require a session token on every route that is not marked with `allow_anonymous`."""
    if request.endpoint is None or request.method == "OPTIONS":
        return
    if getattr(current_app.view_functions[request.endpoint], "is_public", False):
        return
    token = request.authorization.token if request.authorization else None
    g.principal = authenticate_token(token or "", TokenAudience.API)


def get_principal() -> Principal:
    return cast(Principal, g.principal)


def require_role(*roles: Role) -> Callable[[View], View]:
    """Pass the user's active membership to the view as `actor`.

    The event is the path's `event_id`, which the view does not receive, or that of its `ride_id`.
    """

    def decorate_view(view: View) -> View:
        @wraps(view)
        def run_view(**arguments: Any) -> Any:
            user_id = get_principal().user_id
            if "event_id" in arguments:
                actor = get_event_actor(user_id, arguments.pop("event_id"), roles)
            else:
                actor = get_ride_actor(user_id, arguments["ride_id"], roles)
            return view(actor=actor, **arguments)

        return run_view

    return decorate_view
