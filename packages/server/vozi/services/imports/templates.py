"""Empty workbooks with the columns that an import reads."""

from vozi.models.imports import ImportKind
from vozi.models.users import Locale
from vozi.schemas.files import SharedFileOutput
from vozi.schemas.imports import ImportColumn as Column
from vozi.services.imports.vocabulary import KIND_TERMS, TEMPLATE_COLUMNS, list_headers
from vozi.services.workbooks import write_workbook

# Excel would drop a leading zero or plus, or read a decimal point as a thousands separator.
TEXT_COLUMNS = (Column.PHONE, Column.PLATE, Column.LAT, Column.LNG)


def build_template(kind: ImportKind, locale: Locale) -> SharedFileOutput:
    columns = TEMPLATE_COLUMNS[kind]
    text_columns = [column for column in columns if column in TEXT_COLUMNS]
    return write_workbook(
        KIND_TERMS[kind].get_name(locale),
        list_headers(kind, columns, locale),
        rows=[],
        text_headers=list_headers(kind, text_columns, locale),
    )
