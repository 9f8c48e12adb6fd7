"""Each test sends parallel requests, half of them to each worker."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from itertools import cycle, islice

import pytest

from deployment_tests.clients import send_request
from tests.support.chat import build_message
from tests.support.pings import build_ping

THREAD_COUNT = 16


@pytest.fixture
def clients(sign_in, driver):
    return [sign_in(driver, worker_index) for worker_index in (0, 1)]


def count_statuses(send, targets, request_count):
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        responses = executor.map(send, islice(cycle(targets), request_count))
    return Counter(response.status_code for response in responses)


def post_empty_sign_in(url, client_address):
    headers = {"X-Forwarded-For": client_address}
    return send_request("POST", f"{url}/auth/session", json={}, headers=headers)


def test_sign_in_is_limited_for_each_client_address(topology):
    statuses = count_statuses(lambda url: post_empty_sign_in(url, "192.0.2.1"), topology.urls, 305)

    assert statuses == {422: 300, 429: 5}
    assert post_empty_sign_in(topology.urls[0], "192.0.2.2").status_code == 422
    # The proxy appends the real address to the one that a client claims.
    assert post_empty_sign_in(topology.urls[0], "192.0.2.2, 192.0.2.1").status_code == 429


def test_failed_invite_codes_are_limited(clients):
    body = {"code": "00000000"}

    statuses = count_statuses(lambda client: client.post("/invites/redeem", body), clients, 32)

    assert statuses == {404: 10, 429: 22}


def test_messages_are_limited(clients, ride):
    path = f"/rides/{ride.id}/messages"

    statuses = count_statuses(lambda client: client.post(path, build_message()), clients, 25)

    assert statuses == {201: 20, 429: 5}


def test_pings_are_limited(clients, driver):
    statuses = count_statuses(lambda client: client.post("/pings", build_ping(driver)), clients, 65)

    assert statuses == {200: 60, 429: 5}


def test_uploads_are_limited(clients):
    def upload_invalid_photo(client):
        return client.request("PUT", "/me/photo", files={"file": b"text"})

    assert count_statuses(upload_invalid_photo, clients, 25) == {422: 20, 429: 5}
