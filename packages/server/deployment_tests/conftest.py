"""One topology for all tests. Each test has its own event, and restarts what it stops."""

from contextlib import ExitStack

import pytest

from deployment_tests.clients import Client
from dev.factories import create_event, create_member, create_on_duty_driver, create_ride
from dev.topology import run_topology
from vozi.models.memberships import Role

LOG_TAIL_LINE_COUNT = 30


@pytest.fixture(scope="session")
def topology():
    """Two gunicorn instances with one worker each, so that a test can choose the worker."""
    with run_topology(worker_counts=[1, 1]) as topology:
        yield topology


@pytest.fixture(scope="session")
def app(topology):
    return topology.create_local_app()


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield


@pytest.fixture(autouse=True)
def print_logs(topology):
    """pytest shows this output for failed tests only."""
    yield
    for program in topology.programs:
        lines = program.read_log().splitlines()[-LOG_TAIL_LINE_COUNT:]
        print(program.log_path.name, *lines, sep="\n")


@pytest.fixture
def sign_in(topology):
    """Return a function that gives a member a session on the worker with `worker_index`."""
    with ExitStack() as cleanup:

        def create_client(member, worker_index=0):
            client = Client(topology.urls[worker_index], member)
            cleanup.callback(client.close_socket)
            return client

        yield create_client


@pytest.fixture
def restart_web_servers(topology):
    """A recovering worker disconnects sockets, which must not reach into the next test."""
    yield
    for server in topology.web_servers:
        server.stop()
    for server in topology.web_servers:
        server.launch()
    for server in topology.web_servers:
        server.wait_until_ready()


@pytest.fixture
def event():
    return create_event()


@pytest.fixture
def rider(event):
    return create_member(event, Role.RIDER)


@pytest.fixture
def driver(event):
    return create_on_duty_driver(event)


@pytest.fixture
def organizer(event):
    return create_member(event, Role.ORGANIZER)


@pytest.fixture
def ride(event, rider, driver):
    """A ride of `rider` that is assigned to `driver`."""
    return create_ride(event, rider, driver)
