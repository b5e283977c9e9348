import csv

import pytest
from hypothesis import given
from hypothesis import strategies as st
from openpyxl import load_workbook

from nadeuri.content.sheet_format import SheetRow, escape_formula, unescape_formula

FRENCH_FILE = "text/fr/places/seoul.json"
FRENCH_TEXT = {"name": "Musée", "summary": 'À voir ; "vraiment",\nsans hésiter.'}


@pytest.fixture(autouse=True)
def translated_place(content):
    content.add_place("museum")
    content.add_text("fr", "places/seoul", "museum", **FRENCH_TEXT)


@pytest.fixture
def export_rows(run_command, tmp_path):
    def export_and_read(language="fr"):
        path = tmp_path / "exported.csv"
        run_command("content", "export-translations", language, path, "--overwrite")
        with path.open(encoding="utf-8-sig", newline="") as file:
            return [SheetRow(**row) for row in csv.DictReader(file)]

    return export_and_read


@pytest.fixture
def import_rows(run_command, tmp_path):
    def write_and_import(*rows, preamble=(), delimiter=","):
        path = tmp_path / "edited.csv"
        with path.open("w", encoding="utf-8-sig", newline="") as file:
            csv.writer(file, delimiter=delimiter).writerows([*preamble, SheetRow._fields, *rows])
        return run_command("content", "import-translations", path)

    return write_and_import


@pytest.fixture
def name_row(export_rows):
    return export_rows()[0]


def read_french_name(content):
    return content.read_json(FRENCH_FILE)["museum"]["name"]


@pytest.mark.parametrize("file_name", ["sheet.csv", "sheet.xlsx"])
@pytest.mark.parametrize("name", ["Musée", "=1+1", "-요", "'=quoted", "007"])
def test_unedited_sheet_changes_nothing(run_command, content, tmp_path, file_name, name):
    content.add_text("fr", "places/seoul", "museum", name=name)
    run_command("content", "export-translations", "fr", tmp_path / file_name)

    result = run_command("content", "import-translations", tmp_path / file_name)

    assert result.stdout.startswith("0 updated, 0 reviewed, 0 skipped")


def test_export_covers_every_domain(export_rows, content):
    content.add_text("en", "help", "police", title="Police")

    assert {row.domain for row in export_rows()} == {"places", "help"}


def test_export_does_not_replace_an_existing_sheet(run_command, tmp_path):
    path = tmp_path / "sheet.csv"
    path.write_text("corrections")

    result = run_command("content", "export-translations", "fr", path)

    assert (result.exit_code, path.read_text()) == (1, "corrections")


def test_exported_csv_cell_is_not_a_formula(export_rows, content):
    content.add_text("fr", "places/seoul", "museum", name="=1+1")

    assert export_rows()[0].translation == "'=1+1"


def test_exported_xlsx_cell_is_not_a_formula(run_command, content, tmp_path):
    content.add_text("fr", "places/seoul", "museum", name="=1+1")

    run_command("content", "export-translations", "fr", tmp_path / "sheet.xlsx")

    assert load_workbook(tmp_path / "sheet.xlsx").active["G2"].data_type == "s"


@given(st.text(alphabet="'=+-@a "))
def test_formula_escape_is_reversible(text):
    assert unescape_formula(escape_formula(text)) == text


def test_correction_replaces_only_its_text(import_rows, name_row, content):
    import_rows(name_row._replace(translation="Le musée"))

    assert content.read_json(FRENCH_FILE) == {"museum": {**FRENCH_TEXT, "name": "Le musée"}}


def test_import_is_repeatable(import_rows, name_row):
    edited_row = name_row._replace(translation="Le musée")
    import_rows(edited_row)

    assert import_rows(edited_row).stdout.startswith("0 updated")


def test_first_translation_creates_the_language_file(export_rows, import_rows, content):
    import_rows(export_rows("ja")[0]._replace(translation="博物館"))

    assert content.read_json("text/ja/places/seoul.json") == {"museum": {"name": "博物館"}}


def test_sheet_as_a_spreadsheet_saves_it_reads_like_a_clean_one(import_rows, name_row, content):
    edited_row = name_row._replace(language="FR", domain="Places", translation=" Le musée ")

    import_rows([""] * 9, edited_row, [], preamble=[["Relecture"], []], delimiter=";")

    assert read_french_name(content) == "Le musée"


def test_empty_cell_keeps_the_stored_text(import_rows, name_row, content):
    import_rows(name_row._replace(translation=""))

    assert read_french_name(content) == "Musée"


def test_review_mark_appears_in_the_next_export(export_rows, import_rows, name_row):
    import_rows(name_row._replace(translation="Le musée", reviewed="Yes"))

    assert [row.reviewed for row in export_rows()] == ["yes", ""]


def test_no_removes_a_review(export_rows, import_rows, name_row):
    import_rows(name_row._replace(reviewed="yes"))

    import_rows(name_row._replace(reviewed="no"))

    assert export_rows()[0].reviewed == ""


@pytest.mark.parametrize("language", ["fr", "en"])
def test_later_edit_voids_a_review(export_rows, import_rows, name_row, content, language):
    import_rows(name_row._replace(reviewed="yes"))

    content.add_text(language, "places/seoul", "museum", name="Galerie")

    assert export_rows()[0].reviewed == ""


def test_reviewed_text_is_exempt_from_language_checks(import_rows, name_row, run_command):
    import_rows(name_row._replace(translation="Musée 한글", reviewed="yes"))

    assert run_command("content", "check", "--only", "places", "--language", "fr").exit_code == 0


def test_outdated_row_does_not_revert_newer_text(import_rows, name_row, content):
    content.add_text("fr", "places/seoul", "museum", name="Nouveau musée")

    import_rows(name_row)

    assert read_french_name(content) == "Nouveau musée"


def test_text_edited_in_both_sheet_and_file_is_a_conflict(import_rows, name_row, content):
    content.add_text("fr", "places/seoul", "museum", name="Nouveau musée")

    result = import_rows(name_row._replace(translation="Le musée"))

    assert "changed to 'Nouveau musée' after the export" in result.stderr


@pytest.mark.parametrize(
    ("overrides", "expected_problem"),
    [
        ({"id": "absent"}, "row 3 (places/absent/summary): id: English has no text"),
        ({"language": "xx"}, "row 3: language: "),
        ({"reviewed": "x"}, "row 3: reviewed: "),
        ({"translation": "", "reviewed": "yes"}, "is empty but marked reviewed"),
        ({"translation": "sans h?siter"}, "save the sheet as CSV UTF-8"),
        ({"translation": "a" * 4001}, "row 3: translation: "),
        ({"field": "name"}, "contradicts row 2"),
    ],
)
def test_invalid_row_stops_the_whole_import(
    export_rows, import_rows, content, overrides, expected_problem
):
    name_row, summary_row = export_rows()

    result = import_rows(name_row._replace(translation="Autre"), summary_row._replace(**overrides))

    assert expected_problem in result.stderr
    assert content.read_json(FRENCH_FILE) == {"museum": FRENCH_TEXT}


def test_malformed_text_file_is_not_overwritten(import_rows, name_row, content):
    (content.directory / FRENCH_FILE).write_text('{"museum": ')

    import_rows(name_row._replace(translation="Le musée", revision=""))

    assert (content.directory / FRENCH_FILE).read_text() == '{"museum": '
