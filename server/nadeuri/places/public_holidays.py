"""Korea's public holidays, substitute days included."""

from datetime import date, timedelta
from functools import cache

import holidays

from nadeuri.places.hours import Holiday

ONE_DAY = timedelta(days=1)
SEOLLAL_NAME = "설날"
CHUSEOK_NAME = "추석"


def is_public_holiday(day: date) -> bool:
    return day in _get_holiday_names(day.year)


def matches_holiday(day: date, holiday: Holiday) -> bool:
    match holiday:
        case Holiday.NEW_YEAR:
            return (day.month, day.day) == (1, 1)
        case Holiday.SEOLLAL:
            return _has_name(day, SEOLLAL_NAME)
        case Holiday.CHUSEOK:
            return _has_name(day, CHUSEOK_NAME)
        case Holiday.SEOLLAL_PERIOD:
            return _is_within_one_day(day, SEOLLAL_NAME)
        case Holiday.CHUSEOK_PERIOD:
            return _is_within_one_day(day, CHUSEOK_NAME)
        case Holiday.PUBLIC:
            return is_public_holiday(day)
        case Holiday.DAY_AFTER_PUBLIC:
            return is_public_holiday(day - ONE_DAY) and not is_public_holiday(day)


def _has_name(day: date, name: str) -> bool:
    return name in _get_holiday_names(day.year).get(day, ())


def _is_within_one_day(day: date, name: str) -> bool:
    return any(_has_name(other, name) for other in (day - ONE_DAY, day, day + ONE_DAY))


@cache
def _get_holiday_names(year: int) -> dict[date, list[str]]:
    calendar = holidays.country_holidays("KR", years=year, language="ko")
    return {day: calendar.get_list(day) for day in calendar}
