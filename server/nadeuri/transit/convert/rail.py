"""Builds the rail feed from the station file, the timetables and the transfer times."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace

from nadeuri.core.errors import InputFileError
from nadeuri.transit.convert.ktdb import KTDB_FILE_PATTERN, KTDB_TRACK_CODE, KtdbDocument
from nadeuri.transit.convert.rail_lines import (
    RailLine,
    find_line,
    load_line_names,
    load_rail_catalog,
)
from nadeuri.transit.convert.running_times import LIGHT_RAIL, estimate_offsets_seconds
from nadeuri.transit.convert.sources import SourceFiles, SourceFormat
from nadeuri.transit.convert.stations import StationDirectory, build_stop_id
from nadeuri.transit.convert.timetables import Train, read_trains
from nadeuri.transit.feed import Feed, Pattern, Route, Transfer, TransitMode, build_feed
from nadeuri.transit.trips import (
    DAYTIME_SECONDS,
    Trip,
    is_daytime,
    parse_clock_seconds,
    summarize_trips,
)

TRANSFER_TIMES = SourceFormat(
    "seoul_transfer_times*",
    {"line": "호선", "station": "환승역명", "other_line": "환승노선", "duration": "환승소요시간"},
    encoding="cp949",
)
# The timetables list moves to and from depots as trains with two calls.
MIN_CALL_COUNT = 3
MAX_REGULAR_HEADWAY_SECONDS = DAYTIME_SECONDS // 3


def convert_rail(files: SourceFiles) -> Feed:
    stations = StationDirectory(files)
    lines = load_rail_catalog().lines
    trips_by_line = read_trips(files, stations)
    patterns = {
        line.id: _select_patterns(summarize_trips(trips_by_line[line.id]))
        if line.has_timetable
        else _estimate_patterns(line, stations)
        for line in lines
    }
    transfers = list(_read_transfers(files))
    for path, document in files.read_documents(KTDB_FILE_PATTERN, KtdbDocument):
        transfers += document.list_transfers()
        for line in (line for line in lines if KTDB_TRACK_CODE in line.track_codes):
            try:
                patterns[line.id] = list(document.list_patterns(line, stations))
            except ValueError as error:
                raise InputFileError(f"{path}: {error}") from error
    routes = (_build_route(line, patterns[line.id]) for line in lines)
    return build_feed(stations.stops, routes, transfers)


def read_trips(files: SourceFiles, stations: StationDirectory) -> dict[str, list[Trip]]:
    """Return every weekday passenger train, by line id."""
    trips_by_line: dict[str, list[Trip]] = defaultdict(list)
    for train in read_trains(files, stations):
        times = [call.seconds for call in train.calls]
        pattern = Pattern(tuple(_resolve_stop_ids(train, stations)), is_express=train.is_express)
        # A few published trains have mistyped times. The others give the same median.
        if len(times) >= MIN_CALL_COUNT and times == sorted(times):
            trips_by_line[train.line.id].append(Trip(pattern, times, int(is_daytime(times[0]))))
    return trips_by_line


def _resolve_stop_ids(train: Train, stations: StationDirectory) -> Iterator[str]:
    for call in train.calls:
        try:
            yield stations.resolve_stop(train.line, call.station_name).id
        except ValueError as error:
            raise call.record.build_error("station", str(error)) from error


def _select_patterns(patterns: tuple[Pattern, ...]) -> list[Pattern]:
    """Order by frequency. Keep a rare pattern only if it adds a local or an express station."""

    def get_headway_seconds(pattern: Pattern) -> float:
        return pattern.headway_seconds or float("inf")

    selected: list[Pattern] = []
    served_stops: dict[bool, tuple[set[str], set[str]]] = defaultdict(lambda: (set(), set()))
    for pattern in sorted(patterns, key=get_headway_seconds):
        stop_ids = pattern.stop_ids
        origins, destinations = served_stops[pattern.is_express]
        is_covered = origins.issuperset(stop_ids[:-1]) and destinations.issuperset(stop_ids[1:])
        if get_headway_seconds(pattern) <= MAX_REGULAR_HEADWAY_SECONDS or not is_covered:
            selected.append(pattern)
            origins.update(stop_ids[:-1])
            destinations.update(stop_ids[1:])
    return [_continue_through_terminal_loop(pattern, selected) for pattern in selected]


def _continue_through_terminal_loop(pattern: Pattern, patterns: list[Pattern]) -> Pattern:
    """Line 6 trains change their number at 응암, but passengers stay aboard around the loop."""
    terminus = pattern.stop_ids[-1]
    for onward in patterns:
        if onward.stop_ids[0] == terminus and terminus in onward.stop_ids[1:-1]:
            loop = slice(1, onward.stop_ids.index(terminus, 1) + 1)
            arrival_seconds = pattern.offsets_seconds[-1]
            offsets = tuple(arrival_seconds + offset for offset in onward.offsets_seconds[loop])
            stop_ids = pattern.stop_ids + onward.stop_ids[loop]
            return replace(
                pattern,
                stop_ids=stop_ids,
                offsets_seconds=pattern.offsets_seconds + offsets,
                # `onward` already counts these departures.
                no_pickup_indexes=tuple(range(len(pattern.stop_ids) - 1, len(stop_ids))),
            )
    return pattern


def _estimate_patterns(line: RailLine, stations: StationDirectory) -> list[Pattern]:
    stops = [stations.resolve_stop(line, name) for name in stations.list_station_names(line)]
    return [
        Pattern(
            tuple(stop.id for stop in ordered_stops),
            estimate_offsets_seconds(ordered_stops, LIGHT_RAIL),
            line.assumed_headway_seconds,
            is_headway_estimated=True,
        )
        for ordered_stops in (stops, stops[::-1])
        if len(stops) > 1
    ]


def _build_route(line: RailLine, patterns: list[Pattern]) -> Route:
    return Route(
        id=line.id,
        mode=TransitMode.SUBWAY,
        short_name=line.label,
        color=line.color,
        patterns=tuple(patterns),
        regions=line.regions,
        long_name=line.name_ko,
        names=load_line_names()[line.id],
    )


def _read_transfers(files: SourceFiles) -> Iterator[Transfer]:
    for record in files.read_records(TRANSFER_TIMES):
        line, other_line = find_line(record["line"]), find_line(record["other_line"])
        seconds = record.parse_field("duration", lambda text: parse_clock_seconds(f"0:{text:0>5}"))
        if line and other_line:
            name = record.get_text("station")
            yield Transfer(build_stop_id(line, name), build_stop_id(other_line, name), seconds)
