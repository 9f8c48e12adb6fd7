import pytest
import requests

from deployment_tests.faults import block_ride_change
from tests.support.clients import build_action

pytestmark = pytest.mark.usefixtures("restart_web_servers")


def kill_worker(web_server):
    [worker] = web_server.process.children()
    worker.kill()


def test_request_whose_worker_is_killed_is_applied_once_by_its_retries(
    topology, sign_in, organizer, driver, ride
):
    client, path, action = sign_in(driver), f"/rides/{ride.id}/pick-up", build_action()
    with block_ride_change(client, path, action) as first_response:
        kill_worker(topology.web_servers[0])

    retries = [client.post(path, action), sign_in(driver, worker_index=1).post(path, action)]

    assert isinstance(first_response.exception(), requests.ConnectionError)
    assert [response.json()["status"] for response in retries] == ["picked_up", "picked_up"]
    history = sign_in(organizer).get(f"/rides/{ride.id}/history").json()
    assert [entry["action"] for entry in history["items"]] == ["pick_up"]


def test_killed_worker_makes_the_clients_of_other_workers_refetch(topology, sign_in, rider):
    client = sign_in(rider, worker_index=1).connect()

    kill_worker(topology.web_servers[0])

    assert client.wait_for_disconnect() == "server disconnect"


def test_sigterm_disconnects_sockets_and_completes_running_requests(
    topology, sign_in, rider, driver, ride
):
    rider_client = sign_in(rider, worker_index=1).connect()
    driver_client = sign_in(driver).connect()

    with block_ride_change(driver_client, f"/rides/{ride.id}/pick-up", build_action()) as response:
        topology.web_servers[0].process.terminate()
        disconnect_reason = driver_client.wait_for_disconnect()

    assert disconnect_reason == "server disconnect"
    assert response.result().status_code == 200
    assert rider_client.wait_for_event("ride.updated")["ride"]["status"] == "picked_up"
