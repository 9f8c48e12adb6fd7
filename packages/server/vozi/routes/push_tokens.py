"""Registration of a device for push notifications."""

from flask import Blueprint

from vozi.rate_limits import RateLimit
from vozi.routes.api import define_operation
from vozi.routes.authorization import get_user_id
from vozi.schemas.notifications import PushTokenInput
from vozi.services.notifications import delivery

blueprint = Blueprint("push_tokens", __name__)


@blueprint.put("/me/push-token")
@RateLimit("push-tokens", "10 per minute")
@define_operation()
def register_push_token(json: PushTokenInput) -> None:
    """Pass a device's token to the push gateway."""
    delivery.register_push_token(get_user_id(), json.token)
