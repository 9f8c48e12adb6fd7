"""Checks every route against permissions/*.toml.

A route maps to "public", to "user" (any session), or to the roles that may call it.
"""

import re
import tomllib
from collections import defaultdict
from pathlib import Path
from uuid import uuid4

import pytest

from dev.factories import create_event, create_member, create_ride
from tests.support.clients import get_error, sign_in
from tests.support.pings import build_ping
from vozi.models.memberships import Role

PERMISSIONS = {
    route: permission
    for path in sorted((Path(__file__).parent / "permissions").glob("*.toml"))
    for route, permission in tomllib.loads(path.read_text()).items()
}
PRIVATE_ROUTES = [route for route, permission in PERMISSIONS.items() if permission != "public"]
EVENT_ROUTES = [route for route, permission in PERMISSIONS.items() if isinstance(permission, list)]


@pytest.fixture
def path_ids(event):
    return {"event_id": event.id, "ride_id": create_ride(event).id}


def call_route(client, route, path_ids, **options):
    method, template = route.split()
    return client.open(template.format_map(defaultdict(uuid4, path_ids)), method=method, **options)


def test_permission_files_list_exactly_the_registered_routes(app):
    registered_routes = {
        f"{method} " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert registered_routes == set(PERMISSIONS)


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_route_returns_401_without_a_session(client, route):
    assert get_error(call_route(client, route, {})) == (401, "unauthenticated")


@pytest.mark.parametrize("route", PRIVATE_ROUTES)
def test_route_returns_401_after_sign_out(rider, route):
    client = sign_in(rider)
    client.delete("/auth/session")
    # A ping is validated before the statement that checks its session.
    body = build_ping(rider) if route == "POST /pings" else None

    response = call_route(client, route, {"event_id": rider.event_id}, json=body)

    assert get_error(response) == (401, "unauthenticated")


@pytest.mark.parametrize("route", EVENT_ROUTES)
def test_route_admits_exactly_its_roles(event, path_ids, route):
    clients = {role: sign_in(create_member(event, role)) for role in Role}

    admitted_roles = {
        role for role in Role if call_route(clients[role], route, path_ids).status_code != 403
    }

    assert admitted_roles == set(PERMISSIONS[route])


@pytest.mark.parametrize("route", EVENT_ROUTES)
def test_route_refuses_a_member_of_another_event(path_ids, route):
    other_member = create_member(create_event(), Role(PERMISSIONS[route][-1]))

    response = call_route(sign_in(other_member), route, path_ids)

    expected_error = (403, "no_access") if "{event_id}" in route else (404, "not_found")
    assert get_error(response) == expected_error


@pytest.mark.parametrize("route", EVENT_ROUTES)
def test_route_refuses_a_deactivated_member(event, path_ids, route):
    member = create_member(event, Role(PERMISSIONS[route][-1]), active=False)

    response = call_route(sign_in(member), route, path_ids)

    assert get_error(response) == (403, "no_access")
