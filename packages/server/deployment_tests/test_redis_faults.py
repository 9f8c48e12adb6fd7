import pytest

from deployment_tests.faults import stop_service, suspend_service
from deployment_tests.mail import count_delivered_mail, invite_by_mail
from dev.topology.processes import wait_until
from tests.support.chat import build_message
from tests.support.clients import build_action

pytestmark = [
    pytest.mark.usefixtures("restart_web_servers"),
    pytest.mark.parametrize("cause_fault", [stop_service, suspend_service]),
]


def test_clients_converge_and_receive_events_again_after_an_outage(
    topology, sign_in, rider, driver, ride, cause_fault
):
    driver_client = sign_in(driver).connect()
    rider_client = sign_in(rider, worker_index=1).connect()

    def is_message_relayed():
        rider_client.connect()
        driver_client.post(f"/rides/{ride.id}/messages", build_message())
        wait_until(
            lambda: rider_client.list_payloads("message.new") or rider_client.disconnect_reasons,
            "the message or another disconnect",
        )
        return bool(rider_client.list_payloads("message.new"))

    with cause_fault(topology.redis):
        driver_client.post(f"/rides/{ride.id}/pick-up", build_action())
        driver_client.wait_for_event("ride.updated")
        wait_until(lambda: "Cannot publish" in topology.web_servers[0].read_log(), "the timeout")

    assert rider_client.wait_for_disconnect() == "server disconnect"
    assert rider_client.get(f"/rides/{ride.id}").json()["status"] == "picked_up"
    assert wait_until(is_message_relayed, "a message from the other worker")


def test_mail_is_delivered_once_after_an_outage(topology, sign_in, organizer, cause_fault):
    with cause_fault(topology.redis):
        address = invite_by_mail(sign_in(organizer))

    assert count_delivered_mail(topology, address) == 1


def test_rate_limit_holds_in_each_worker_during_an_outage(topology, sign_in, rider, cause_fault):
    client = sign_in(rider)

    with cause_fault(topology.redis):
        attempts = [client.post("/invites/redeem", {"code": "00000000"}) for _ in range(11)]

    assert [response.status_code for response in attempts] == [404] * 10 + [429]
