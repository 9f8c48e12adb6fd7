"""The signed-in user's account."""

from flask import Blueprint

from vozi.routes.api import define_operation
from vozi.routes.authorization import get_principal
from vozi.schemas.accounts import AccountOutput, LocaleInput
from vozi.services import accounts

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/me")
@define_operation()
def get_account() -> AccountOutput:
    """Get the user and their memberships, including deactivated ones."""
    return accounts.read_account(get_principal().user_id)


@blueprint.put("/me/locale")
@define_operation()
def set_locale(json: LocaleInput) -> AccountOutput:
    """Set the language of the user's mail and notifications."""
    return accounts.set_locale(get_principal().user_id, json.locale)
