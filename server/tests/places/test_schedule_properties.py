from datetime import date, timedelta
from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from nadeuri.core.clock import (
    MINUTES_PER_DAY,
    build_korea_datetime,
    format_clock_time,
    list_dates,
    parse_clock_time,
)
from nadeuri.core.enums import Weekday
from nadeuri.places.hours import Holiday
from nadeuri.places.open_state import compute_open_state, is_open_at
from nadeuri.places.public_holidays import is_public_holiday
from nadeuri.places.schedule import resolve_schedule
from tests.factories import build_hours, build_place

dates = st.dates(date(2026, 1, 1), date(2030, 12, 31))
minutes = st.integers(0, MINUTES_PER_DAY - 1)
moments = st.builds(build_korea_datetime, dates, minutes)
weekdays = st.sampled_from(Weekday)
month_days = dates.map(lambda day: f"{day:%m-%d}")
closures = st.one_of(
    st.fixed_dictionaries(
        {"kind": st.just("weekly"), "weekday": weekdays},
        optional={
            "weeks": st.lists(st.sampled_from([-1, 1, 2, 3, 4, 5]), max_size=2),
            "onHoliday": st.sampled_from(["closed", "open", "postponed"]),
        },
    ),
    st.fixed_dictionaries({"kind": st.just("holiday"), "holiday": st.sampled_from(Holiday)}),
    st.fixed_dictionaries({"kind": st.just("seasonal"), "start": month_days, "end": month_days}),
)


@st.composite
def draw_period(draw):
    opens_minute = draw(minutes)
    offsets = draw(st.sets(st.integers(1, MINUTES_PER_DAY), min_size=4, max_size=4))
    break_start, break_end, last_entry_at, closes_at = (
        format_clock_time(opens_minute + offset) for offset in sorted(offsets)
    )
    optional_fields = {
        "days": st.lists(weekdays | st.just("holiday"), max_size=5),
        "lastEntryAt": st.just(last_entry_at),
        "breaks": st.just([{"start": break_start, "end": break_end}]),
    }
    options = draw(st.fixed_dictionaries({}, optional=optional_fields))
    return {"opensAt": format_clock_time(opens_minute), "closesAt": closes_at, **options}


@st.composite
def draw_hours(draw):
    kind = draw(st.sampled_from(["scheduled", "scheduled", "always", "daylight", "unknown"]))
    periods = draw(st.lists(draw_period(), min_size=1, max_size=3)) if kind == "scheduled" else []
    return {"kind": kind, "periods": periods, "closures": draw(st.lists(closures, max_size=2))}


places = draw_hours().map(lambda hours: build_place(hours=hours))


@given(places, dates)
def test_day_has_intervals_exactly_when_it_is_open(place, day):
    schedule = resolve_schedule(place, day)

    assert bool(schedule.intervals) == (schedule.status == "open")


@given(places, dates)
def test_intervals_are_ordered_and_disjoint(place, day):
    intervals = resolve_schedule(place, day).intervals

    assert all(
        item.opens_minute < item.entry_end_minute <= item.closes_minute for item in intervals
    )
    assert all(first.closes_minute < second.opens_minute for first, second in pairwise(intervals))


@given(draw_hours(), closures, dates)
def test_extra_closure_only_ever_closes_a_day(hours, closure, day):
    restricted_hours = {**hours, "closures": [*hours["closures"], closure]}

    original = resolve_schedule(build_place(hours=hours), day)
    restricted = resolve_schedule(build_place(hours=restricted_hours), day)

    assert restricted == original or restricted.status == "closed"


@given(weekdays, dates)
def test_postponed_closure_never_falls_on_a_holiday(weekday, start_date):
    closure = {"kind": "weekly", "weekday": weekday, "onHoliday": "postponed"}
    place = build_place(hours=build_hours(closures=[closure]))

    holidays = filter(is_public_holiday, list_dates(start_date, 120))

    assert {resolve_schedule(place, day).status for day in holidays} == {"open"}


@given(places, dates, minutes)
def test_open_state_agrees_with_the_schedule(place, day, minute):
    minutes_by_day = {day: minute, day - timedelta(days=1): minute + MINUTES_PER_DAY}
    is_in_interval = any(
        interval.opens_minute <= relative_minute < interval.closes_minute
        for opening_day, relative_minute in minutes_by_day.items()
        for interval in resolve_schedule(place, opening_day).intervals
    )

    state = compute_open_state(place, build_korea_datetime(day, minute))

    assert (state.status in {"open", "always"}) == is_in_interval


@given(places, moments, st.floats(0, 0.999))
def test_status_holds_until_valid_until(place, moment, fraction):
    state = compute_open_state(place, moment)
    valid_until = state.valid_until or moment + timedelta(days=400)

    later_state = compute_open_state(place, moment + (valid_until - moment) * fraction)

    assert valid_until > moment
    assert later_state.status == state.status
    assert later_state.is_past_last_entry == state.is_past_last_entry


@given(draw_period(), moments)
def test_closed_place_admits_visitors_at_its_next_opening(period, moment):
    closed_dates = {"start": moment.date() - timedelta(days=1), "end": moment.date()}
    place = build_place(hours=build_hours(period, closures=[{"kind": "temporary", **closed_dates}]))

    state = compute_open_state(place, moment)

    opening = build_korea_datetime(state.next_open_date, parse_clock_time(state.next_opens_at))
    assert is_open_at(place, opening)


@given(places, moments, st.timezones())
def test_open_state_does_not_depend_on_the_time_zone(place, moment, time_zone):
    expected = compute_open_state(place, moment)

    assert compute_open_state(place, moment.astimezone(time_zone)) == expected
