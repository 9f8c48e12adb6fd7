"""Counts the SQL statements of a request."""

from unittest.mock import patch

from vozi.database import db


def count_queries(client, path):
    dialect = db.get_engine("reads").dialect
    with patch.object(dialect, "do_execute", wraps=dialect.do_execute) as execute:
        response = client.get(path)
    assert response.status_code == 200
    assert execute.call_count > 0
    return execute.call_count
