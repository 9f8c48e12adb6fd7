"""Sample requests that set an event up, and those that read its set-up."""

from typing import Any
from uuid import uuid4

from dev.factories import create_event, create_match, create_member, create_vehicle
from dev.samples.records import ROSTER_CSV, SampleRecords, build_jpeg
from dev.samples.request import SampleBuilders, SampleRequest
from vozi.clock import get_now
from vozi.models.memberships import Role

EVENT = {
    "name": "Cup",
    "startDate": "2027-07-12",
    "endDate": "2027-07-18",
    "timezone": "Europe/Zagreb",
}
PARTICIPANT = {"name": "Ana Horvat", "email": "ana@example.com", "locale": "hr", "role": "rider"}


def build_stop() -> dict[str, Any]:
    return {"name": f"Terminal {uuid4().hex}", "lat": 45.81, "lng": 15.95, "kind": "airport"}


def build_vehicle() -> dict[str, Any]:
    return {"plate": uuid4().hex[:8], "label": "Van", "seats": 8}


def build_match(data: SampleRecords) -> dict[str, Any]:
    return {
        "title": "Final",
        "stopId": str(data.route[0].id),
        "startsAt": get_now().isoformat(),
        "groupIds": [str(data.group.id)],
    }


def build_service_day(data: SampleRecords) -> dict[str, Any]:
    """Service around the clock, so that it refuses no other sample's ride."""
    return {
        "date": str(data.event.start_date),
        "windows": [{"start": "00:00", "end": "00:00"}],
        "copyToEveryDay": True,
    }


def build_import_answer(data: SampleRecords) -> SampleRequest:
    file_import = data.create_import(ROSTER_CSV.replace(b"Name", b"Unknown header"))
    assert file_import.preview is not None
    question = file_import.preview.questions[0]
    answer = {"questionId": question.id, "value": question.options[0].value}
    return SampleRequest(data.organizer, [file_import.id], json=answer)


SETUP_SAMPLES: SampleBuilders = {
    "list_timezones": lambda data: SampleRequest(data.organizer),
    "create_event": lambda data: SampleRequest(data.organizer, json=EVENT),
    "update_event": lambda data: SampleRequest(
        data.organizer,
        json=EVENT | {"startDate": str(data.event.start_date), "endDate": str(data.event.end_date)},
    ),
    "delete_event": lambda data: SampleRequest(create_member(create_event(), Role.ORGANIZER)),
    "get_event_summary": lambda data: SampleRequest(data.organizer),
    "get_event_code": lambda data: SampleRequest(data.organizer),
    "rotate_event_code": lambda data: SampleRequest(data.organizer),
    "disable_event_code": lambda data: SampleRequest(data.organizer),
    "list_stops": lambda data: SampleRequest(data.rider),
    "create_stop": lambda data: SampleRequest(data.organizer, json=build_stop()),
    "update_stop": lambda data: SampleRequest(
        data.organizer, [data.unused_stop.id], json=build_stop()
    ),
    "delete_stop": lambda data: SampleRequest(data.organizer, [data.unused_stop.id]),
    "upload_stop_photo": lambda data: SampleRequest(
        data.organizer, [data.unused_stop.id], form={"file": build_jpeg()}
    ),
    "delete_stop_photo": lambda data: SampleRequest(data.organizer, [data.unused_stop.id]),
    "create_vehicle": lambda data: SampleRequest(data.organizer, json=build_vehicle()),
    "update_vehicle": lambda data: SampleRequest(
        data.organizer, [create_vehicle(data.event).id], json=build_vehicle()
    ),
    "delete_vehicle": lambda data: SampleRequest(data.organizer, [create_vehicle(data.event).id]),
    "get_service_schedule": lambda data: SampleRequest(data.rider),
    "list_service_days": lambda data: SampleRequest(data.organizer),
    "set_service_day": lambda data: SampleRequest(data.organizer, json=build_service_day(data)),
    "delete_service_day": lambda data: SampleRequest(
        data.organizer, query={"date": str(data.event.end_date)}
    ),
    "list_upcoming_matches": lambda data: SampleRequest(data.rider),
    "list_matches": lambda data: SampleRequest(data.organizer),
    "create_match": lambda data: SampleRequest(data.organizer, json=build_match(data)),
    "update_match": lambda data: SampleRequest(
        data.organizer, [create_match(data.event, stop=data.route[0]).id], json=build_match(data)
    ),
    "delete_match": lambda data: SampleRequest(
        data.organizer, [create_match(data.event, stop=data.route[0]).id]
    ),
}


PEOPLE_SAMPLES: SampleBuilders = {
    "list_participants": lambda data: SampleRequest(data.organizer),
    "get_participant": lambda data: SampleRequest(data.organizer, [data.rider.id]),
    "invite_participant": lambda data: SampleRequest(
        data.organizer, json=PARTICIPANT | {"clientId": str(uuid4())}
    ),
    "edit_participant": lambda data: SampleRequest(
        data.organizer, [data.rider.id], json=PARTICIPANT | {"groupIds": [str(data.group.id)]}
    ),
    "erase_participant": lambda data: SampleRequest(data.organizer, [data.pending_member.id]),
    "deactivate_participant": lambda data: SampleRequest(data.organizer, [data.rider.id]),
    "reactivate_participant": lambda data: SampleRequest(data.organizer, [data.rider.id]),
    "issue_invitation": lambda data: SampleRequest(data.organizer, [data.pending_member.id]),
    "resend_invitation": lambda data: SampleRequest(data.organizer, [data.pending_member.id]),
    "revoke_invitation": lambda data: SampleRequest(data.organizer, [data.pending_member.id]),
    "count_unsent_invitations": lambda data: SampleRequest(data.organizer),
    "send_unsent_invitations": lambda data: SampleRequest(data.organizer),
    "list_groups": lambda data: SampleRequest(data.organizer),
    "create_group": lambda data: SampleRequest(data.organizer, json={"name": uuid4().hex}),
    "rename_group": lambda data: SampleRequest(
        data.organizer, [data.group.id], json={"name": uuid4().hex}
    ),
    "delete_group": lambda data: SampleRequest(data.organizer, [data.group.id]),
    "add_group_member": lambda data: SampleRequest(data.organizer, [data.group.id, data.rider.id]),
    "remove_group_member": lambda data: SampleRequest(
        data.organizer, [data.group.id, data.rider.id]
    ),
}


FILE_SAMPLES: SampleBuilders = {
    "get_import_template": lambda data: SampleRequest(
        data.organizer, query={"kind": "participants", "locale": "en"}
    ),
    "upload_import": lambda data: SampleRequest(
        data.organizer, form={"kind": "participants", "file": ROSTER_CSV}
    ),
    "get_import": lambda data: SampleRequest(data.organizer, [data.create_import().id]),
    "answer_import_question": build_import_answer,
    "confirm_import": lambda data: SampleRequest(
        data.organizer, [data.create_import().id], json={}
    ),
    "cancel_import": lambda data: SampleRequest(data.organizer, [data.create_import().id]),
    "get_report": lambda data: SampleRequest(data.organizer),
    "create_export": lambda data: SampleRequest(
        data.organizer, json={"kind": "participants", "locale": "en"}
    ),
    "get_export": lambda data: SampleRequest(data.organizer, [data.create_export()]),
    "get_export_file": lambda data: SampleRequest(data.organizer, [data.create_export()]),
}
