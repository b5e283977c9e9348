"""The hours in which a place may be visited."""

from dataclasses import replace
from datetime import date

from nadeuri.places.catalog import Place
from nadeuri.places.schedule import (
    DaySchedule,
    Interval,
    ScheduleStatus,
    get_daylight,
    resolve_schedule,
)
from nadeuri.plans.traits import is_trail

UNKNOWN_HOURS_INTERVAL = Interval(10 * 60, 17 * 60)


def get_sunset_minute(place: Place, day: date) -> int:
    return get_daylight(place.lat, place.lng, day).closes_minute


def resolve_visit_schedule(place: Place, day: date) -> DaySchedule:
    """Return the opening schedule, limited to daylight if `place` is a trail."""
    schedule = resolve_schedule(place, day)
    if not is_trail(place):
        return schedule
    return replace(schedule, intervals=_limit_to_daylight(schedule.intervals, place, day))


def list_visit_intervals(place: Place, day: date) -> tuple[Interval, ...]:
    """Return the intervals that a plan may use, with UNKNOWN_HOURS_INTERVAL for unknown hours."""
    schedule = resolve_visit_schedule(place, day)
    if schedule.status is ScheduleStatus.UNKNOWN:
        return (UNKNOWN_HOURS_INTERVAL,)
    return schedule.intervals


def _limit_to_daylight(
    intervals: tuple[Interval, ...], place: Place, day: date
) -> tuple[Interval, ...]:
    daylight = get_daylight(place.lat, place.lng, day)
    limited_intervals = []
    for interval in intervals:
        opens_minute = max(interval.opens_minute, daylight.opens_minute)
        closes_minute = min(interval.closes_minute, daylight.closes_minute)
        has_last_entry = interval.entry_end_minute < closes_minute
        last_entry_minute = interval.last_entry_minute if has_last_entry else None
        limited = Interval(opens_minute, closes_minute, last_entry_minute)
        if opens_minute < limited.entry_end_minute:
            limited_intervals.append(limited)
    return tuple(limited_intervals)
