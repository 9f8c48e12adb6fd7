"""Redemption of invite codes."""

from flask import Blueprint
from werkzeug import Response

from vozi.errors.access import InvalidCodeError
from vozi.extensions import limiter
from vozi.routes.api import define_operation
from vozi.routes.authorization import get_principal
from vozi.schemas.accounts import InviteCodeInput, MembershipOutput
from vozi.services.invite_codes import lock_code_attempts
from vozi.services.participants.redemption import redeem_code

blueprint = Blueprint("invites", __name__)


def is_unknown_code(response: Response) -> bool:
    return response.status_code == InvalidCodeError.status_code


limit_failed_attempts = limiter.limit("10 per 10 minutes", deduct_when=is_unknown_code)


@blueprint.post("/invites/redeem")
@define_operation()
def redeem_invite(json: InviteCodeInput) -> MembershipOutput:
    """Join an event with its code or with a personal code."""
    user_id = get_principal().user_id
    lock_code_attempts(user_id)
    with limit_failed_attempts:
        return MembershipOutput.model_validate(redeem_code(user_id, json.code))
