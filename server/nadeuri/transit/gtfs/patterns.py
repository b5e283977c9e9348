"""Reads trips.txt, stop_times.txt and frequencies.txt into the patterns of each route."""

from collections import Counter, defaultdict
from collections.abc import Container, Mapping
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

import numpy as np

from nadeuri.core.errors import InputFileError
from nadeuri.transit.feed import Pattern, Stop
from nadeuri.transit.gtfs.calendar import find_weekday_services
from nadeuri.transit.names import is_pass_through
from nadeuri.transit.records import Record, read_optional_records, read_records
from nadeuri.transit.trips import (
    Trip,
    count_daytime_runs,
    is_daytime,
    parse_clock_seconds,
    summarize_trips,
)

TRIP_COLUMNS = ("route_id", "service_id", "trip_id")
TRIP_EXTENSION_COLUMNS = ("is_express", "is_headway_estimated")
STOP_TIME_COLUMNS = ("trip_id", "arrival_time", "departure_time", "stop_id", "stop_sequence")
BOARDING_COLUMNS = ("pickup_type", "drop_off_type")
FREQUENCY_COLUMNS = ("trip_id", "start_time", "end_time", "headway_secs")
NOT_AVAILABLE = "1"


class _StopTime(NamedTuple):
    row_number: int
    stop: Stop
    arrival_seconds: int | None
    departure_seconds: int | None
    can_board: bool
    can_alight: bool


def read_patterns(
    directory: Path, stops: Mapping[str, Stop], route_ids: Container[str]
) -> dict[str, tuple[Pattern, ...]]:
    records = _read_trip_records(directory, route_ids)
    trip_counts = Counter(record["service_id"] for record in records.values())
    weekday_services = find_weekday_services(directory, trip_counts)
    run_counts = _read_daytime_run_counts(directory, records)
    path = directory / "stop_times.txt"
    trips_by_route: dict[str, list[Trip]] = defaultdict(list)
    for trip_id, stop_times in _read_stop_times(path, records, stops).items():
        record = records[trip_id]
        trip = _build_trip(record, stop_times, _interpolate_times(path, stop_times))
        run_count = run_counts.get(trip_id, trip.daytime_run_count)
        if len(trip.pattern.stop_ids) > 1:
            weekday_count = run_count if record["service_id"] in weekday_services else 0
            trips_by_route[record["route_id"]].append(
                trip._replace(daytime_run_count=weekday_count)
            )
    return {route_id: summarize_trips(trips) for route_id, trips in trips_by_route.items()}


def _read_trip_records(directory: Path, route_ids: Container[str]) -> dict[str, Record]:
    records: dict[str, Record] = {}
    for record in read_records(directory / "trips.txt", TRIP_COLUMNS, TRIP_EXTENSION_COLUMNS):
        record.get_reference("route_id", route_ids, "routes.txt")
        records[record.get_new_id("trip_id", records)] = record
    return records


def _read_daytime_run_counts(directory: Path, trip_ids: Container[str]) -> dict[str, float]:
    run_counts: dict[str, float] = defaultdict(float)
    for record in read_optional_records(directory / "frequencies.txt", FREQUENCY_COLUMNS):
        start = record.parse_field("start_time", parse_clock_seconds)
        end = record.parse_field("end_time", parse_clock_seconds)
        if end < start:
            raise record.build_error("end_time", "precedes start_time; write 1 a.m. as 25:00:00")
        run_count = count_daytime_runs(start, end, record.get_integer("headway_secs", minimum=1))
        run_counts[record.get_reference("trip_id", trip_ids, "trips.txt")] += run_count
    return run_counts


def _read_stop_times(
    path: Path, trip_ids: Container[str], stops: Mapping[str, Stop]
) -> dict[str, list[_StopTime]]:
    trips: dict[str, dict[int, _StopTime]] = defaultdict(dict)
    for record in read_records(path, STOP_TIME_COLUMNS, BOARDING_COLUMNS):
        stop_times = trips[record.get_reference("trip_id", trip_ids, "trips.txt")]
        sequence = record.get_integer("stop_sequence")
        if sequence in stop_times:
            raise record.build_error("stop_sequence", "duplicates an earlier row of this trip")
        stop_times[sequence] = _StopTime(
            record.row_number,
            stops[record.get_reference("stop_id", stops, "stops.txt")],
            _parse_first_time(record, "arrival_time", "departure_time"),
            _parse_first_time(record, "departure_time", "arrival_time"),
            can_board=record["pickup_type"] != NOT_AVAILABLE,
            can_alight=record["drop_off_type"] != NOT_AVAILABLE,
        )
    return {trip_id: [rows[key] for key in sorted(rows)] for trip_id, rows in trips.items()}


def _parse_first_time(record: Record, *fields: str) -> int | None:
    for field in fields:
        if record[field]:
            return record.parse_field(field, parse_clock_seconds)
    return None


def _interpolate_times(path: Path, stop_times: list[_StopTime]) -> list[int]:
    """Return the first departure and the later arrivals, filling those that GTFS lets be empty."""
    times = [stop_times[0].departure_seconds, *(row.arrival_seconds for row in stop_times[1:])]
    known_times = {index: time for index, time in enumerate(times) if time is not None}

    def build_error(index: int, reason: str) -> InputFileError:
        return InputFileError(f"{path}: row {stop_times[index].row_number}: arrival_time {reason}")

    for index in (0, len(times) - 1):
        if index not in known_times:
            raise build_error(index, "is required at both ends of a trip")
    for previous_index, index in pairwise(known_times):
        if known_times[index] < known_times[previous_index]:
            raise build_error(index, "precedes the previous stop; write 1 a.m. as 25:00:00")
    filled_times = np.interp(range(len(times)), list(known_times), list(known_times.values()))
    return [int(time) for time in filled_times]


def _build_trip(record: Record, stop_times: list[_StopTime], times: list[int]) -> Trip:
    served_indexes = [
        index
        for index, row in enumerate(stop_times)
        if (row.can_board or row.can_alight) and not is_pass_through(row.stop.name_ko)
    ]
    rows = [stop_times[index] for index in served_indexes]
    pattern = Pattern(
        stop_ids=tuple(row.stop.id for row in rows),
        is_headway_estimated=record["is_headway_estimated"] == "1",
        is_express=record["is_express"] == "1",
        no_pickup_indexes=tuple(index for index, row in enumerate(rows) if not row.can_board),
        no_drop_off_indexes=tuple(index for index, row in enumerate(rows) if not row.can_alight),
    )
    return Trip(pattern, [times[index] for index in served_indexes], int(is_daytime(times[0])))
