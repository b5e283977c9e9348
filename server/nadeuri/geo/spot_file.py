"""Reads the Korea Tourism Organization's place and restaurant lists."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, field
from pathlib import Path

from nadeuri.core.enums import Language
from nadeuri.core.errors import InputFileError
from nadeuri.core.tables import TableRow, read_table
from nadeuri.geo.models import SpotRow
from nadeuri.geo.records import is_in_korea_extent
from nadeuri.geo.spot_types import classify_spot

NAME_COLUMNS = {
    Language.EN: "name_en",
    Language.JA: "name_ja",
    Language.ZH_HANS: "name_zh_hans",
    Language.ZH_HANT: "name_zh_hant",
    Language.ES: "name_es",
}
REQUIRED_COLUMNS = ("contentid", "title", "addr1", "lat", "lng")
OPTIONAL_COLUMNS = ("lclsSystm3", "contenttypeid", *NAME_COLUMNS.values())
MAX_TEXT_LENGTH = 200
# The publisher writes one of these, here rounded to whole degrees, for an unknown position.
PLACEHOLDER_POSITIONS = {(0, 0), (20, 118)}
_BRACKETED_TAG = re.compile(r"\[[^\]]*\]")


@dataclass
class SpotList:
    rows_by_id: dict[str, SpotRow] = field(default_factory=dict)
    unlocated_count: int = 0


def read_spots(paths: Sequence[Path], encoding: str) -> SpotList:
    spots = SpotList()
    for path in paths:
        rows = list(read_table(path, REQUIRED_COLUMNS, OPTIONAL_COLUMNS, encoding=encoding))
        if not rows:
            raise InputFileError(f"{path}: no rows below the header")
        for row in rows:
            try:
                _add_row(spots, row)
            except ValueError as error:
                raise InputFileError(f"{path}: row {row.number}: {error}") from error
    return spots


def _add_row(spots: SpotList, row: TableRow) -> None:
    position = _parse_position(row)
    if position is None:
        spots.unlocated_count += 1
        return
    spot = SpotRow(
        id=_parse_id(row),
        type_id=classify_spot(row["lclsSystm3"], row["contenttypeid"]),
        name_ko=_parse_name(row, "title"),
        names={
            language: _parse_name(row, column)
            for language, column in NAME_COLUMNS.items()
            if row[column]
        },
        address_ko=_parse_text(row, "addr1"),
        lat=position[0],
        lng=position[1],
    )
    if spots.rows_by_id.setdefault(spot.id, spot).model_dump() != spot.model_dump():
        raise ValueError(f"contentid={spot.id} repeats an earlier row with other values")


def _parse_id(row: TableRow) -> str:
    # Spreadsheets write an integer as 126508.0 or with digit grouping.
    digits = re.sub(r"\.0$|[,\s]", "", row["contentid"])
    if not digits.isdecimal():
        raise ValueError(f"contentid={row['contentid']!r} is not an integer")
    return str(int(digits))


def _parse_position(row: TableRow) -> tuple[float, float] | None:
    if not row["lat"] and not row["lng"]:
        return None
    lat, lng = _parse_degrees(row, "lat"), _parse_degrees(row, "lng")
    if is_in_korea_extent(lat, lng):
        return lat, lng
    if (round(lat, 0), round(lng, 0)) in PLACEHOLDER_POSITIONS:
        return None
    raise ValueError(f"lat={lat}, lng={lng} is outside South Korea")


def _parse_degrees(row: TableRow, column: str) -> float:
    try:
        # Degrees stay below 1,000, so a comma can only be a decimal separator.
        return float(row[column].replace(",", "."))
    except ValueError:
        raise ValueError(f"{column}={row[column]!r} is not a number of decimal degrees") from None


def _parse_name(row: TableRow, column: str) -> str:
    name = _parse_text(row, column)
    if not name:
        raise ValueError(f"{column} is empty")
    return " ".join(_BRACKETED_TAG.sub(" ", name).split()) or name


def _parse_text(row: TableRow, column: str) -> str:
    text = " ".join(unicodedata.normalize("NFC", row[column]).split())
    if "\0" in text:
        raise ValueError(f"{column} contains a NUL character")
    if len(text) > MAX_TEXT_LENGTH:
        raise ValueError(f"{column} exceeds MAX_TEXT_LENGTH={MAX_TEXT_LENGTH}")
    return text
