"""A row on its way from cell text to validated values."""

import re
from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID, uuid4

from pydantic import ValidationError
from pydantic.alias_generators import to_snake

from vozi.schemas.base import InputSchema
from vozi.schemas.imports import ImportColumn as Column
from vozi.schemas.imports import ImportProblemCause as Cause
from vozi.schemas.imports import ImportProblemOutput
from vozi.services.imports.text import fold_term, join_lines

# Values by column. A stored record also has its "id".
Values = dict[str, Any]

MAX_SHOWN_LENGTH = 80
# As in #N/A, #NV, #REF!, #DIV/0! and the #### of a narrow column.
FORMULA_ERROR = re.compile(r"#([A-Z/0]+[!?]|N/?[ADV]|#{2,})")
CAUSES_BY_ERROR_TYPE = {"missing": Cause.MISSING_VALUE, "string_too_long": Cause.TOO_LONG}


@dataclass(slots=True, eq=False)
class ImportRow:
    """`values` omits empty cells, so that they leave a stored value as it is."""

    number: int
    cells: dict[Column, str]
    problem: ImportProblemOutput | None = None
    values: Values = field(default_factory=dict)
    # The stored record that the row updates, and the columns in which the two differ.
    record: Values | None = None
    changed_columns: list[str] = field(default_factory=list)
    record_id: UUID = field(default_factory=uuid4)

    def get_text(self, column: Column) -> str:
        return join_lines(self.get_lines(column))

    def get_lines(self, column: Column) -> str:
        text = self.cells.get(column, "")
        if FORMULA_ERROR.fullmatch(text):
            self.report_problem(Cause.FORMULA_ERROR, column, text)
        return text

    def set_value(self, column: Column, value: object) -> None:
        if value:
            self.values[column] = value

    def copy_texts(self, *columns: Column) -> None:
        for column in columns:
            self.set_value(column, self.get_text(column))

    def copy_term(self, column: Column, values_by_name: Mapping[str, str]) -> None:
        """Translate the cell. Unknown text is copied, and so fails validation."""
        text = self.get_text(column)
        self.set_value(column, values_by_name.get(fold_term(text), text))

    def report_problem(self, cause: Cause, column: Column | None = None, value: str = "") -> None:
        """Keep the first problem: later ones often follow from it."""
        if self.problem is None:
            self.problem = ImportProblemOutput(
                cause=cause, column=column, value=truncate_text(value)
            )

    def validate_values(self, schema: type[InputSchema], defaults: Values) -> None:
        """Pass the values through a form's schema. `defaults` fills its other required fields."""
        try:
            details = schema.model_validate(defaults | self.values)
        except ValidationError as error:
            violation = error.errors()[0]
            column = Column(to_snake(str(violation["loc"][0])))
            cause = CAUSES_BY_ERROR_TYPE.get(violation["type"], Cause.INVALID_VALUE)
            value = self.get_text(column) or str(self.values.get(column, ""))
            self.report_problem(cause, column, value)
        else:
            self.values |= {name: value for name, value in details if name in self.values}

    def merge_values(self, defaults: Values) -> Values:
        """Return the record as it will be after the import."""
        return (self.record or defaults) | self.values | {"id": self.record_id}

    def writes_column(self, column: Column) -> bool:
        return column in (self.changed_columns if self.record else self.values)


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_SHOWN_LENGTH else f"{text[:MAX_SHOWN_LENGTH]}…"
