"""Weekday daytime bus headways: published where a file gives them, else assumed."""

import re
from collections import Counter

from nadeuri.transit.convert.bus_networks import RARE_HEADWAY_MINUTES, BusNetwork
from nadeuri.transit.convert.sources import SourceFiles, SourceFormat
from nadeuri.transit.records import Record
from nadeuri.transit.trips import (
    DAY_SECONDS,
    compute_headway_seconds,
    count_daytime_runs,
    is_daytime,
    parse_clock_seconds,
)

WEEKDAY = "평일"
FROM_ORIGIN_DIRECTION = "1"
MAX_HEADWAY_MINUTES = 9999
ALL_DAY_SPAN_SECONDS = 16 * 3600
REDUCED_SPAN_SECONDS = 14 * 3600
REDUCED_HEADWAY_MINUTES = 90
OUTSKIRTS_ROUTE_TYPE = "외곽버스"
# Night, dawn, last and commuter buses.
_NO_DAYTIME_SERVICE = re.compile(r"^N\d|심야|새벽|막차|출근|퇴근")
# Detours, short workings, relief runs, tour buses and airport coaches.
_OCCASIONAL_VARIANT = re.compile("경유|출발|종료|지원|시티투어|리무진")


def read_published_headways(files: SourceFiles, network: BusNetwork) -> dict[str, int | None]:
    """Return seconds by route id; None for a route without weekday daytime service."""
    run_counts: dict[str, float] = {}
    if network.headways:
        run_counts |= _count_runs_from_headways(files, network.headways)
    if network.departures:
        run_counts |= _count_departures(files, network.departures)
    return {route_id: compute_headway_seconds(count) for route_id, count in run_counts.items()}


def assume_headway_seconds(record: Record, all_day_minutes: int) -> int | None:
    """Judge by the route's name, type and service span, where its publisher gives them."""
    if _NO_DAYTIME_SERVICE.search(record["number"]):
        return None
    first, last = _parse_span(record) if "first_time" in record.cells else (0, DAY_SECONDS)
    if _OCCASIONAL_VARIANT.search(record["number"]) or last - first < REDUCED_SPAN_SECONDS:
        return RARE_HEADWAY_MINUTES * 60
    if record["route_type"] == OUTSKIRTS_ROUTE_TYPE or last - first < ALL_DAY_SPAN_SECONDS:
        return REDUCED_HEADWAY_MINUTES * 60
    return all_day_minutes * 60


def _parse_span(record: Record) -> tuple[int, int]:
    """Return the first and the last departure in seconds; an empty span if either is absent."""
    if not record["first_time"] or not record["last_time"]:
        return 0, 0
    first = record.parse_field("first_time", parse_clock_seconds)
    last = record.parse_field("last_time", parse_clock_seconds)
    return first, last if last >= first else last + DAY_SECONDS


def _count_runs_from_headways(files: SourceFiles, source: SourceFormat) -> dict[str, float]:
    run_counts: dict[str, float] = {}
    for record in files.read_records(source):
        bounds = [
            minutes
            for field in ("min_minutes", "max_minutes")
            if record[field] and (minutes := record.get_number(field, 0, MAX_HEADWAY_MINUTES))
        ]
        if bounds and WEEKDAY in record["day_types"]:
            headway_seconds = 60 * sum(bounds) / len(bounds)
            run_count = count_daytime_runs(*_parse_span(record), headway_seconds)
            run_counts.setdefault(record["route_id"], run_count)
    return run_counts


def _count_departures(files: SourceFiles, source: SourceFormat) -> Counter[str]:
    run_counts: Counter[str] = Counter()
    for record in files.read_records(source):
        run_counts[record["route_id"]] += (
            record["time"] != ""
            and is_daytime(record.parse_field("time", _parse_departure))
            and WEEKDAY in record["day_types"]
            and record["direction"] == FROM_ORIGIN_DIRECTION
        )
    return run_counts


def _parse_departure(text: str) -> int:
    """Gangneung's cells are typed by hand, as in `13:00 / 산성우1리경유` and `16;13`."""
    return parse_clock_seconds(re.split("[(/가-힣]", text)[0].strip().replace(";", ":"))
