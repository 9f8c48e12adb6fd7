"""The application factory."""

from flask import Flask
from flask_mail import Mail

from vozi.commands import register_commands
from vozi.database import register_database
from vozi.extensions import limiter
from vozi.gateways import Gateways
from vozi.jobs import register_jobs
from vozi.realtime import register_socket
from vozi.routes import register_routes
from vozi.settings import Settings


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = Flask("vozi", static_folder=None)
    app.extensions["settings"] = settings
    app.extensions["gateways"] = gateways
    app.config["RATELIMIT_STORAGE_URI"] = settings.redis_url or "memory://"

    register_database(app, settings.database_url)
    register_routes(app)
    limiter.init_app(app)
    Mail().init_app(app)
    register_socket(app, settings)
    register_jobs(app, settings)
    register_commands(app)
    return app
