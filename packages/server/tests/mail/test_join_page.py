import pytest

from dev.factories import create_event


def test_page_links_to_the_app_and_shows_the_code(client):
    page = client.get("/join/k7mq-2xpd").text

    assert 'href="vozi://join/K7MQ2XPD"' in page
    assert "K7MQ 2XPD" in page


def test_page_does_not_reveal_whether_the_code_exists(client):
    page_for_unknown_code = client.get("/join/K7MQ2XPD").text
    create_event(invite_code="K7MQ2XPD")

    assert client.get("/join/K7MQ2XPD").text == page_for_unknown_code


@pytest.mark.parametrize(
    ("accepted_languages", "expected_label"),
    [
        ("hr-HR", "Otvori u aplikaciji Vozi"),
        ("fr, de-AT;q=0.9, en;q=0.8", "In Vozi öffnen"),
        ("fr", "Open in Vozi"),
    ],
)
def test_page_follows_the_browser_language(client, accepted_languages, expected_label):
    response = client.get("/join/K7MQ2XPD", headers={"Accept-Language": accepted_languages})

    assert expected_label in response.text


def test_malformed_code_returns_404(client):
    assert client.get("/join/<b>call 555 0100").status_code == 404
