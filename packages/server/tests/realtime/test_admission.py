from contextlib import ExitStack, contextmanager

import pytest

from tests.support.clients import get_error, sign_in
from vozi.errors.requests import ServerBusyError
from vozi.routes.socket_admission import (
    MAX_PENDING_READ_COUNT,
    MAX_RETRY_DELAY_SECONDS,
    SocketAdmission,
)


@pytest.fixture(autouse=True)
def admission(app, monkeypatch):
    monkeypatch.setitem(app.extensions, "socket_admission", SocketAdmission())
    return app.extensions["socket_admission"]


@contextmanager
def overload_worker(admission):
    with ExitStack() as reads:
        for _ in range(MAX_PENDING_READ_COUNT + 1):
            reads.enter_context(admission.count_read())
        yield


def request_token(member):
    return sign_in(member).post("/auth/socket-token")


def get_retry_seconds(admission):
    with pytest.raises(ServerBusyError) as refusal:
        admission.check_capacity()
    return refusal.value.retry_after_ms / 1000


def test_idle_worker_is_not_busy(rider):
    assert request_token(rider).json["isServerBusy"] is False


def test_overloaded_worker_refuses_a_socket_token(admission, rider):
    with overload_worker(admission):
        assert get_error(request_token(rider)) == (503, "server_busy")


def test_overloaded_worker_serves_other_requests(admission, rider):
    with overload_worker(admission):
        assert sign_in(rider).get("/me").status_code == 200


def test_token_after_a_refusal_reports_a_busy_server(admission, rider):
    with overload_worker(admission):
        request_token(rider)

    assert request_token(rider).json["isServerBusy"] is True


def test_retries_of_many_phones_fill_the_maximum_delay(admission):
    with overload_worker(admission):
        delays = [get_retry_seconds(admission) for _ in range(3000)]

    assert MAX_RETRY_DELAY_SECONDS - 1 < max(delays) <= MAX_RETRY_DELAY_SECONDS
