"""Decides whether a closure rule applies to a date."""

from datetime import date, timedelta

from nadeuri.core.clock import get_weekday
from nadeuri.core.enums import Weekday
from nadeuri.places.hours import Closure, OpeningHours, WeeklyClosure
from nadeuri.places.public_holidays import ONE_DAY, is_public_holiday, matches_holiday

LAST_WEEK = -1


def matches_closure(day: date, closure: Closure) -> bool:
    match closure.kind:
        case "weekly":
            return _matches_weekly_closure(day, closure)
        case "holiday":
            return matches_holiday(day, closure.holiday)
        case "seasonal":
            return closure.contains_date(day)
        case "temporary":
            return closure.start <= day <= closure.end


def list_closed_weekdays(hours: OpeningHours) -> list[Weekday]:
    """Return the weekdays that a closure covers every week, or that no period covers."""
    closed_weekdays = {
        closure.weekday
        for closure in hours.closures
        if closure.kind == "weekly" and not closure.weeks
    }
    covered_days = {day for period in hours.periods for day in period.days or tuple(Weekday)}
    return [
        weekday
        for weekday in Weekday
        if weekday in closed_weekdays or (hours.periods and weekday not in covered_days)
    ]


def _matches_weekly_closure(day: date, closure: WeeklyClosure) -> bool:
    if closure.on_holiday != "closed" and is_public_holiday(day):
        return False
    if _is_regular_closed_day(day, closure):
        return True
    return closure.on_holiday == "postponed" and _has_postponed_closure(day, closure)


def _is_regular_closed_day(day: date, closure: WeeklyClosure) -> bool:
    if get_weekday(day) != closure.weekday:
        return False
    if not closure.weeks:
        return True
    week_number = (day.day + 6) // 7
    is_last_week = (day + timedelta(weeks=1)).month != day.month
    return week_number in closure.weeks or (is_last_week and LAST_WEEK in closure.weeks)


def _has_postponed_closure(day: date, closure: WeeklyClosure) -> bool:
    """Return whether the run of holidays that ends just before `day` contains a closed day."""
    earlier_day = day - ONE_DAY
    while is_public_holiday(earlier_day):
        if _is_regular_closed_day(earlier_day, closure):
            return True
        earlier_day -= ONE_DAY
    return False
