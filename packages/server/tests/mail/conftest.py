from dataclasses import replace

import pytest

from tests.support.smtp import HOST, LocalSmtpServer
from vozi.gateways.mail import SmtpMailGateway
from vozi.settings import SmtpSettings


@pytest.fixture
def smtp_server():
    """A server that refuses connections until the test starts it."""
    server = LocalSmtpServer()
    yield server
    server.stop()


@pytest.fixture
def configure_smtp(app, gateways, smtp_server):
    """Return a function that points the application's production gateway at `smtp_server`."""

    def install_gateway(**values):
        defaults = {"port": smtp_server.port, "security": "none", "username": ""}
        settings = SmtpSettings(host=HOST, sender="vozi@example.com", **defaults | values)
        app.extensions["gateways"] = replace(gateways, mail=SmtpMailGateway(settings))

    return install_gateway
