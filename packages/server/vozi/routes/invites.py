"""Redemption of invite codes."""

from flask import Blueprint
from werkzeug import Response

from vozi.errors.access import InvalidCodeError
from vozi.extensions import limiter
from vozi.routes.api import define_operation
from vozi.routes.authorization import get_principal
from vozi.schemas.accounts import InviteCodeInput, MembershipOutput
from vozi.services.redemption import redeem_code

blueprint = Blueprint("invites", __name__)


def is_unknown_code(response: Response) -> bool:
    return response.status_code == InvalidCodeError.status_code


@blueprint.post("/invites/redeem")
@limiter.limit("10 per 10 minutes", deduct_when=is_unknown_code)
@define_operation()
def redeem_invite(json: InviteCodeInput) -> MembershipOutput:
    """Join an event with its code or with a personal code."""
    return MembershipOutput.model_validate(redeem_code(get_principal().user_id, json.code))
