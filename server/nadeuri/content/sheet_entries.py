"""Parses and validates the rows of an edited translation sheet."""

from pathlib import Path

from pydantic import BaseModel, field_validator

from nadeuri.content.domains import Domain
from nadeuri.content.sheet_format import unescape_formula
from nadeuri.content.source import ContentSource
from nadeuri.content.text_files import PrintableText, TextKey
from nadeuri.core.enums import Language
from nadeuri.core.tables import read_table

REQUIRED_COLUMNS = ("language", "domain", "id", "field", "translation", "reviewed")
OPTIONAL_COLUMNS = ("english", "revision")
# "x" is refused: it means yes in Europe and no in Korea and Japan.
REVIEW_MARKS = {
    "": None,
    **dict.fromkeys(["yes", "y", "true", "1", "ok", "✓", "✔", "✅"], True),
    **dict.fromkeys(["no", "n", "false", "0"], False),
}
_LANGUAGES_BY_LOWERCASE_CODE = {language.lower(): language for language in Language}


class SheetEntry(BaseModel):
    row_number: int
    language: Language
    domain: Domain
    id: str
    field: str
    english: PrintableText
    translation: PrintableText
    reviewed: bool | None
    revision: str

    @property
    def key(self) -> TextKey:
        return TextKey(self.domain, self.id, self.field)

    @field_validator("language", mode="before")
    @classmethod
    def normalize_language(cls, code: str) -> str:
        return _LANGUAGES_BY_LOWERCASE_CODE.get(code.lower(), code)

    @field_validator("domain", "revision", mode="before")
    @classmethod
    def normalize_case(cls, value: str) -> str:
        return value.lower()

    @field_validator("reviewed", mode="before")
    @classmethod
    def parse_review_mark(cls, mark: str) -> bool | None:
        if mark.lower() not in REVIEW_MARKS:
            raise ValueError(f"expected yes, no or an empty cell, found {mark!r}")
        return REVIEW_MARKS[mark.lower()]


def read_sheet_entries(source: ContentSource, path: Path) -> list[SheetEntry]:
    """Return the valid rows of `path`, and report the others to `source`."""
    entries = []
    for row in read_table(path, REQUIRED_COLUMNS, OPTIONAL_COLUMNS):
        cells = {column: _decode_cell(cell) for column, cell in row.cells.items()}
        data = {**cells, "row_number": row.number}
        if entry := source.validate_record(str(path), f"row {row.number}", data, SheetEntry):
            entries.append(entry)
    return entries


def _decode_cell(cell: str) -> str:
    return unescape_formula(cell).replace("\r\n", "\n")
