from datetime import date

import pytest
from pydantic import ValidationError

from nadeuri.core.clock import list_dates
from nadeuri.places.hours import OpeningHours
from nadeuri.places.schedule import Interval, resolve_schedule
from tests.factories import NINE_TO_SIX, build_hours, build_place

TEN_TO_FOUR = {"opensAt": "10:00", "closesAt": "16:00"}


def resolve_hours(hours, day):
    return resolve_schedule(build_place(hours=hours), date.fromisoformat(day))


def list_closed_days(hours, month):
    """Return the closed days of `month` (YYYY-MM) as day numbers."""
    place = build_place(hours=hours)
    first_day = date.fromisoformat(f"{month}-01")
    days = [day for day in list_dates(first_day, 31) if day.month == first_day.month]
    return [day.day for day in days if resolve_schedule(place, day).status == "closed"]


def build_weekly_hours(weekday, **options):
    return build_hours(closures=[{"kind": "weekly", "weekday": weekday, **options}])


def test_weekly_closure_applies_on_a_holiday_by_default():
    assert list_closed_days(build_weekly_hours("tue"), "2027-02") == [2, 9, 16, 23]


def test_gyeongbokgung_opens_on_a_holiday_tuesday_and_closes_on_wednesday():
    hours = build_weekly_hours("tue", onHoliday="postponed")

    assert list_closed_days(hours, "2027-02") == [2, 10, 16, 23]


def test_postponed_closure_skips_consecutive_holidays():
    hours = build_weekly_hours("mon", onHoliday="postponed")

    assert list_closed_days(hours, "2027-02") == [1, 10, 15, 22]


def test_opening_on_a_holiday_without_postponement_closes_no_other_day():
    assert list_closed_days(build_weekly_hours("tue", onHoliday="open"), "2027-02") == [2, 16, 23]


@pytest.mark.parametrize(("weeks", "expected_days"), [([2, 4], [8, 22]), ([-1], [29]), ([1], [1])])
def test_nth_weekday_closure(weeks, expected_days):
    assert list_closed_days(build_weekly_hours("mon", weeks=weeks), "2027-03") == expected_days


@pytest.mark.parametrize(
    ("holiday", "month", "expected_days"),
    [
        ("new-year", "2027-01", [1]),
        ("seollal", "2027-02", [7]),
        ("seollal", "2026-02", [17]),
        ("seollal-period", "2027-02", [6, 7, 8]),
        ("chuseok", "2027-09", [15]),
        ("chuseok-period", "2027-09", [14, 15, 16]),
        pytest.param("chuseok", "2028-10", [3], id="chuseok-on-foundation-day"),
        ("public", "2027-02", [6, 7, 8, 9]),
        ("day-after-public", "2027-02", [10]),
    ],
)
def test_holiday_closure(holiday, month, expected_days):
    hours = build_hours(closures=[{"kind": "holiday", "holiday": holiday}])

    assert list_closed_days(hours, month) == expected_days


def test_seasonal_closure_wraps_the_new_year():
    hours = build_hours(closures=[{"kind": "seasonal", "start": "12-30", "end": "01-02"}])

    assert list_closed_days(hours, "2026-12") + list_closed_days(hours, "2027-01") == [30, 31, 1, 2]


def test_temporary_closure_does_not_recur():
    closure = {"kind": "temporary", "start": "2027-04-02", "end": "2027-04-03"}
    hours = build_hours(closures=[closure])

    assert (list_closed_days(hours, "2027-04"), list_closed_days(hours, "2028-04")) == ([2, 3], [])


def test_five_day_market_opens_on_dates_ending_in_its_digits():
    closed_days = list_closed_days(build_hours(marketDays=[5, 0]), "2027-03")

    assert set(range(1, 32)) - set(closed_days) == {5, 10, 15, 20, 25, 30}


@pytest.mark.parametrize(
    ("period_filter", "matching_day", "other_day"),
    [
        ({"days": ["sat", "sun"]}, "2027-03-13", "2027-03-12"),
        ({"days": ["holiday"]}, "2027-03-01", "2027-03-08"),
        ({"dateRanges": [{"start": "11-01", "end": "02-29"}]}, "2027-02-28", "2027-03-01"),
    ],
)
def test_first_matching_period_applies(period_filter, matching_day, other_day):
    hours = build_hours({**TEN_TO_FOUR, **period_filter}, NINE_TO_SIX)

    assert resolve_hours(hours, matching_day).intervals == (Interval(600, 960),)
    assert resolve_hours(hours, other_day).intervals == (Interval(540, 1080),)


def test_date_without_a_matching_period_is_closed():
    hours = build_hours({**NINE_TO_SIX, "days": ["sat"]})

    assert resolve_hours(hours, "2027-03-12").status == "closed"


def test_break_splits_the_day_and_last_entry_ends_it():
    breaks = [{"start": "12:00", "end": "13:00"}]
    hours = build_hours({**NINE_TO_SIX, "lastEntryAt": "17:00", "breaks": breaks})

    intervals = resolve_hours(hours, "2027-03-10").intervals

    assert intervals == (Interval(540, 720), Interval(780, 1080, 1020))


def test_times_after_midnight_count_from_the_opening_date():
    hours = build_hours({"opensAt": "18:00", "closesAt": "02:00", "lastEntryAt": "01:00"})

    assert resolve_hours(hours, "2027-03-10").intervals == (Interval(1080, 1560, 1500),)


def test_always_open_covers_the_whole_day():
    assert resolve_hours({"kind": "always"}, "2027-03-10").intervals == (Interval(0, 1440),)


def test_daylight_follows_sunrise_and_sunset_in_seoul():
    [interval] = resolve_hours({"kind": "daylight"}, "2027-12-22").intervals

    assert interval.opens_minute == pytest.approx(7 * 60 + 43, abs=2)
    assert interval.closes_minute == pytest.approx(17 * 60 + 17, abs=2)


def test_unknown_hours_have_no_intervals():
    schedule = resolve_hours({"kind": "unknown"}, "2027-03-10")

    assert (schedule.status, schedule.intervals) == ("unknown", ())


@pytest.mark.parametrize("kind", ["always", "daylight", "unknown"])
def test_closures_apply_to_every_kind(kind):
    hours = {"kind": kind, "closures": [{"kind": "weekly", "weekday": "wed"}]}

    assert resolve_hours(hours, "2027-03-10").status == "closed"


@pytest.mark.parametrize(
    ("hours", "expected_message"),
    [
        ({"kind": "scheduled"}, "requires periods"),
        (build_hours(kind="always"), "takes no periods"),
        (build_hours({"opensAt": "09:00", "closesAt": "24:00"}), "closesAt"),
        (build_hours({**NINE_TO_SIX, "lastEntryAt": "19:00"}), "lastEntryAt=19:00"),
        (build_hours({**NINE_TO_SIX, "breaks": [{"start": "17:00", "end": "19:00"}]}), "breaks"),
        (build_hours(closures=[{"kind": "seasonal", "start": "02-30", "end": "03-01"}]), "start"),
        (
            build_hours(
                closures=[{"kind": "temporary", "start": "2027-02-02", "end": "2027-02-01"}]
            ),
            "precedes",
        ),
    ],
)
def test_inconsistent_hours_are_rejected(hours, expected_message):
    with pytest.raises(ValidationError, match=expected_message):
        OpeningHours.model_validate(hours)
