"""Sample requests about sessions and the user's account."""

from dev.factories import create_invitation
from dev.samples.records import SampleRecords, build_jpeg
from dev.samples.request import SampleBuilders, SampleRequest
from vozi.database import commit_transaction
from vozi.services.sessions import create_nonce


def build_sign_in(data: SampleRecords) -> SampleRequest:
    nonce = create_nonce()
    commit_transaction()
    id_token = data.identity_provider.sign_id_token(sub="sample", nonce=nonce)
    return SampleRequest(data.organizer, json={"idToken": id_token, "nonce": nonce})


ACCOUNT_SAMPLES: SampleBuilders = {
    "check_health": lambda data: SampleRequest(data.organizer),
    "check_readiness": lambda data: SampleRequest(data.organizer),
    "create_nonce": lambda data: SampleRequest(data.organizer),
    "create_session": build_sign_in,
    "delete_session": lambda data: SampleRequest(data.rider),
    "create_socket_token": lambda data: SampleRequest(data.rider),
    "redeem_invite": lambda data: SampleRequest(
        data.rider, json={"code": create_invitation(data.event).code}
    ),
    "get_account": lambda data: SampleRequest(data.rider),
    "set_locale": lambda data: SampleRequest(data.rider, json={"locale": "hr"}),
    "update_profile": lambda data: SampleRequest(
        data.rider, json={"displayName": "Ana", "phone": None}
    ),
    "set_location_default": lambda data: SampleRequest(
        data.rider, json={"shareLocationDefault": True}
    ),
    "register_push_token": lambda data: SampleRequest(data.rider, json={"token": "sample"}),
    "request_deletion": lambda data: SampleRequest(data.rider),
    "withdraw_deletion": lambda data: SampleRequest(data.rider),
    "upload_profile_photo": lambda data: SampleRequest(data.rider, form={"file": build_jpeg()}),
    "delete_profile_photo": lambda data: SampleRequest(data.rider),
    "get_photo": lambda data: SampleRequest(data.rider, [data.create_photo()]),
}
