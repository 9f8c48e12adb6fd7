"""The application with development stand-ins and routes."""

from pathlib import Path

from flask import Flask
from flask_cors import CORS

from dev import past_rides, scenarios, simulated_location, stored_pings
from dev.databases import SERVER_DIRECTORY
from dev.identity_provider import AUDIENCE, DevIdentityProvider, create_identity_blueprint
from dev.mail import FakeMailGateway
from dev.push import FakePushGateway
from dev.storage import LocalStorageGateway
from vozi.app import create_app
from vozi.gateways import Gateways
from vozi.gateways.identity import OidcIdentityGateway
from vozi.settings import Settings

DATA_DIRECTORY = SERVER_DIRECTORY / ".dev-data"


def build_dev_settings(database_url: str, public_url: str, issuer: str) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key="development-only-secret-key-of-32-characters",
        public_url=public_url,
        oidc_issuers=[issuer],
        oidc_audiences=[AUDIENCE],
        redis_url=None,
        socket_async_mode="threading",
    )


def build_dev_gateways(settings: Settings, data_directory: Path) -> Gateways:
    return Gateways(
        identity=OidcIdentityGateway(settings.oidc_issuers, settings.oidc_audiences),
        mail=FakeMailGateway(data_directory / "mail"),
        push=FakePushGateway(),
        storage=LocalStorageGateway(data_directory / "files"),
    )


def create_dev_app(database_url: str, port: int) -> Flask:
    base_url = f"http://127.0.0.1:{port}"
    provider = DevIdentityProvider(base_url)
    settings = build_dev_settings(database_url, base_url, provider.issuer)
    app = create_app(settings, build_dev_gateways(settings, DATA_DIRECTORY))
    app.register_blueprint(create_identity_blueprint(provider))
    app.register_blueprint(scenarios.blueprint)
    app.register_blueprint(past_rides.blueprint)
    app.register_blueprint(stored_pings.blueprint)
    app.register_blueprint(simulated_location.blueprint)
    # The browser preview is served from another port.
    CORS(app, origins=[r"http://(127\.0\.0\.1|localhost):\d+$"], max_age=3600)
    return app
