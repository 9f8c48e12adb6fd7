import re

import pytest

from deployment_tests.clients import send_request


@pytest.mark.parametrize(
    "command",
    ["gunicorn --bind=127.0.0.1:0 --workers=1", "celery --app vozi.worker worker"],
    ids=["gunicorn", "celery"],
)
def test_program_refuses_to_start_and_names_each_invalid_variable(topology, command):
    variables = {"SECRET_KEY": "too-short", "REDIS_URL": "", "S3_SECRET_ACCESS_KEY": ""}

    result = topology.run_command(command, **variables)

    assert result.returncode != 0
    assert re.findall(r"^  (\w+): ", result.stderr, re.MULTILINE) == list(variables)
    assert "too-short" not in result.stderr
    assert "Traceback" not in result.stderr


def test_first_organizer_signs_in_and_redeems_the_code_from_the_command_line(topology):
    url = topology.urls[0]
    output = topology.run_command(
        "flask --app vozi.wsgi events create --name Cup --timezone Europe/Zagreb "
        "--start-date 2027-07-12 --end-date 2027-07-18"
    ).stdout
    nonce = send_request("POST", f"{url}/auth/nonce").json()["nonce"]
    id_token = topology.identity_provider.sign_id_token(sub="first-organizer", nonce=nonce)
    session = send_request(
        "POST", f"{topology.urls[1]}/auth/session", json={"idToken": id_token, "nonce": nonce}
    )

    membership = send_request(
        "POST",
        f"{url}/invites/redeem",
        json={"code": output.split()[-1]},
        headers={"Authorization": f"Bearer {session.json()['token']}"},
    ).json()

    assert (membership["role"], membership["event"]["name"]) == ("organizer", "Cup")


def test_development_routes_do_not_exist(topology):
    assert send_request("GET", f"{topology.urls[0]}/dev/identity/accounts").status_code == 404
