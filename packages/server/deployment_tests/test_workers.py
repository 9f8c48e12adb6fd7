from sqlalchemy import text

from deployment_tests.mail import count_delivered_mail, invite_by_mail
from dev.factories import create_on_duty_driver, create_ride
from dev.topology.processes import wait_until
from tests.support.chat import build_message
from tests.support.clients import build_action
from tests.support.participants import get_participant_path
from tests.support.photos import build_image
from tests.support.pings import build_ping
from vozi.database import db


def test_ride_change_reaches_a_socket_on_another_worker(sign_in, rider, driver, ride):
    rider_client = sign_in(rider, worker_index=1).connect()

    sign_in(driver).post(f"/rides/{ride.id}/pick-up", build_action())

    assert rider_client.wait_for_event("ride.updated")["ride"]["status"] == "picked_up"


def test_claim_reaches_the_available_list_on_each_worker(sign_in, event, driver):
    clients = [sign_in(create_on_duty_driver(event), index).connect() for index in (0, 1)]
    ride = create_ride(event)

    sign_in(driver).post(f"/rides/{ride.id}/claim", build_action())

    changes = [client.wait_for_event("available.changed") for client in clients]
    assert [change["removed"][0]["id"] for change in changes] == [str(ride.id)] * 2


def test_celery_task_sends_its_socket_events(sign_in, rider):
    client = sign_in(rider).connect()

    upload = client.request("PUT", "/me/photo", files={"file": build_image()})

    user = client.wait_for_event("account.updated")["account"]["user"]
    assert user["photoId"] == upload.json()["photoId"]


def test_mail_is_delivered_while_an_export_is_being_built(topology, sign_in, event, organizer):
    client, path = sign_in(organizer), f"/events/{event.id}/exports"
    with db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE stops"))
        export_id = client.post(path, {"kind": "rides", "locale": "en"}).json()["id"]
        wait_until(
            lambda: client.get(f"{path}/{export_id}").json()["status"] == "building", "the export"
        )

        assert count_delivered_mail(topology, invite_by_mail(client)) == 1


def test_member_deactivated_through_one_worker_receives_nothing_through_another(
    sign_in, organizer, rider, driver, ride
):
    driver_client = sign_in(driver)
    driver_client.post(f"/rides/{ride.id}/pick-up", build_action())
    rider_client = sign_in(rider, worker_index=1).connect()
    organizer_client = sign_in(organizer, worker_index=1).connect()

    sign_in(organizer).post(f"{get_participant_path(rider)}/deactivate")
    driver_client.post(f"/rides/{ride.id}/messages", build_message())
    driver_client.post("/pings", build_ping(driver))

    organizer_client.wait_for_event("message.new")
    organizer_client.wait_for_event("vehicle.ping")
    # The acknowledgement follows every event that the worker has sent to this socket.
    assert rider_client.send_event("ride.subscribe", {"rideId": str(ride.id)})["status"] == 403
    assert rider_client.list_payloads("message.new") == []
    assert rider_client.list_payloads("vehicle.ping") == []


def test_sign_out_through_one_worker_disconnects_the_socket_on_another(topology, sign_in, rider):
    client = sign_in(rider, worker_index=1).connect()
    client.url = topology.urls[0]

    client.request("DELETE", "/auth/session")

    assert client.wait_for_disconnect() == "server disconnect"
