"""Receiving and removing the photo of a user or a stop."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, update

from vozi.database import db, release_connection
from vozi.gateways import get_gateways
from vozi.models.photos import Photo
from vozi.models.stops import Stop
from vozi.models.users import User
from vozi.schemas.event_changes import EventResource
from vozi.services.accounts import publish_account
from vozi.services.event_changes import publish_event_change
from vozi.services.photos.images import check_image_header
from vozi.services.tasks import enqueue_task

PhotoOwner = User | Stop


def upload_photo(owner: PhotoOwner, content: bytes) -> UUID:
    """Store the original for processing. The current photo stays until that has succeeded."""
    check_image_header(content)
    photo = Photo(id=uuid4(), **build_owner_reference(owner))
    release_connection()
    get_gateways().storage.put_file(photo.storage_key, content)
    lock_owner(owner)
    discard_photos(owner, ~Photo.is_processed)
    db.session.add(photo)
    enqueue_task("process_photo", photo.id)
    return photo.id


def remove_photo(owner: PhotoOwner) -> None:
    lock_owner(owner)
    discard_photos(owner)
    set_current_photo(owner, None)


def lock_owner(owner: PhotoOwner) -> None:
    """Serialize changes to the owner's photos until the commit."""
    db.session.refresh(owner, with_for_update={"key_share": True})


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
        publish_account(owner.id)
    else:
        publish_event_change(owner.event_id, EventResource.STOPS)
