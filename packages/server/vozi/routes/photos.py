"""Profile and stop photos."""

from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from vozi.models.memberships import Membership, Role
from vozi.models.stops import Stop
from vozi.routes.api import define_operation
from vozi.routes.authorization import get_user_id, require_role
from vozi.routes.uploads import limit_file_size
from vozi.schemas.photos import MAX_PHOTO_BYTES, PhotoInput, PhotoOutput, PhotoUploadOutput
from vozi.services.access import get_event_record
from vozi.services.accounts.profiles import get_user
from vozi.services.photos.reading import read_photo
from vozi.services.photos.uploads import remove_photo, upload_photo

blueprint = Blueprint("photos", __name__)


@blueprint.get("/photos/<uuid:photo_id>")
@define_operation()
def get_photo(photo_id: UUID) -> PhotoOutput:
    """Get the user's own photo, or that of a member or stop of one of their events."""
    return read_photo(get_user_id(), photo_id)


@blueprint.put("/me/photo")
@limit_file_size(MAX_PHOTO_BYTES)
@define_operation(HTTPStatus.ACCEPTED)
def upload_profile_photo(form: PhotoInput) -> PhotoUploadOutput:
    """Upload the user's photo."""
    user = get_user(get_user_id())
    return PhotoUploadOutput(photo_id=upload_photo(user, form.file.read()))


@blueprint.delete("/me/photo")
@define_operation()
def delete_profile_photo() -> None:
    """Remove the user's photo."""
    remove_photo(get_user(get_user_id()))


@blueprint.put("/events/<uuid:event_id>/stops/<uuid:stop_id>/photo")
@require_role(Role.ORGANIZER)
@limit_file_size(MAX_PHOTO_BYTES)
@define_operation(HTTPStatus.ACCEPTED)
def upload_stop_photo(actor: Membership, stop_id: UUID, form: PhotoInput) -> PhotoUploadOutput:
    """Upload a photo of the stop's meeting point."""
    stop = get_event_record(Stop, actor.event_id, stop_id)
    return PhotoUploadOutput(photo_id=upload_photo(stop, form.file.read()))


@blueprint.delete("/events/<uuid:event_id>/stops/<uuid:stop_id>/photo")
@require_role(Role.ORGANIZER)
@define_operation()
def delete_stop_photo(actor: Membership, stop_id: UUID) -> None:
    """Remove the stop's photo."""
    remove_photo(get_event_record(Stop, actor.event_id, stop_id))
