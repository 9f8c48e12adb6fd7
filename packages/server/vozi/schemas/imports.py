"""Imports of participants, vehicles, stops and matches."""

from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from vozi.models.imports import ImportKind, ImportStatus
from vozi.schemas.base import InputSchema, Schema, Text
from vozi.schemas.files import FileQuery
from vozi.schemas.uploads import BYTES_PER_MEGABYTE, UploadedFile

MAX_IMPORT_BYTES = 10 * BYTES_PER_MEGABYTE


class ImportColumn(StrEnum):
    """A column that a form also has has the name of the form's field as its value."""

    NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    EMAIL = auto()
    PHONE = auto()
    ROLE = auto()
    GROUPS = auto()
    LOCALE = auto()
    CODE = auto()
    STATUS = auto()
    PLATE = auto()
    LABEL = auto()
    SEATS = auto()
    DRIVER = "driver_membership_id"
    LAT = auto()
    LNG = auto()
    KIND = auto()
    MEETING_NOTE = auto()
    TITLE = auto()
    HOME_TEAM = auto()
    AWAY_TEAM = auto()
    STARTS_AT = auto()
    DATE = auto()
    TIME = auto()
    STOP = "stop_id"
    CALENDAR_UID = auto()


class ImportRefusalCause(StrEnum):
    UNSUPPORTED_FORMAT = auto()
    LEGACY_WORKBOOK = auto()
    UNEXPECTED_CALENDAR = auto()
    DAMAGED_FILE = auto()
    UNBALANCED_QUOTES = auto()
    WORKBOOK_TOO_LARGE = auto()
    TOO_MANY_ROWS = auto()
    NO_HEADER = auto()
    NO_ROWS = auto()
    PROCESSING_FAILED = auto()


class ImportProblemCause(StrEnum):
    MISSING_VALUE = auto()
    INVALID_VALUE = auto()
    TOO_LONG = auto()
    FORMULA_ERROR = auto()
    EXTRA_CELLS = auto()
    SUMMARY_ROW = auto()
    DUPLICATE_KEY = auto()
    AMBIGUOUS_KEY = auto()
    NUMERIC_PHONE = auto()
    ROLE_IN_USE = auto()
    OWN_ROLE = auto()
    UNKNOWN_DRIVER = auto()
    AMBIGUOUS_DRIVER = auto()
    UNKNOWN_STOP = auto()
    UNKNOWN_TIMEZONE = auto()
    CLOCK_CHANGE = auto()
    ALL_DAY_ENTRY = auto()
    CANCELLED_ENTRY = auto()
    RECURRING_ENTRY = auto()


class ImportQuestionKind(StrEnum):
    SHEET = auto()
    COLUMN = auto()
    DATE_ORDER = auto()
    STOP = auto()


class ImportTemplateQuery(FileQuery):
    kind: ImportKind


class ImportInput(InputSchema):
    kind: ImportKind
    file: UploadedFile = Field(json_schema_extra={"maxLength": MAX_IMPORT_BYTES})


class ImportAnswerInput(InputSchema):
    question_id: Text = Field(max_length=100)
    value: Text = Field(max_length=100)


class ImportConfirmationInput(InputSchema):
    sends_invitations: bool = False


class ImportOptionOutput(Schema):
    value: str
    label: str


class ImportQuestionOutput(Schema):
    """`subject` is the venue or the date as written; `column` is the one that is missing."""

    id: str
    kind: ImportQuestionKind
    subject: str
    column: ImportColumn | None
    options: list[ImportOptionOutput]
    answer: str | None


class ImportProblemOutput(Schema):
    """`value` is the offending text, or for `duplicate_key` the number of the other row."""

    cause: ImportProblemCause
    column: ImportColumn | None
    value: str


class ImportChangeOutput(Schema):
    column: ImportColumn
    previous_value: str
    value: str


class ImportRowOutput(Schema):
    """In a calendar, `number` counts the entries."""

    number: int
    label: str
    changes: list[ImportChangeOutput]
    problem: ImportProblemOutput | None


class ImportCountsOutput(Schema):
    new_count: int
    updated_count: int
    unchanged_count: int
    problem_count: int
    new_group_count: int
    invitation_count: int


class ImportPreviewOutput(ImportCountsOutput):
    """The lists are truncated; the counts are not. `timezone` is set if a time had no zone."""

    is_calendar: bool
    timezone: str | None
    questions: list[ImportQuestionOutput]
    ignored_headers: list[str]
    new_group_names: list[str]
    new_rows: list[ImportRowOutput]
    updated_rows: list[ImportRowOutput]
    problem_rows: list[ImportRowOutput]


class ImportRefusalOutput(Schema):
    """`number` is the row limit for `too_many_rows`, and the row for `unbalanced_quotes`."""

    cause: ImportRefusalCause
    number: int | None


class FileImportOutput(Schema):
    """The last preview stays while an answer or the confirmation is being processed."""

    id: UUID
    status: ImportStatus
    preview: ImportPreviewOutput | None = None
    refusal: ImportRefusalOutput | None = None
    result: ImportCountsOutput | None = None
