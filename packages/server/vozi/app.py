"""The application factory."""

from collections.abc import Callable
from typing import Any

from flask import Flask
from flask_mail import Mail

from vozi.commands import register_commands
from vozi.database import register_database
from vozi.gateways import Gateways
from vozi.jobs import register_jobs
from vozi.rate_limits import RateCounters
from vozi.realtime import register_socket
from vozi.routes import register_routes
from vozi.settings import Settings


class SynchronousFlask(Flask):
    def ensure_sync(self, func: Callable[..., Any]) -> Callable[..., Any]:
        """No view or hook is a coroutine, which Flask would check at every call."""
        return func


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = SynchronousFlask("vozi", static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways
    app.extensions["rate_counters"] = RateCounters(settings.redis_url)

    register_database(app, settings.database_url)
    register_routes(app)
    Mail().init_app(app)
    register_socket(app, settings)
    register_jobs(app, settings)
    register_commands(app)
    return app
