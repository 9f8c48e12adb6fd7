"""The application with its production gateways, configured from the environment."""

import logging.config
import sys

from flask import Flask
from pydantic import ValidationError
from pydantic_settings import BaseSettings
from werkzeug.middleware.proxy_fix import ProxyFix

from vozi.app import create_app
from vozi.gateways import Gateways
from vozi.gateways.identity import OidcIdentityGateway
from vozi.gateways.mail import SmtpMailGateway
from vozi.gateways.push import NoVendorPushGateway
from vozi.gateways.storage import S3StorageGateway
from vozi.log_config import LOG_CONFIG
from vozi.settings import ProductionSettings, S3Settings, SmtpSettings

# gunicorn stops when a worker exits with this code; after any other, it starts a new worker.
CONFIGURATION_ERROR_EXIT_CODE = 4


def create_production_app() -> Flask:
    check_environment()
    logging.config.dictConfig(LOG_CONFIG)
    logging.captureWarnings(True)
    settings = ProductionSettings()
    gateways = Gateways(
        identity=OidcIdentityGateway(settings.oidc_issuers, settings.oidc_audiences),
        mail=SmtpMailGateway(SmtpSettings()),
        push=NoVendorPushGateway(),
        storage=S3StorageGateway(S3Settings()),
    )
    app = create_app(settings, gateways)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.proxy_count)  # type: ignore[method-assign]
    return app


def check_environment() -> None:
    """Exit with one line for each missing or invalid variable."""
    problems = [
        problem
        for settings_class in (ProductionSettings, SmtpSettings, S3Settings)
        for problem in list_settings_problems(settings_class)
    ]
    if problems:
        print("Invalid configuration:", *problems, sep="\n  ", file=sys.stderr)
        sys.exit(CONFIGURATION_ERROR_EXIT_CODE)


def list_settings_problems(settings_class: type[BaseSettings]) -> list[str]:
    try:
        settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        return [f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    return []
