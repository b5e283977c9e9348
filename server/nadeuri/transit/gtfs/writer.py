"""Writes a feed as frequency-based GTFS: one trip per pattern, repeated through the daytime."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory

from nadeuri.transit.feed import Feed, Pattern, Route, TransitMode
from nadeuri.transit.gtfs import patterns, reader
from nadeuri.transit.gtfs.calendar import DAY_COLUMNS
from nadeuri.transit.trips import DAYTIME_END_SECONDS, DAYTIME_START_SECONDS

Row = Sequence[object]

SERVICE_ID = "weekday"
ROUTE_TYPES = {TransitMode.SUBWAY: 1, TransitMode.BUS: 3}
MINIMUM_TIME_TYPE = 2
AGENCY_ROWS = (
    ("agency_name", "agency_url", "agency_timezone", "agency_lang"),
    ("Korean public transport operators", "https://www.data.go.kr", "Asia/Seoul", "ko"),
)
FEED_INFO_ROWS = (
    ("feed_publisher_name", "feed_publisher_url", "feed_lang"),
    ("Nadeuri, from Korean public data", "https://www.data.go.kr", "ko"),
)
CALENDAR_ROWS = (
    ("service_id", *DAY_COLUMNS, "start_date", "end_date"),
    (SERVICE_ID, 1, 1, 1, 1, 1, 0, 0, "20260101", "20991231"),
)


def write_gtfs(feed: Feed, output_directory: Path) -> None:
    tables: dict[str, Iterable[Row]] = {
        "agency.txt": AGENCY_ROWS,
        "feed_info.txt": FEED_INFO_ROWS,
        "calendar.txt": CALENDAR_ROWS,
        "stops.txt": _iterate_stops(feed),
        "routes.txt": _iterate_routes(feed),
        "trips.txt": _iterate_trips(feed),
        "stop_times.txt": _iterate_stop_times(feed),
        "frequencies.txt": _iterate_frequencies(feed),
        "transfers.txt": _iterate_transfers(feed),
        "translations.txt": _iterate_translations(feed),
    }
    output_directory.mkdir(parents=True, exist_ok=True)
    # Staging keeps a failed write from leaving a mix of old and new files.
    with TemporaryDirectory(dir=output_directory) as staging_directory:
        for name, rows in tables.items():
            with Path(staging_directory, name).open("w", encoding="utf-8", newline="") as file:
                csv.writer(file, lineterminator="\n").writerows(rows)
        for name in tables:
            Path(staging_directory, name).replace(output_directory / name)


def _format_time(seconds: int) -> str:
    return f"{seconds // 3600:02}:{seconds // 60 % 60:02}:{seconds % 60:02}"


def _iterate_patterns(feed: Feed) -> Iterator[tuple[int, Route, Pattern]]:
    trip_ids = count(1)
    for route in feed.routes.values():
        for pattern in route.patterns:
            yield next(trip_ids), route, pattern


def _iterate_stops(feed: Feed) -> Iterator[Row]:
    yield reader.STOP_COLUMNS
    for _, stop in sorted(feed.stops.items()):
        yield stop.id, stop.name_ko, stop.lat, stop.lng


def _iterate_routes(feed: Feed) -> Iterator[Row]:
    yield reader.ROUTE_COLUMNS + reader.OPTIONAL_ROUTE_COLUMNS
    for route in feed.routes.values():
        color, regions = route.color.removeprefix("#"), " ".join(route.regions)
        yield route.id, ROUTE_TYPES[route.mode], route.short_name, route.long_name, color, regions


def _iterate_trips(feed: Feed) -> Iterator[Row]:
    yield patterns.TRIP_COLUMNS + patterns.TRIP_EXTENSION_COLUMNS
    for trip_id, route, pattern in _iterate_patterns(feed):
        flags = int(pattern.is_express), int(pattern.is_headway_estimated)
        yield route.id, SERVICE_ID, trip_id, *flags


def _iterate_stop_times(feed: Feed) -> Iterator[Row]:
    yield patterns.STOP_TIME_COLUMNS + patterns.BOARDING_COLUMNS
    for trip_id, _, pattern in _iterate_patterns(feed):
        for index, stop_id in enumerate(pattern.stop_ids):
            time = _format_time(pattern.offsets_seconds[index])
            restrictions = (
                patterns.NOT_AVAILABLE if index in indexes else ""
                for indexes in (pattern.no_pickup_indexes, pattern.no_drop_off_indexes)
            )
            yield trip_id, time, time, stop_id, index + 1, *restrictions


def _iterate_frequencies(feed: Feed) -> Iterator[Row]:
    yield patterns.FREQUENCY_COLUMNS
    start, end = _format_time(DAYTIME_START_SECONDS), _format_time(DAYTIME_END_SECONDS)
    for trip_id, _, pattern in _iterate_patterns(feed):
        if pattern.headway_seconds:
            yield trip_id, start, end, pattern.headway_seconds


def _iterate_transfers(feed: Feed) -> Iterator[Row]:
    yield *reader.TRANSFER_COLUMNS, "transfer_type"
    for transfer in feed.transfers:
        yield transfer.from_stop_id, transfer.to_stop_id, transfer.seconds, MINIMUM_TIME_TYPE


def _iterate_translations(feed: Feed) -> Iterator[Row]:
    yield *reader.TRANSLATION_COLUMNS, "record_id"
    for route in feed.routes.values():
        for language, name in route.names.items():
            yield "routes", "route_long_name", language, name, route.id
    for _, stop in sorted(feed.stops.items()):
        for language, name in stop.names.items():
            yield "stops", "stop_name", language, name, stop.id
