"""HTTP clients that act as a member."""

from concurrent.futures import ThreadPoolExecutor
from contextvars import Context
from threading import Barrier

from flask import current_app
from flask.testing import FlaskClient

from dev.samples.request import build_action
from vozi.database import db
from vozi.models.users import User
from vozi.services.sessions import create_session


class IsolatedClient(FlaskClient):
    """Runs each request outside the test's app context, and so in its own database session."""

    def open(self, *args, **kwargs):
        return Context().run(super().open, *args, **kwargs)


def sign_in(member):
    """Return a client with a new session of `member`, which is a Membership or a User."""
    session = create_session(member.id if isinstance(member, User) else member.user_id)
    db.session.commit()
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {session.token}"
    return client


def post_action(member, ride, action, **fields):
    return sign_in(member).post(f"/rides/{ride.id}/{action}", json=build_action(**fields))


def get_error(response):
    return response.status_code, response.json.get("code")


def reload_row(row):
    db.session.refresh(row)
    return row


def run_in_parallel(functions):
    """Start the functions at the same moment, one thread each, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
