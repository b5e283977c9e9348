"""The catalog in rail_lines.toml and line_names.toml."""

import re
import tomllib
from functools import cache
from pathlib import Path

from pydantic import BaseModel

from nadeuri.core.enums import Region
from nadeuri.transit.names import remove_parentheses


class RailLine(BaseModel):
    id: str
    label: str
    name_ko: str
    color: str
    regions: tuple[Region, ...]
    track_codes: list[str]
    aliases: list[str] = []
    has_timetable: bool = True
    assumed_headway_seconds: int | None = None


class RailCatalog(BaseModel):
    lines: list[RailLine]
    station_aliases: dict[str, str]
    rejected_names: dict[str, list[str]]
    station_positions: dict[str, tuple[float, float]]


@cache
def load_rail_catalog() -> RailCatalog:
    text = Path(__file__).with_suffix(".toml").read_text(encoding="utf-8")
    return RailCatalog.model_validate(tomllib.loads(text))


@cache
def load_line_names() -> dict[str, dict[str, str]]:
    """Return the names by line id and language."""
    return tomllib.loads(Path(__file__).with_name("line_names.toml").read_text(encoding="utf-8"))


@cache
def find_line(name: str) -> RailLine | None:
    lines = load_rail_catalog().lines
    return next((line for line in lines if name in (line.name_ko, *line.aliases)), None)


def get_line(name: str) -> RailLine:
    line = find_line(name)
    if line is None:
        raise ValueError("not a line in rail_lines.toml")
    return line


@cache
def build_station_key(name: str) -> str:
    """Return the form in which every publisher's spelling of a station name is equal."""
    key = re.sub(r"[\W\u318d]", "", remove_parentheses(name)).removesuffix("역")
    return load_rail_catalog().station_aliases.get(key, key)
