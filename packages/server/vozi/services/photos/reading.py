"""Serves a photo to those who share an event with its owner."""

from base64 import b64encode
from uuid import UUID

from sqlalchemy import select

from vozi.database import db, release_connection
from vozi.errors.requests import NotFoundError
from vozi.errors.uploads import PhotoNotReadyError
from vozi.gateways import get_gateways
from vozi.models.memberships import Membership
from vozi.models.photos import Photo
from vozi.models.stops import Stop
from vozi.schemas.photos import PhotoOutput
from vozi.services.queries import has_row


def read_photo(user_id: UUID, photo_id: UUID) -> PhotoOutput:
    photo = db.session.get(Photo, photo_id)
    if photo is None or not can_read_photo(user_id, photo):
        raise NotFoundError(resource="Photo")
    if not photo.is_processed:
        raise PhotoNotReadyError
    release_connection()
    content = get_gateways().storage.get_file(photo.storage_key)
    return PhotoOutput(data_url=f"data:image/jpeg;base64,{b64encode(content).decode()}")


def can_read_photo(user_id: UUID, photo: Photo) -> bool:
    if photo.user_id == user_id:
        return True
    if photo.user_id is None:
        owner_event_ids = select(Stop.event_id).filter_by(id=photo.stop_id)
    else:
        owner_event_ids = select(Membership.event_id).filter_by(user_id=photo.user_id)
    return has_row(
        Membership.user_id == user_id, Membership.active, Membership.event_id.in_(owner_event_ids)
    )
