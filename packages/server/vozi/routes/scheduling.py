"""Chooses each request's database pool and priority."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import request

from vozi.database import DatabasePool, use_database_pool
from vozi.priority import priority_gate

POOLS_BY_PATH = {"/pings": DatabasePool.PINGS, "/auth/socket-token": DatabasePool.READS}


def choose_database_pool(environ: WSGIEnvironment) -> DatabasePool:
    if environ["REQUEST_METHOD"] in ("GET", "HEAD"):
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
