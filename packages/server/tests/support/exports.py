"""Requests exports and opens their workbooks."""

from base64 import b64decode
from io import BytesIO

from openpyxl import load_workbook

from tests.support.clients import sign_in


def start_export(organizer, kind="rides", locale="en"):
    """Return the path of the new export."""
    path = f"/events/{organizer.event_id}/exports"
    response = sign_in(organizer).post(path, json={"kind": kind, "locale": locale})
    assert response.status_code == 202
    return f"{path}/{response.json['id']}"


def download_export(organizer, kind, locale="en"):
    response = sign_in(organizer).get(f"{start_export(organizer, kind, locale)}/file")
    return b64decode(response.json["dataUrl"].partition(",")[2])


def export_sheet(organizer, kind, locale="en"):
    return load_workbook(BytesIO(download_export(organizer, kind, locale))).active


def export_records(organizer, kind, locale="en"):
    """Return each row as a dictionary by header."""
    headers, *rows = export_sheet(organizer, kind, locale).values
    return [dict(zip(headers, row, strict=True)) for row in rows]
