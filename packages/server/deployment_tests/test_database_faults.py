from deployment_tests.faults import stop_service
from tests.support.chat import build_message
from tests.support.clients import build_action


def test_acknowledged_writes_survive_a_crash_and_are_not_applied_twice(
    topology, sign_in, driver, ride
):
    client, path = sign_in(driver), f"/rides/{ride.id}"
    writes = [(f"{path}/pick-up", build_action()), (f"{path}/messages", build_message())]
    acknowledged = [client.post(*write).json() for write in writes]

    topology.postgresql.stop()
    topology.postgresql.start()

    stored = [client.get(path).json(), *client.get(f"{path}/messages").json()["items"]]
    assert stored == acknowledged
    assert [client.post(*write).json() for write in writes] == acknowledged


def test_write_refused_during_an_outage_reaches_an_open_socket_on_retry(
    topology, sign_in, rider, driver, ride
):
    rider_client = sign_in(rider, worker_index=1).connect()
    driver_client, path, action = sign_in(driver), f"/rides/{ride.id}/pick-up", build_action()

    with stop_service(topology.postgresql):
        refusal = driver_client.post(path, action)
    retry = driver_client.post(path, action)

    assert (refusal.status_code, retry.status_code) == (503, 200)
    assert rider_client.wait_for_event("ride.updated")["ride"] == retry.json()


def test_server_is_healthy_but_not_ready_during_an_outage(topology, sign_in, rider):
    client = sign_in(rider)

    with stop_service(topology.postgresql):
        statuses = (client.get("/health").status_code, client.get("/ready").status_code)

    assert statuses == (204, 503)
    assert client.get("/ready").status_code == 204
