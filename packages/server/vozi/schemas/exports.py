"""Exports of rides and participants."""

from uuid import UUID

from vozi.models.exports import ExportKind, ExportStatus
from vozi.models.users import Locale
from vozi.schemas.base import InputSchema, Schema


class ExportInput(InputSchema):
    kind: ExportKind
    locale: Locale


class FileExportOutput(Schema):
    """`progress` runs from 0 to 1."""

    id: UUID
    status: ExportStatus
    progress: float
