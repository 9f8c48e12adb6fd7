"""The signed-in user's account."""

from flask import Blueprint, Response

from vozi.rate_limits import RateLimit
from vozi.routes.api import define_operation
from vozi.routes.authorization import allow_anonymous, get_user_id
from vozi.routes.pages import render_page
from vozi.schemas.accounts import AccountOutput, LocaleInput, LocationDefaultInput, ProfileInput
from vozi.services.accounts import deletion, profiles

blueprint = Blueprint("accounts", __name__)


@blueprint.get("/me")
@define_operation()
def get_account() -> AccountOutput:
    """Get the user and their memberships, including deactivated ones."""
    return profiles.read_account(get_user_id())


@blueprint.put("/me/locale")
@define_operation()
def set_locale(json: LocaleInput) -> AccountOutput:
    """Set the language of the user's mail and notifications."""
    return profiles.set_locale(get_user_id(), json.locale)


@blueprint.put("/me/profile")
@define_operation()
def update_profile(json: ProfileInput) -> AccountOutput:
    """Set the name and phone number that appear on the user's rides."""
    return profiles.update_profile(get_user_id(), json)


@blueprint.put("/me/location-default")
@define_operation()
def set_location_default(json: LocationDefaultInput) -> AccountOutput:
    """Set whether the user's new rides start with location sharing on."""
    return profiles.set_location_default(get_user_id(), json.share_location_default)


@blueprint.put("/me/deletion-request")
@RateLimit("deletion-requests", "10 per hour")
@define_operation()
def request_deletion() -> AccountOutput:
    """Schedule the erasure of the user's data. Repeating the request keeps its date."""
    return deletion.request_deletion(get_user_id())


@blueprint.delete("/me/deletion-request")
@define_operation()
def withdraw_deletion() -> AccountOutput:
    """Withdraw the deletion request."""
    return deletion.withdraw_deletion(get_user_id())


@blueprint.get("/data-deletion")
@allow_anonymous
def show_deletion_page() -> Response:
    """Explain data deletion; the app's Google Play listing must link to such a page."""
    return render_page("data_deletion.html")
