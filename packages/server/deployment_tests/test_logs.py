import json
import socket
from urllib.parse import urlsplit
from uuid import uuid4

from deployment_tests.clients import send_request
from tests.support.chat import build_message
from tests.support.pings import build_ping


def read_log_entries(program):
    complete_lines = program.read_log().split("\n")[:-1]
    return [json.loads(line) for line in complete_lines]


def test_every_program_logs_only_json(topology):
    entries = [entry for program in topology.programs for entry in read_log_entries(program)]

    assert {"time", "level", "logger", "message"} <= set.intersection(*map(set, entries))


def test_request_is_logged_under_the_id_from_the_proxy(topology):
    request_id = uuid4().hex

    response = send_request("GET", f"{topology.urls[0]}/me", headers={"X-Request-ID": request_id})

    entries = read_log_entries(topology.web_servers[0])
    [entry] = [entry for entry in entries if entry.get("request_id") == request_id]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/me", 401)
    assert response.headers["X-Request-ID"] == request_id


def test_logs_hold_no_token_code_query_string_coordinate_or_text(
    topology, sign_in, event, organizer, driver, ride
):
    client = sign_in(driver).connect()
    client.get(f"/join/{event.invite_code}")
    client.get(f"/ws/?EIO=4&transport=polling&token={client.socket_token}")
    client.post("/pings", build_ping(driver, lat=45.8123456))
    client.send_event("message.send", build_message("Room 412", rideId=str(ride.id)))
    client.wait_for_event("message.new")
    sign_in(organizer).get(f"/events/{event.id}/participants?search=Horvat")

    log = "".join(program.read_log() for program in topology.programs)

    secrets = [client.token, client.socket_token, event.invite_code, "45.8123456", "Room 412"]
    assert [secret for secret in [*secrets, "Horvat"] if secret in log] == []
    assert "/join/<code>" in log


def test_malformed_request_is_logged_without_its_url(topology, event):
    address = urlsplit(topology.urls[0])

    with socket.create_connection((address.hostname, address.port)) as connection:
        connection.sendall(f"GET /join/{event.invite_code}\r\n\r\n".encode())
        connection.recv(1)

    log = topology.web_servers[0].read_log()
    assert "Invalid request" in log
    assert event.invite_code not in log
