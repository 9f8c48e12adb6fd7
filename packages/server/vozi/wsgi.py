"""The production entry of gunicorn and of `flask --app vozi.wsgi`."""

from vozi.production import create_production_app

app = create_production_app()
