"""The reader for every CSV and XLSX file that a command takes."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, time
from itertools import islice
from pathlib import Path
from zipfile import BadZipFile

from nadeuri.core.errors import InputFileError

MAX_TABLE_BYTES = 512 * 1024 * 1024
MAX_HEADER_ROW_NUMBER = 20
CSV_DELIMITERS = (",", ";", "\t", "|")

NumberedRows = Iterator[tuple[int, list[str]]]


@dataclass(frozen=True, slots=True)
class TableRow:
    """`number` is the row number that a spreadsheet shows. Cell values are stripped."""

    number: int
    cells: dict[str, str]

    def __getitem__(self, column: str) -> str:
        return self.cells[column]


def read_table(
    path: Path,
    columns: Sequence[str],
    optional_columns: Sequence[str] = (),
    *,
    encoding: str = "utf-8-sig",
) -> Iterator[TableRow]:
    """Yield the non-empty rows below the first row that names all of `columns`.

    That header also selects the CSV delimiter or the worksheet. Column names match regardless of
    case, spacing and punctuation. An absent cell or optional column reads as "".
    """
    fewest_missing = list(columns)
    for rows in _read_candidates(path, encoding):
        for header in _iterate_header_candidates(rows):
            missing = [column for column in columns if _normalize_name(column) not in header]
            if not missing:
                return _map_rows(path, rows, header, [*columns, *optional_columns])
            fewest_missing = min(fewest_missing, missing, key=len)
    raise InputFileError(f"{path}: the header row lacks the columns: {', '.join(fewest_missing)}")


def _iterate_header_candidates(rows: NumberedRows) -> Iterator[list[str]]:
    # Quoted cells are a syntax error under every delimiter but the file's own.
    with suppress(InputFileError):
        for _, cells in islice(rows, MAX_HEADER_ROW_NUMBER):
            yield [_normalize_name(cell) for cell in cells]


def _normalize_name(column: str) -> str:
    return "".join(filter(str.isalnum, column.casefold()))


def _map_rows(
    path: Path, rows: NumberedRows, header: list[str], columns: list[str]
) -> Iterator[TableRow]:
    indexes = _find_column_indexes(path, header, columns)
    for number, cells in rows:
        if any(cell.strip() for cell in cells[len(header) :]):
            raise InputFileError(
                f"{path}: row {number} has {len(cells)} cells but the header has {len(header)}; "
                "quote a value that contains the delimiter"
            )
        values = dict.fromkeys(columns, "")
        for column, index in indexes.items():
            if index < len(cells):
                values[column] = cells[index].strip()
        if any(values.values()):
            yield TableRow(number, values)


def _find_column_indexes(path: Path, header: list[str], columns: list[str]) -> dict[str, int]:
    indexes = {}
    for column in columns:
        name = _normalize_name(column)
        if header.count(name) > 1:
            raise InputFileError(f"{path}: the header row repeats the column {column}")
        if name in header:
            indexes[column] = header.index(name)
    return indexes


def _read_candidates(path: Path, encoding: str) -> Iterable[NumberedRows]:
    """Return one lazy reading of the file per worksheet or per delimiter."""
    try:
        if path.stat().st_size > MAX_TABLE_BYTES:
            raise InputFileError(f"{path}: size exceeds MAX_TABLE_BYTES={MAX_TABLE_BYTES}")
        if path.suffix.lower() == ".xlsx":
            return _read_worksheets(path)
        text = path.read_text(encoding=encoding)
    except OSError as error:
        raise InputFileError(f"{path}: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise InputFileError(
            f"{path}: byte {error.start} is not valid {error.encoding}; "
            f"save the file as {error.encoding} CSV or as XLSX"
        ) from error
    return [_parse_csv(path, text, delimiter) for delimiter in CSV_DELIMITERS]


def _parse_csv(path: Path, text: str, delimiter: str) -> NumberedRows:
    # Without strict, an unclosed quote would merge the following rows into one cell.
    reader = csv.reader(io.StringIO(text), delimiter=delimiter, skipinitialspace=True, strict=True)
    try:
        yield from enumerate(reader, start=1)
    except csv.Error as error:
        raise InputFileError(
            f"{path}: line {reader.line_num}: invalid CSV quoting: {error}"
        ) from error


def _read_worksheets(path: Path) -> list[NumberedRows]:
    # Imported on use: openpyxl would add to the start-up time of every command.
    from openpyxl import load_workbook

    try:
        workbook = load_workbook(io.BytesIO(path.read_bytes()), read_only=True, data_only=True)
    except (BadZipFile, KeyError) as error:
        raise InputFileError(f"{path}: not a valid XLSX workbook") from error
    return [
        enumerate((list(map(_format_cell, row)) for row in sheet.values), start=1)
        for sheet in workbook.worksheets
    ]


def _format_cell(value: object) -> str:
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    return "" if value is None else str(value)
