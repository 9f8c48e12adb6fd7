"""HTTP routes. A view parses, authorizes and calls one service."""

import pkgutil
from importlib import import_module

from flask import Flask, Response, jsonify
from werkzeug.exceptions import MethodNotAllowed

from vozi.errors.requests import convert_exception
from vozi.routes.authorization import authenticate_request
from vozi.routes.request_log import assign_request_id, log_response
from vozi.routes.scheduling import prioritize_changes, select_database_pool
from vozi.routes.socket_admission import SocketAdmission

MAX_BODY_BYTES = 256 * 1024


def register_routes(app: Flask) -> None:
    """Register the `blueprint` of each module in this package."""
    app.config["MAX_CONTENT_LENGTH"] = MAX_BODY_BYTES
    app.url_map.merge_slashes = False
    app.extensions["socket_admission"] = SocketAdmission()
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


def build_error_response(exception: Exception) -> Response:
    error = convert_exception(exception)
    response = jsonify(error.build_body())
    response.status_code = error.status_code
    if isinstance(exception, MethodNotAllowed):
        response.allow.update(exception.valid_methods or [])
    return response
