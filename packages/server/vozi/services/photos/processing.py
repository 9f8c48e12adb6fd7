"""The background work on photos: conversion of originals, and deletion of files."""

import logging
from uuid import UUID

from sqlalchemy import or_, select

from vozi.clock import get_now
from vozi.database import db, release_connection
from vozi.errors.uploads import InvalidImageError
from vozi.gateways import get_gateways
from vozi.models.photos import Photo
from vozi.models.stops import Stop
from vozi.models.users import User
from vozi.services.photos.images import convert_to_jpeg
from vozi.services.photos.uploads import PhotoOwner, discard_photos, lock_owner, set_current_photo
from vozi.services.tasks import enqueue_task

logger = logging.getLogger(__name__)

MAX_SIDE_PX_BY_OWNER_TYPE = {User: 400, Stop: 1280}

IS_ORPHANED = Photo.user_id.is_(None) & Photo.stop_id.is_(None)
PENDING_PHOTOS = select(Photo).where(~Photo.is_processed, ~IS_ORPHANED)


def process_photo(photo_id: UUID) -> None:
    """Overwrite the original with the converted image, and make that its owner's photo."""
    photo, owner = find_pending_photo(photo_id), find_owner(photo_id)
    if photo is None or owner is None:
        return
    # The conversion holds no lock: a request that waits for the owner may hold the event lock.
    release_connection()
    content = convert_original(photo, owner)
    lock_owner(owner)
    if find_pending_photo(photo_id) is None:
        return
    if content is None:
        discard_photos(owner, Photo.id == photo.id)
        return
    get_gateways().storage.put_file(photo.storage_key, content)
    photo.is_processed = True
    discard_photos(owner, Photo.id != photo.id)
    set_current_photo(owner, photo.id)


def convert_original(photo: Photo, owner: PhotoOwner) -> bytes | None:
    original = get_gateways().storage.get_file(photo.storage_key)
    try:
        return convert_to_jpeg(original, MAX_SIDE_PX_BY_OWNER_TYPE[type(owner)])
    except InvalidImageError:
        logger.warning("Photo %s has a valid header but cannot be decoded.", photo.id)
        return None


def find_pending_photo(photo_id: UUID) -> Photo | None:
    return db.session.scalar(PENDING_PHOTOS.where(Photo.id == photo_id))


def find_owner(photo_id: UUID) -> PhotoOwner | None:
    user = db.session.scalar(select(User).join(Photo).where(Photo.id == photo_id))
    stop = db.session.scalar(select(Stop).join(Photo).where(Photo.id == photo_id))
    return user or stop


def enqueue_pending_photos() -> None:
    for photo in db.session.scalars(PENDING_PHOTOS):
        enqueue_task("process_photo", photo.id)


def delete_orphaned_photos() -> None:
    """A storage outage rolls the transaction back, so the next run finds the same rows."""
    is_upload_over = or_(Photo.upload_deadline.is_(None), Photo.upload_deadline <= get_now())
    statement = select(Photo).where(IS_ORPHANED, is_upload_over).with_for_update(skip_locked=True)
    for photo in db.session.scalars(statement).all():
        get_gateways().storage.delete_file(photo.storage_key)
        db.session.delete(photo)
