"""Whether a place is open at a moment, and when that changes."""

from collections.abc import Iterator
from datetime import UTC, date, datetime, timedelta

from nadeuri.core.clock import (
    KOREA_TIME_ZONE,
    MINUTES_PER_DAY,
    build_korea_datetime,
    format_clock_time,
    get_minute_of_day,
)
from nadeuri.places.hours import Certainty, HoursKind
from nadeuri.places.records import PlaceRecord
from nadeuri.places.schedule import Interval, ScheduleStatus, resolve_schedule
from nadeuri.places.schemas import OpenState, OpenStatus

# One year finds the reopening after any seasonal closure.
LOOKAHEAD_DAYS = 366


def compute_open_state(place: PlaceRecord, moment: datetime) -> OpenState:
    today, minute = _split_moment(moment)
    if place.hours.kind == HoursKind.UNKNOWN:
        return _build_unknown_hours_state(place, today)
    interval = _find_current_interval(place, today, minute)
    if interval is None:
        return _build_closed_state(place, today, minute)
    return _build_open_state(place, today, minute, interval)


def is_open_at(place: PlaceRecord, moment: datetime) -> bool:
    """Return whether a visitor is admitted at `moment`. Unknown hours count as not open."""
    today, minute = _split_moment(moment)
    interval = _find_current_interval(place, today, minute)
    return interval is not None and minute < interval.entry_end_minute


def _split_moment(moment: datetime) -> tuple[date, int]:
    korea_moment = moment.astimezone(KOREA_TIME_ZONE)
    return korea_moment.date(), get_minute_of_day(korea_moment)


def _convert_to_utc(today: date, minute: int) -> datetime:
    return build_korea_datetime(today, minute).astimezone(UTC)


def _iterate_intervals(place: PlaceRecord, today: date, day_offsets: range) -> Iterator[Interval]:
    """Yield the intervals of the dates at `day_offsets`, in minutes after today's midnight."""
    for day_offset in day_offsets:
        shift = day_offset * MINUTES_PER_DAY
        for interval in resolve_schedule(place, today + timedelta(days=day_offset)).intervals:
            last_entry = interval.last_entry_minute
            yield Interval(
                interval.opens_minute + shift,
                interval.closes_minute + shift,
                None if last_entry is None else last_entry + shift,
            )


def _find_current_interval(place: PlaceRecord, today: date, minute: int) -> Interval | None:
    """Return the last interval of the gapless run that contains `minute`."""
    current: Interval | None = None
    # Yesterday's hours can run past midnight, and today's can run into tomorrow's.
    for interval in _iterate_intervals(place, today, range(-1, 2)):
        boundary_minute = current.closes_minute if current else minute
        if interval.opens_minute <= boundary_minute < interval.closes_minute:
            current = interval
    return current


def _build_open_state(
    place: PlaceRecord, today: date, minute: int, interval: Interval
) -> OpenState:
    certainty = place.hours.get_certainty()
    # closesAt has no date, so it is given only within 24 hours of closing.
    if interval.closes_minute - minute > MINUTES_PER_DAY:
        valid_until = _convert_to_utc(today, interval.closes_minute - MINUTES_PER_DAY)
        is_permanent = place.hours.kind == HoursKind.ALWAYS and not place.hours.has_closed_days
        return OpenState(
            status=OpenStatus.ALWAYS,
            certainty=certainty,
            valid_until=None if is_permanent else valid_until,
        )
    is_past_last_entry = minute >= interval.entry_end_minute
    change_minute = interval.closes_minute if is_past_last_entry else interval.entry_end_minute
    return OpenState(
        status=OpenStatus.OPEN,
        closes_at=format_clock_time(interval.closes_minute),
        is_past_last_entry=is_past_last_entry,
        certainty=certainty,
        valid_until=_convert_to_utc(today, change_minute),
    )


def _build_closed_state(place: PlaceRecord, today: date, minute: int) -> OpenState:
    state = OpenState(
        status=OpenStatus.CLOSED,
        certainty=place.hours.get_certainty(),
        valid_until=_convert_to_utc(today, MINUTES_PER_DAY),
    )
    for interval in _iterate_intervals(place, today, range(LOOKAHEAD_DAYS)):
        if interval.opens_minute > minute:
            state.next_open_date = build_korea_datetime(today, interval.opens_minute).date()
            state.next_opens_at = format_clock_time(interval.opens_minute)
            state.valid_until = _convert_to_utc(today, interval.opens_minute)
            break
    return state


def _build_unknown_hours_state(place: PlaceRecord, today: date) -> OpenState:
    """A source can give the closed days of a place without giving its hours."""
    valid_until = _convert_to_utc(today, MINUTES_PER_DAY) if place.hours.has_closed_days else None
    days = (today + timedelta(days=offset) for offset in range(LOOKAHEAD_DAYS))
    open_days = (
        day for day in days if resolve_schedule(place, day).status != ScheduleStatus.CLOSED
    )
    next_open_date = next(open_days, None)
    if next_open_date == today:
        return OpenState(
            status=OpenStatus.UNKNOWN, certainty=Certainty.UNKNOWN, valid_until=valid_until
        )
    return OpenState(
        status=OpenStatus.CLOSED,
        next_open_date=next_open_date,
        certainty=Certainty(place.hours.certainty),
        valid_until=valid_until,
    )
