"""The translation sheet's columns, and its encoding as CSV or XLSX."""

import csv
import re
from pathlib import Path
from typing import NamedTuple

from nadeuri.core.errors import InputFileError

COLUMN_WIDTHS = {"C": 28, "E": 55, "F": 45, "G": 55, "I": 16}
# Leading apostrophes are part of the pattern, which makes the escape reversible.
_FORMULA_START = re.compile(r"'*[=+\-@＝＋－＠]")


class SheetRow(NamedTuple):
    """`revision` is the digest of `translation` at the time of the export."""

    language: str
    domain: str
    id: str
    field: str
    english: str
    korean: str
    translation: str
    reviewed: str
    revision: str


def escape_formula(text: str) -> str:
    return f"'{text}" if _FORMULA_START.match(text) else text


def unescape_formula(cell: str) -> str:
    return cell.removeprefix("'") if _FORMULA_START.match(cell) else cell


def write_sheet(path: Path, rows: list[SheetRow]) -> None:
    write_table = {".csv": _write_csv, ".xlsx": _write_xlsx}.get(path.suffix.lower())
    if write_table is None:
        raise InputFileError(f"{path}: expected the extension .csv or .xlsx")
    try:
        write_table(path, [list(map(escape_formula, row)) for row in [SheetRow._fields, *rows]])
    except OSError as error:
        raise InputFileError(f"{path}: {error.strerror}") from error


def _write_csv(path: Path, table: list[list[str]]) -> None:
    # Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
    with path.open("w", encoding="utf-8-sig", newline="") as file:
        csv.writer(file, quoting=csv.QUOTE_ALL).writerows(table)


def _write_xlsx(path: Path, table: list[list[str]]) -> None:
    # Imported on use: openpyxl would add to the start-up time of every command.
    from openpyxl import Workbook
    from openpyxl.styles import Alignment
    from openpyxl.styles.numbers import FORMAT_TEXT

    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.freeze_panes = "A2"
    for column_letter, width in COLUMN_WIDTHS.items():
        sheet.column_dimensions[column_letter].width = width
    alignment = Alignment(wrap_text=True, vertical="top")
    for row_number, values in enumerate(table, start=1):
        for column_number, value in enumerate(values, start=1):
            cell = sheet.cell(row_number, column_number, value)
            cell.number_format = FORMAT_TEXT
            cell.alignment = alignment
    workbook.save(path)
