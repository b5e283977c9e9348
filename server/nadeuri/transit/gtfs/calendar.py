"""Chooses the service day whose trips give the headways: the busiest Monday to Friday."""

from collections import Counter
from datetime import date, timedelta
from pathlib import Path
from typing import NamedTuple

from nadeuri.transit.records import Record, read_optional_records

DAY_COLUMNS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
WORKING_DAY_COUNT = 5
SERVICE_ADDED, SERVICE_REMOVED = 1, 2
MAX_START_DATE = date(9999, 1, 1)


class _Period(NamedTuple):
    service_id: str
    start: date
    end: date
    runs_on_weekday: list[int]


def find_weekday_services(directory: Path, trip_counts: Counter[str]) -> set[str]:
    """`trip_counts` is keyed by service id. Without a calendar, every service runs."""
    columns = ("service_id", "start_date", "end_date", *DAY_COLUMNS)
    periods = list(map(_parse_period, read_optional_records(directory / "calendar.txt", columns)))
    exceptions = _read_exceptions(directory)
    if not periods and not exceptions:
        return set(trip_counts)
    days = {period.start + timedelta(days=offset) for period in periods for offset in range(7)}
    candidates = (
        _find_services(day, periods, exceptions.get(day, {}))
        for day in sorted(days | exceptions.keys())
        if day.weekday() < WORKING_DAY_COUNT
    )
    return max(
        candidates,
        key=lambda service_ids: sum(trip_counts[service_id] for service_id in service_ids),
        default=set(),
    )


def _parse_period(record: Record) -> _Period:
    return _Period(
        record.get_text("service_id"),
        min(record.parse_field("start_date", date.fromisoformat), MAX_START_DATE),
        record.parse_field("end_date", date.fromisoformat),
        [record.get_integer(column, maximum=1) for column in DAY_COLUMNS],
    )


def _read_exceptions(directory: Path) -> dict[date, dict[str, bool]]:
    exceptions: dict[date, dict[str, bool]] = {}
    columns = ("service_id", "date", "exception_type")
    for record in read_optional_records(directory / "calendar_dates.txt", columns):
        day = record.parse_field("date", date.fromisoformat)
        kind = record.get_integer("exception_type", SERVICE_ADDED, SERVICE_REMOVED)
        exceptions.setdefault(day, {})[record.get_text("service_id")] = kind == SERVICE_ADDED
    return exceptions


def _find_services(day: date, periods: list[_Period], exceptions: dict[str, bool]) -> set[str]:
    regular = {
        period.service_id: True
        for period in periods
        if period.start <= day <= period.end and period.runs_on_weekday[day.weekday()]
    }
    return {service_id for service_id, is_running in (regular | exceptions).items() if is_running}
