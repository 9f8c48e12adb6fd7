import unicodedata
from base64 import b64decode
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import load_workbook

from tests.support.clients import get_error, sign_in
from tests.support.imports import (
    UploadedImport,
    build_workbook,
    import_file,
    list_pending_members,
    list_problems,
    post_file,
    preview_file,
)
from vozi.models.imports import ImportKind
from vozi.models.users import Locale
from vozi.schemas.imports import MAX_IMPORT_BYTES
from vozi.services.imports.headers import recognize_columns
from vozi.services.imports.sheets import MAX_ROW_COUNT
from vozi.services.imports.vocabulary import TEMPLATE_COLUMNS
from vozi.services.workbooks import write_workbook

SHEET_PATH = "xl/worksheets/sheet1.xml"
TEXT = "name,phone\nŽeljka Čačić,+385 91 555 0101\n"
ROWS = [line.split(",") for line in TEXT.splitlines()]
FORMULA_WORKBOOK = build_workbook(List=[ROWS[0], ["=D2&E2", ROWS[1][1]]])


def edit_workbook(content, old_xml, new_xml, path=SHEET_PATH):
    stream = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(stream, "w", ZIP_DEFLATED) as target:
        assert old_xml in source.read(path).decode()
        for name in source.namelist():
            xml = source.read(name).decode()
            target.writestr(name, xml.replace(old_xml, new_xml, 1) if name == path else xml)
    return stream.getvalue()


def open_shared_sheet(data_url):
    return load_workbook(BytesIO(b64decode(data_url.partition(",")[2]))).active


EQUIVALENT_FILES = {
    "byte order mark": TEXT.encode("utf-8-sig"),
    "UTF-16 with tabs": TEXT.replace(",", "\t").encode("utf-16"),
    "declared delimiter": "sep=;\r\n" + TEXT.replace(",", ";"),
    "carriage returns": TEXT.replace("\n", "\r"),
    "non-breaking spaces": TEXT.replace(" ", "\u00a0"),
    "decomposed diacritics": unicodedata.normalize("NFD", TEXT),
    "leading apostrophe": TEXT.replace("+", "'+"),
    "text formula": TEXT.replace("+385 91 555 0101", '="+385 91 555 0101"'),
    "title with commas": "Cup, Zagreb, July, 2027\n" + TEXT.replace(",", ";"),
    "repeated header": TEXT + "name,phone\n",
    "decorated headers": TEXT.replace("name,phone", "NAME *,Phone (optional):"),
    "notes sheet first": build_workbook(Notes=[["Read this"], ["Send by Friday"]], List=ROWS),
    "hidden sheet": edit_workbook(
        build_workbook(Old=[ROWS[0], ["Ana"]], List=ROWS),
        'state="visible"',
        'state="hidden"',
        "xl/workbook.xml",
    ),
    "wrong declared size": edit_workbook(build_workbook(List=ROWS), 'ref="A1:B2"', 'ref="A1"'),
    "formula with an empty result": edit_workbook(
        build_workbook(List=[*ROWS, ["=D3"]]), "><f>D3</f>", ' t="str"><f>D3</f>'
    ),
    "cached formula result": edit_workbook(
        FORMULA_WORKBOOK, "><f>D2&amp;E2</f><v />", ' t="str"><f>D2</f><v>Željka Čačić</v>'
    ),
}

REFUSED_FILES = {
    "empty": (b"", "no_rows"),
    "only a header": ("name,email\n", "no_rows"),
    "no header": ("Ana,ana@example.com\nIva,iva@example.com", "no_header"),
    "PDF": (b"%PDF-1.7\n1 0 obj\n<< >>\nendobj\n", "unsupported_format"),
    "PNG": (b"\x89PNG\r\n\x1a\n" + bytes(64), "unsupported_format"),
    "XLS": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(512), "legacy_workbook"),
    "calendar": ("BEGIN:VCALENDAR\nEND:VCALENDAR", "unexpected_calendar"),
    "truncated XLSX": (build_workbook(List=ROWS)[:2000], "damaged_file"),
    "unclosed quote": ('name\n"Ana\nIva\n', "unbalanced_quotes"),
    "one row too many": ("name\n" + "Ana\n" * (MAX_ROW_COUNT + 1), "too_many_rows"),
    "expanding XLSX": (
        edit_workbook(build_workbook(List=ROWS), "</row>", "<c/>" * 500_000 + "</row>"),
        "workbook_too_large",
    ),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_saved_form_gives_the_same_row(organizer, name):
    preview = preview_file(organizer, "participants", EQUIVALENT_FILES[name])

    [row] = preview["newRows"]
    assert [row["label"], row["changes"][0]["value"]] == ROWS[1]


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_unusable_file_is_refused_with_its_cause(organizer, name):
    content, expected_cause = REFUSED_FILES[name]

    state = UploadedImport(organizer, "participants", content).get_state()

    assert state["refusal"]["cause"] == expected_cause


def test_oversized_file_returns_413(event, organizer):
    response = post_file(sign_in(organizer), event.id, "stops", bytes(MAX_IMPORT_BYTES + 1))

    assert get_error(response) == (413, "file_too_large")


def test_formula_without_a_cached_result_is_a_problem(organizer):
    preview = preview_file(organizer, "participants", FORMULA_WORKBOOK)

    assert list_problems(preview) == [(2, "formula_error", "name", "#N/A")]


def test_row_number_counts_title_and_empty_rows(organizer):
    content = build_workbook(List=[["Roster"], [], ["name", "phone"], [], ["Ana", 385915550101]])

    preview = preview_file(organizer, "participants", content)

    assert list_problems(preview) == [(5, "numeric_phone", "phone", "385915550101")]


def test_merged_cell_applies_to_each_of_its_rows(organizer):
    workbook = build_workbook(List=[["name", "team"], ["Ana", "Croatia"], ["Iva"], ["Jörg"]])
    merged_cells = '</sheetData><mergeCells><mergeCell ref="B2:B3"/></mergeCells>'

    import_file(organizer, "participants", edit_workbook(workbook, "</sheetData>", merged_cells))

    assert [member.name for member in list_pending_members() if member.groups] == ["Ana", "Iva"]


def test_short_german_list_keeps_its_letters(organizer):
    content = "name,email\r\nAnna Weiß,a@example.com".encode("cp1252")

    assert preview_file(organizer, "participants", content)["newRows"][0]["label"] == "Anna Weiß"


def test_separator_line_is_not_a_participant(organizer):
    preview = preview_file(organizer, "participants", TEXT + "-----")

    assert list_problems(preview) == [(3, "invalid_value", "name", "-----")]


def test_total_is_not_a_participant(organizer):
    preview = preview_file(organizer, "participants", TEXT + "Ukupno: 1")

    assert list_problems(preview) == [(3, "summary_row", None, "Ukupno: 1")]


def test_preview_lists_the_ignored_columns(organizer):
    preview = preview_file(organizer, "participants", "No.,name,Shirt size\n1,Ana,M")

    assert preview["ignoredHeaders"] == ["No.", "Shirt size"]


def test_unrecognized_required_column_follows_the_answer(organizer):
    upload = UploadedImport(organizer, "participants", "Broj;Sportaš\n1;Ana")

    upload.answer_question("B: Sportaš")

    assert [row["label"] for row in upload.get_preview()["newRows"]] == ["Ana"]


def test_choice_between_similar_sheets_follows_the_answer(organizer):
    content = build_workbook(Men=[["name"], ["Ivan"]], Women=[["name"], ["Ana"]])
    upload = UploadedImport(organizer, "participants", content)

    upload.answer_question("Women")

    assert [row["label"] for row in upload.get_preview()["newRows"]] == ["Ana"]


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize("kind", ImportKind)
def test_every_template_column_is_recognized(event, organizer, kind, locale):
    response = sign_in(organizer).get(
        f"/events/{event.id}/import-template", query_string={"kind": kind, "locale": locale}
    )

    [headers] = open_shared_sheet(response.json["dataUrl"]).values
    assert set(recognize_columns(headers, kind)) == set(TEMPLATE_COLUMNS[kind])


def test_written_text_does_not_become_a_formula():
    shared_file = write_workbook("List", ["Note"], [["=1+1"]])

    cell = open_shared_sheet(shared_file.data_url)["A2"]
    assert (cell.value, cell.data_type) == ("=1+1", "s")
