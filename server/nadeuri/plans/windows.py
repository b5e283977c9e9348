"""When a visit may start: the opening hours, narrowed to the time of day that suits its role."""

from collections.abc import Iterable
from datetime import date

from nadeuri.core.clock import MINUTES_PER_DAY, parse_clock_time
from nadeuri.places.catalog import Place
from nadeuri.places.enums import Category, TimeOfDay
from nadeuri.places.schedule import Interval
from nadeuri.plans.opening import get_sunset_minute
from nadeuri.plans.timeline import Role, Window, round_down_to_step, round_up_to_step
from nadeuri.plans.traits import needs_daylight

NO_LIMIT_MINUTE = 2 * MINUTES_PER_DAY
ANY_TIME = Window(0, NO_LIMIT_MINUTE, NO_LIMIT_MINUTE)
DUSK_MINUTES = 15
SUNSET_MARGIN_MINUTES = 10
# A cafe right before lunch would be a second meal.
EARLIEST_CAFE_MINUTE = parse_clock_time("13:00")


def _parse_window(earliest_start: str, latest_start: str, latest_end: str) -> Window:
    return Window(*map(parse_clock_time, (earliest_start, latest_start, latest_end)))


MEAL_WINDOWS = {
    Role.LUNCH: _parse_window("11:30", "13:30", "15:30"),
    Role.DINNER: _parse_window("17:30", "20:00", "22:00"),
}
TIME_OF_DAY_WINDOWS = {
    TimeOfDay.MORNING: _parse_window("06:00", "11:00", "18:00"),
    TimeOfDay.AFTERNOON: _parse_window("11:30", "17:30", "19:00"),
    TimeOfDay.EVENING: _parse_window("17:00", "20:30", "22:00"),
    TimeOfDay.NIGHT: _parse_window("19:00", "23:00", "23:55"),
}


def get_role_window(place: Place, role: Role, day: date, minutes: int) -> Window:
    """Return the time that suits a visit of `minutes`, regardless of opening hours."""
    if role in MEAL_WINDOWS:
        return MEAL_WINDOWS[role]
    if role is Role.SUNSET:
        sunset = get_sunset_minute(place, day)
        earliest_start = sunset + SUNSET_MARGIN_MINUTES - minutes
        return Window(earliest_start, sunset - SUNSET_MARGIN_MINUTES, NO_LIMIT_MINUTE)
    if role is Role.NIGHT_VIEW:
        return Window(
            get_sunset_minute(place, day) + DUSK_MINUTES, NO_LIMIT_MINUTE, NO_LIMIT_MINUTE
        )
    return _get_sight_window(place, day)


def _get_sight_window(place: Place, day: date) -> Window:
    windows = [TIME_OF_DAY_WINDOWS[time] for time in place.times_of_day or TimeOfDay]
    _, latest_start, latest_end = max(windows)
    if needs_daylight(place):
        latest_end = min(latest_end, get_sunset_minute(place, day) + DUSK_MINUTES)
    earliest_start = min(windows).earliest_start
    if place.category is Category.CAFE:
        earliest_start = max(earliest_start, EARLIEST_CAFE_MINUTE)
    return Window(earliest_start, latest_start, latest_end)


def intersect_windows(first: Window, second: Window) -> Window:
    return Window(
        max(first.earliest_start, second.earliest_start),
        min(first.latest_start, second.latest_start),
        min(first.latest_end, second.latest_end),
    )


def list_open_windows(
    intervals: Iterable[Interval], minutes: int, limit: Window
) -> tuple[Window, ...]:
    """Return the parts of `limit` in which `intervals` admit a whole visit of `minutes`."""
    windows = []
    for interval in intervals:
        # Arriving in the very minute of the last entry is too late.
        latest_entry = interval.entry_end_minute - 1
        earliest_start = round_up_to_step(max(interval.opens_minute, limit.earliest_start))
        latest_end = round_down_to_step(min(interval.closes_minute, limit.latest_end))
        latest_start = min(latest_entry, limit.latest_start, latest_end - minutes)
        if earliest_start <= latest_start:
            windows.append(Window(earliest_start, round_down_to_step(latest_start), latest_end))
    return tuple(windows)
