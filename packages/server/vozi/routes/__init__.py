"""HTTP routes. A view parses, authorizes and calls one service."""

import pkgutil
from collections.abc import Iterable
from importlib import import_module
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, jsonify, request
from werkzeug.exceptions import MethodNotAllowed

from vozi.database import DatabasePool, use_database_pool
from vozi.errors.requests import convert_exception
from vozi.priority import priority_gate
from vozi.routes.authorization import authenticate_request
from vozi.routes.request_log import assign_request_id, log_response

MAX_BODY_BYTES = 256 * 1024
POOLS_BY_PATH = {"/pings": DatabasePool.PINGS, "/auth/socket-token": DatabasePool.READS}


def register_routes(app: Flask) -> None:
    """Register the `blueprint` of each module in this package."""
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.url_map.merge_slashes = False
    app.wsgi_app = prioritize_changes(app.wsgi_app)  # type: ignore[assignment, method-assign]
    app.before_request(assign_request_id)
    app.before_request(select_database_pool)
    app.before_request(authenticate_request)
    app.after_request(log_response)
    app.register_error_handler(Exception, build_error_response)
    for module_info in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        module = import_module(module_info.name)
        if hasattr(module, "blueprint"):
            app.register_blueprint(module.blueprint)


def choose_database_pool(environ: WSGIEnvironment) -> DatabasePool:
    if environ["REQUEST_METHOD"] == "GET":
        return DatabasePool.READS
    return POOLS_BY_PATH.get(environ["PATH_INFO"], DatabasePool.DEFAULT)


def select_database_pool() -> None:
    use_database_pool(choose_database_pool(request.environ))


def prioritize_changes(application: WSGIApplication) -> WSGIApplication:
    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if choose_database_pool(environ) is DatabasePool.DEFAULT:
            with priority_gate.prioritize_change():
                return application(environ, start_response)
        priority_gate.wait_for_changes()
        return application(environ, start_response)

    return handle_request


def build_error_response(exception: Exception) -> Response:
    error = convert_exception(exception)
    response = jsonify(error.build_body())
    response.status_code = error.status_code
    if isinstance(exception, MethodNotAllowed):
        response.allow.update(exception.valid_methods or [])
    return response
