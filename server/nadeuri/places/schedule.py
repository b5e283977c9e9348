"""The one resolver from a place's opening hours to its intervals on a date."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from functools import lru_cache

from astral import Observer
from astral.sun import daylight

from nadeuri.core.clock import KOREA_TIME_ZONE, MINUTES_PER_DAY, get_minute_of_day, get_weekday
from nadeuri.places.closures import matches_closure
from nadeuri.places.hours import HoursKind, OpeningHours, Period
from nadeuri.places.public_holidays import is_public_holiday
from nadeuri.places.records import PlaceRecord


class ScheduleStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"


@dataclass(frozen=True, slots=True)
class Interval:
    """Minutes after the date's midnight. A value above MINUTES_PER_DAY is on the next date."""

    opens_minute: int
    closes_minute: int
    last_entry_minute: int | None = None

    @property
    def entry_end_minute(self) -> int:
        return self.closes_minute if self.last_entry_minute is None else self.last_entry_minute


@dataclass(frozen=True, slots=True)
class DaySchedule:
    """`intervals` is ordered, and empty unless `status` is OPEN."""

    status: ScheduleStatus
    intervals: tuple[Interval, ...] = ()


_CLOSED = DaySchedule(ScheduleStatus.CLOSED)
_UNKNOWN = DaySchedule(ScheduleStatus.UNKNOWN)
_OPEN_ALL_DAY = DaySchedule(ScheduleStatus.OPEN, (Interval(0, MINUTES_PER_DAY),))


def resolve_schedule(place: PlaceRecord, day: date) -> DaySchedule:
    """Return the intervals that start on `day`, a date in Asia/Seoul."""
    hours = place.hours
    if _is_closed(hours, day):
        return _CLOSED
    match hours.kind:
        case HoursKind.SCHEDULED:
            return _resolve_periods(hours.periods, day)
        case HoursKind.ALWAYS:
            return _OPEN_ALL_DAY
        case HoursKind.DAYLIGHT:
            return DaySchedule(ScheduleStatus.OPEN, (get_daylight(place.lat, place.lng, day),))
        case HoursKind.UNKNOWN:
            return _UNKNOWN


def get_daylight(lat: float, lng: float, day: date) -> Interval:
    """Return the interval from sunrise to sunset."""
    # Rounding to 0.1 degrees shifts the result by under half a minute, and neighbors share it.
    return _compute_daylight(round(lat, 1), round(lng, 1), day)


@lru_cache(maxsize=8192)
def _compute_daylight(lat: float, lng: float, day: date) -> Interval:
    sunrise, sunset = daylight(Observer(lat, lng), day, KOREA_TIME_ZONE)
    return Interval(get_minute_of_day(sunrise), get_minute_of_day(sunset))


def _is_closed(hours: OpeningHours, day: date) -> bool:
    if hours.market_days and day.day % 10 not in hours.market_days:
        return True
    return any(matches_closure(day, closure) for closure in hours.closures)


def _resolve_periods(periods: tuple[Period, ...], day: date) -> DaySchedule:
    for period in periods:
        if _matches_period(day, period):
            return DaySchedule(ScheduleStatus.OPEN, _split_period(period))
    return _CLOSED


def _matches_period(day: date, period: Period) -> bool:
    if period.date_ranges and not any(span.contains_date(day) for span in period.date_ranges):
        return False
    return (
        not period.days
        or get_weekday(day) in period.days
        or ("holiday" in period.days and is_public_holiday(day))
    )


@lru_cache(maxsize=4096)
def _split_period(period: Period) -> tuple[Interval, ...]:
    """Split `period` at its breaks. The last entry applies to the final interval."""
    boundaries = period.list_boundary_minutes()
    *earlier_spans, final_span = zip(boundaries[::2], boundaries[1::2], strict=True)
    last_entry = period.last_entry_at
    last_entry_minute = period.get_minute_after_opening(last_entry) if last_entry else None
    return (*(Interval(*span) for span in earlier_spans), Interval(*final_span, last_entry_minute))
