"""Uploads files through the API, and builds them."""

from io import BytesIO

from openpyxl import Workbook
from sqlalchemy import select

from tests.support.clients import sign_in
from vozi.database import db
from vozi.models.memberships import Membership


class UploadedImport:
    """An uploaded file. `content` is bytes, or text that is sent as UTF-8."""

    def __init__(self, organizer, kind, content):
        self.client = sign_in(organizer)
        response = post_file(self.client, organizer.event_id, kind, content)
        assert response.status_code == 202, response.json
        self.path = f"/events/{organizer.event_id}/imports/{response.json['id']}"

    def get_state(self):
        return self.client.get(self.path).json

    def get_preview(self):
        state = self.get_state()
        assert state["status"] == "previewed", state
        return state["preview"]

    def answer_question(self, option_label):
        """Choose an option of the last question."""
        question = self.get_preview()["questions"][-1]
        values = {option["label"]: option["value"] for option in question["options"]}
        answer = {"questionId": question["id"], "value": values[option_label]}
        assert self.client.post(f"{self.path}/answers", json=answer).status_code == 202

    def post_confirmation(self, sends_invitations=False):
        body = {"sendsInvitations": sends_invitations}
        response = self.client.post(f"{self.path}/confirm", json=body)
        db.session.expire_all()
        return response


def post_file(client, event_id, kind, content):
    stream = BytesIO(content.encode() if isinstance(content, str) else content)
    return client.post(f"/events/{event_id}/imports", data={"kind": kind, "file": (stream, "list")})


def preview_file(organizer, kind, content):
    return UploadedImport(organizer, kind, content).get_preview()


def import_file(organizer, kind, content, sends_invitations=False):
    upload = UploadedImport(organizer, kind, content)
    assert upload.post_confirmation(sends_invitations).status_code == 202, upload.get_state()
    state = upload.get_state()
    assert state["status"] == "applied", state
    return state["result"]


def get_counts(outcome):
    """Return the row counts of a preview or a result that are not zero."""
    names = ("new", "updated", "unchanged", "problem")
    return {name: outcome[f"{name}Count"] for name in names if outcome[f"{name}Count"]}


def list_problems(preview):
    """List the row number, cause, column and value of each problem."""
    return [(row["number"], *row["problem"].values()) for row in preview["problemRows"]]


def list_pending_members():
    statement = select(Membership).filter_by(user_id=None)
    return sorted(db.session.scalars(statement), key=lambda row: (row.name, row.email or ""))


def build_workbook(**rows_by_sheet):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for title, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(title)
        for row in rows:
            sheet.append(row)
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()
