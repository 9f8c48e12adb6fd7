"""A member, as other members of the event see them."""

from uuid import UUID

from vozi.schemas.base import Schema


class PersonOutput(Schema):
    """`name` is null when the person's data was erased or they never gave one."""

    membership_id: UUID
    name: str | None
    photo_id: UUID | None


class ContactOutput(PersonOutput):
    phone: str | None
    active: bool
