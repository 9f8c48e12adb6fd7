from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager

import pytest

from dev.factories import create_ride
from dev.topology.processes import wait_until
from tests.support.clients import get_error, post_action, sign_in
from vozi.database import DatabasePool, db, get_queue_length
from vozi.errors.requests import ServerBusyError
from vozi.routes.socket_admission import (
    MAX_READ_QUEUE_LENGTH,
    MAX_RETRY_DELAY_SECONDS,
    SocketAdmission,
)


@pytest.fixture(autouse=True)
def admission(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "socket_admission", SocketAdmission())
    return app.extensions["socket_admission"]


@contextmanager
def queue_reads(read_count=MAX_READ_QUEUE_LENGTH + 1):
    """Hold every connection of the read pool while `read_count` callers wait for one."""
    engine = db.get_engine(DatabasePool.READS)
    with ThreadPoolExecutor(read_count) as executor, ExitStack() as connections:
        for _ in range(engine.pool.size()):
            connections.enter_context(engine.connect())
        for _ in range(read_count):
            executor.submit(lambda: engine.connect().close())
        wait_until(lambda: get_queue_length(DatabasePool.READS) == read_count, "the queue")
        yield


def request_token(member):
    return sign_in(member).post("/auth/socket-token")


def get_retry_seconds(admission):
    with pytest.raises(ServerBusyError) as refusal:
        admission.check_capacity()
    return refusal.value.retry_after_ms / 1000


def test_idle_worker_is_not_busy(rider):
    assert request_token(rider).json["isServerBusy"] is False


def test_overloaded_worker_refuses_a_socket_token(rider):
    with queue_reads():
        assert get_error(request_token(rider)) == (503, "server_busy")


def test_overloaded_worker_accepts_a_ride_change(event, driver):
    with queue_reads():
        assert post_action(driver, create_ride(event), "claim").status_code == 200


def test_token_after_a_refusal_reports_a_busy_server(rider):
    with queue_reads():
        request_token(rider)

    assert request_token(rider).json["isServerBusy"] is True


def test_retries_of_many_phones_fill_the_maximum_delay(admission):
    with queue_reads():
        delays = [get_retry_seconds(admission) for _ in range(3000)]

    assert MAX_RETRY_DELAY_SECONDS - 1 < max(delays) <= MAX_RETRY_DELAY_SECONDS
