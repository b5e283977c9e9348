"""Rows of an input file with typed fields. Every error names the file, the row and the column."""

from collections.abc import Callable, Container, Iterator, Mapping, Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

from nadeuri.core.errors import InputFileError
from nadeuri.core.tables import read_table

ValueT = TypeVar("ValueT")

MAX_TEXT_LENGTH = 200
MAX_INTEGER = 2**31 - 1
KOREA_LAT_RANGE = (33, 39)
KOREA_LNG_RANGE = (124, 132)


@dataclass(frozen=True, slots=True)
class Record:
    """`columns` maps a field to the publisher's column name, where the two differ."""

    file_label: str
    row_number: int
    cells: Mapping[str, str]
    columns: Mapping[str, str]

    def __getitem__(self, field: str) -> str:
        """Undo what spreadsheets add: no-break spaces, and `.0` after a whole number."""
        value = self.cells.get(self.columns.get(field, field), "").replace("\xa0", " ")
        return value[:-2] if value.endswith(".0") and value[:-2].isdecimal() else value

    def build_error(self, field: str, reason: str) -> InputFileError:
        cell = f"{self.columns.get(field, field)}={self[field][:MAX_TEXT_LENGTH]!r}"
        return InputFileError(f"{self.file_label}: row {self.row_number}: {cell}: {reason}")

    def parse_field(self, field: str, parse: Callable[[str], ValueT]) -> ValueT:
        try:
            return parse(self[field])
        except ValueError as error:
            raise self.build_error(field, str(error)) from error

    def get_optional_text(self, field: str) -> str:
        if len(self[field]) > MAX_TEXT_LENGTH or "\0" in self[field]:
            raise self.build_error(field, f"expected at most {MAX_TEXT_LENGTH} non-NUL characters")
        return self[field]

    def get_text(self, field: str) -> str:
        if not self[field]:
            raise self.build_error(field, "a value is required")
        return self.get_optional_text(field)

    def get_new_id(self, field: str, known_ids: Container[str]) -> str:
        if self[field] in known_ids:
            raise self.build_error(field, "duplicates an earlier row")
        return self.get_text(field)

    def get_reference(self, field: str, known_ids: Container[str], file_name: str) -> str:
        if self[field] not in known_ids:
            raise self.build_error(field, f"not found in {file_name}")
        return self[field]

    def get_number(self, field: str, minimum: float, maximum: float) -> float:
        try:
            # Spreadsheets in many locales save a decimal comma. No field has a thousands separator.
            number = float(self[field].replace(",", "."))
        except ValueError as error:
            raise self.build_error(field, "expected a number") from error
        if not minimum <= number <= maximum:
            raise self.build_error(field, f"expected a number from {minimum} to {maximum}")
        return number

    def get_integer(self, field: str, minimum: int = 0, maximum: int = MAX_INTEGER) -> int:
        if not self[field].isdecimal():
            raise self.build_error(field, "expected a whole number")
        return int(self.get_number(field, minimum, maximum))

    def get_position(self, lat_field: str = "lat", lng_field: str = "lng") -> tuple[float, float]:
        """Return a position in Korea, rounded to about a meter. Swapped values are out of range."""
        lat = self.get_number(lat_field, *KOREA_LAT_RANGE)
        return round(lat, 5), round(self.get_number(lng_field, *KOREA_LNG_RANGE), 5)


def read_records(
    path: Path, columns: Sequence[str], optional_columns: Sequence[str] = ()
) -> Iterator[Record]:
    for row in read_table(path, columns, optional_columns):
        yield Record(str(path), row.number, row.cells, {})


def read_optional_records(
    path: Path, columns: Sequence[str], optional_columns: Sequence[str] = ()
) -> Iterator[Record]:
    return read_records(path, columns, optional_columns) if path.exists() else iter(())
