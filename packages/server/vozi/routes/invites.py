"""Redemption of invite codes."""

from flask import Blueprint

from vozi.errors.access import InvalidCodeError
from vozi.rate_limits import RateLimit
from vozi.routes.api import define_operation
from vozi.routes.authorization import get_user_id
from vozi.schemas.accounts import InviteCodeInput, MembershipOutput
from vozi.services.invite_codes import lock_code_attempts
from vozi.services.participants.redemption import redeem_code

blueprint = Blueprint("invites", __name__)

failed_attempt_limit = RateLimit("invite-codes", "10 per 10 minutes")


@blueprint.post("/invites/redeem")
@define_operation()
def redeem_invite(json: InviteCodeInput) -> MembershipOutput:
    """Join an event with its code or with a personal code."""
    user_id = get_user_id()
    lock_code_attempts(user_id)
    failed_attempt_limit.check_quota()
    try:
        return MembershipOutput.model_validate(redeem_code(user_id, json.code))
    except InvalidCodeError:
        failed_attempt_limit.count_request()
        raise
