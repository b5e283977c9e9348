"""Reads and validates a GTFS feed. Only subway, rail and bus routes are kept."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from pathlib import Path

from nadeuri.core.enums import Language, Region
from nadeuri.core.errors import InputFileError
from nadeuri.transit.archives import unpack_files
from nadeuri.transit.feed import (
    DEFAULT_ROUTE_COLOR,
    Feed,
    Pattern,
    Route,
    Stop,
    Transfer,
    TransitMode,
    build_feed,
)
from nadeuri.transit.gtfs.patterns import read_patterns
from nadeuri.transit.records import Record, read_optional_records, read_records
from nadeuri.transit.trips import DAY_SECONDS

REQUIRED_FILES = ("stops.txt", "routes.txt", "trips.txt", "stop_times.txt")
STOP_COLUMNS = ("stop_id", "stop_name", "stop_lat", "stop_lon")
ROUTE_COLUMNS = ("route_id", "route_type")
OPTIONAL_ROUTE_COLUMNS = ("route_short_name", "route_long_name", "route_color", "regions")
TRANSFER_COLUMNS = ("from_stop_id", "to_stop_id", "min_transfer_time")
TRANSLATION_COLUMNS = ("table_name", "field_name", "language", "translation")
# Basic and extended route types.
MODES_BY_ROUTE_TYPE = {
    **dict.fromkeys((0, 1, 2, 12, *range(100, 200), *range(400, 500), 900), TransitMode.SUBWAY),
    **dict.fromkeys((3, 11, *range(200, 300), *range(700, 900)), TransitMode.BUS),
}
LANGUAGES_BY_TAG = {
    **{language.lower(): language for language in Language},
    **dict.fromkeys(("zh", "zh-cn"), Language.ZH_HANS),
    **dict.fromkeys(("zh-tw", "zh-hk"), Language.ZH_HANT),
}

# (field name, "record_id" or "field_value", that column's value) -> language -> text
Translations = Mapping[tuple[str, str, str], dict[str, str]]


def read_gtfs(path: Path) -> Feed:
    """`path` is a directory or a ZIP file."""
    with unpack_files(path) as files:
        missing_names = sorted(set(REQUIRED_FILES) - {file.name for file in files})
        if missing_names:
            raise InputFileError(f"{path}: not a GTFS feed; it lacks {', '.join(missing_names)}")
        feed = _read_directory(files[0].parent)
    if not feed.routes:
        raise InputFileError(f"{path}: no subway or bus route has a trip with two stops")
    return feed


def _read_directory(directory: Path) -> Feed:
    translations = _read_translations(directory)
    stops, location_ids = _read_stops(directory, translations)
    route_records: dict[str, Record] = {}
    for record in read_records(directory / "routes.txt", ROUTE_COLUMNS, OPTIONAL_ROUTE_COLUMNS):
        route_records[record.get_new_id("route_id", route_records)] = record
    patterns = read_patterns(directory, stops, route_records)
    routes = [
        _build_route(record, patterns.get(route_id, ()), translations)
        for route_id, record in route_records.items()
        if record.get_integer("route_type") in MODES_BY_ROUTE_TYPE
    ]
    return build_feed(stops, routes, _read_transfers(directory, location_ids))


def _read_translations(directory: Path) -> Translations:
    translations: Translations = defaultdict(dict)
    path = directory / "translations.txt"
    for record in read_optional_records(path, TRANSLATION_COLUMNS, ("record_id", "field_value")):
        tag = record["language"].lower()
        language = LANGUAGES_BY_TAG.get(tag) or LANGUAGES_BY_TAG.get(tag.partition("-")[0])
        if language and record["field_name"] in ("stop_name", "route_long_name"):
            column = "record_id" if record["record_id"] else "field_value"
            names = translations[record["field_name"], column, record[column]]
            names[language.value] = record.get_text("translation")
    return translations


def _translate_name(
    translations: Translations, field: str, record_id: str, name: str
) -> tuple[str, dict[str, str]]:
    """Return the Korean name and the others. A name that has a Korean translation is English."""
    names = {
        **translations.get((field, "field_value", name), {}),
        **translations.get((field, "record_id", record_id), {}),
    }
    name_ko = names.pop(Language.KO, name)
    return name_ko, names if name_ko == name else {Language.EN.value: name, **names}


def _read_stops(directory: Path, translations: Translations) -> tuple[dict[str, Stop], set[str]]:
    """Return the boarding locations, and the ids of all rows (stations and entrances too)."""
    stops: dict[str, Stop] = {}
    location_ids: set[str] = set()
    for record in read_records(directory / "stops.txt", STOP_COLUMNS, ("location_type",)):
        stop_id = record.get_new_id("stop_id", location_ids)
        location_ids.add(stop_id)
        if record["location_type"] in ("", "0"):
            name = record.get_text("stop_name")
            name_ko, names = _translate_name(translations, "stop_name", stop_id, name)
            lat, lng = record.get_position("stop_lat", "stop_lon")
            stops[stop_id] = Stop(stop_id, name_ko, lat, lng, names)
    return stops, location_ids


def _build_route(
    record: Record, patterns: tuple[Pattern, ...], translations: Translations
) -> Route:
    short_name = record.get_optional_text("route_short_name")
    long_name = record.get_optional_text("route_long_name")
    if not short_name and not long_name:
        raise record.build_error("route_short_name", "required when route_long_name is empty")
    name_ko, names = _translate_name(translations, "route_long_name", record["route_id"], long_name)
    return Route(
        id=record["route_id"],
        mode=MODES_BY_ROUTE_TYPE[record.get_integer("route_type")],
        short_name=short_name,
        color=record.parse_field("route_color", _parse_color),
        patterns=patterns,
        regions=record.parse_field("regions", lambda text: tuple(map(Region, text.split()))),
        long_name=name_ko,
        names=names,
    )


def _parse_color(text: str) -> str:
    digits = text.removeprefix("#").upper()
    if not re.fullmatch("([0-9A-F]{6})?", digits):
        raise ValueError("expected six hexadecimal digits")
    return f"#{digits}" if digits else DEFAULT_ROUTE_COLOR


def _read_transfers(directory: Path, location_ids: set[str]) -> Iterator[Transfer]:
    path = directory / "transfers.txt"
    for record in read_optional_records(path, ("transfer_type",), TRANSFER_COLUMNS):
        if record["min_transfer_time"]:
            yield Transfer(
                record.get_reference("from_stop_id", location_ids, "stops.txt"),
                record.get_reference("to_stop_id", location_ids, "stops.txt"),
                record.get_integer("min_transfer_time", maximum=DAY_SECONDS),
            )
