"""The base schemas, and the constrained types that all input uses."""

from datetime import UTC, date, datetime
from typing import Annotated, ClassVar

from email_validator import validate_email
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from vozi.models.vehicles import MAX_SEATS

MAX_EMAIL_LENGTH = 254


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


class InputSchema(Schema):
    """A request body, query string or socket payload."""

    # With from_attributes, a JSON scalar would pass as an object without fields.
    model_config = ConfigDict(from_attributes=False)


class SocketEvent(Schema):
    """A payload that the server emits under `event_name`."""

    event_name: ClassVar[str]


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


def normalize_email(address: str) -> str:
    """Check the syntax only. Flask-Mail cannot send to a local part that is not ASCII."""
    return validate_email(address, check_deliverability=False, allow_smtputf8=False).normalized


# PostgreSQL cannot store NUL.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
Name = Annotated[Text, Field(min_length=1, max_length=120)]
SearchText = Annotated[Text, Field(max_length=100)]
Email = Annotated[Text, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(normalize_email)]
# 5 to 20 digits, an optional leading plus, and the separators that people write.
Phone = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, max_length=40, pattern=r"^\(?\+?([\s()/.–-]*[0-9]){5,20}\)?$"
    ),
]
SeatCount = Annotated[int, Field(ge=1, le=MAX_SEATS)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

# The bounds keep timezone conversion and date arithmetic from overflowing.
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
]
