"""Groups of participants."""

from uuid import UUID

from vozi.schemas.base import InputSchema, Name, Schema


class GroupInput(InputSchema):
    name: Name


class GroupReferenceOutput(Schema):
    id: UUID
    name: str


class GroupOutput(GroupReferenceOutput):
    member_count: int


class GroupListOutput(Schema):
    items: list[GroupOutput]
