"""Receiving and removing the photo of a user or a stop."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, update

from vozi.clock import get_now
from vozi.database import commit_transaction, db
from vozi.errors.requests import NotFoundError
from vozi.gateways import get_gateways
from vozi.models.photos import Photo
from vozi.models.stops import Stop
from vozi.models.users import User
from vozi.schemas.event_changes import EventResource
from vozi.services.accounts.profiles import publish_profile
from vozi.services.event_changes import publish_event_change
from vozi.services.photos.images import check_image_header
from vozi.services.tasks import enqueue_task

PhotoOwner = User | Stop

UPLOAD_TIMEOUT = timedelta(minutes=10)


def upload_photo(owner: PhotoOwner, content: bytes) -> UUID:
    """Store the original for processing. The current photo stays until that has succeeded."""
    check_image_header(content)
    # The row is committed before the file exists, so that a crash leaves no file without a row.
    photo = Photo(upload_deadline=get_now() + UPLOAD_TIMEOUT)
    db.session.add(photo)
    commit_transaction()
    get_gateways().storage.put_file(photo.storage_key, content)
    lock_owner(owner)
    discard_photos(owner, ~Photo.is_processed)
    db.session.execute(
        update(Photo)
        .filter_by(id=photo.id)
        .values(upload_deadline=None, **build_owner_reference(owner))
    )
    enqueue_task("process_photo", photo.id)
    return photo.id


def remove_photo(owner: PhotoOwner) -> None:
    lock_owner(owner)
    discard_photos(owner)
    set_current_photo(owner, None)


def lock_owner(owner: PhotoOwner) -> None:
    """Serialize changes to the owner's photos until the commit."""
    model = type(owner)
    lock_mode = {"key_share": True}
    if db.session.get(model, owner.id, with_for_update=lock_mode, populate_existing=True) is None:
        raise NotFoundError(resource=model.__name__)


def build_owner_reference(owner: PhotoOwner) -> dict[str, UUID]:
    return {"user_id" if isinstance(owner, User) else "stop_id": owner.id}


def discard_photos(owner: PhotoOwner, *conditions: ColumnElement[bool]) -> None:
    """Detach the photos that match `conditions` from `owner`, so that a task deletes them."""
    db.session.execute(
        update(Photo)
        .filter_by(**build_owner_reference(owner))
        .where(*conditions)
        .values(user_id=None, stop_id=None)
    )
    enqueue_task("delete_orphaned_photos")


def set_current_photo(owner: PhotoOwner, photo_id: UUID | None) -> None:
    owner.photo_id = photo_id
    if isinstance(owner, User):
        publish_profile(owner.id)
    else:
        publish_event_change(owner.event_id, EventResource.STOPS)
