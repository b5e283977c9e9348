"""Opening hours as editors write them. schedule.py resolves them for a date."""

from datetime import date
from enum import StrEnum
from itertools import pairwise
from typing import Annotated, Literal, Self

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from nadeuri.core.clock import MINUTES_PER_DAY, parse_clock_time
from nadeuri.core.enums import Weekday
from nadeuri.core.schemas import ClockTime, ContentModel

LEAP_YEAR = 2000


def _validate_month_day(month_day: str) -> str:
    date.fromisoformat(f"{LEAP_YEAR}-{month_day}")
    return month_day


MonthDay = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{2}-[0-9]{2}$"), AfterValidator(_validate_month_day)
]


class Certainty(StrEnum):
    CONFIRMED = "confirmed"
    TYPICAL = "typical"
    UNKNOWN = "unknown"


class HoursKind(StrEnum):
    SCHEDULED = "scheduled"
    ALWAYS = "always"
    DAYLIGHT = "daylight"
    UNKNOWN = "unknown"


class Holiday(StrEnum):
    NEW_YEAR = "new-year"
    SEOLLAL = "seollal"
    CHUSEOK = "chuseok"
    SEOLLAL_PERIOD = "seollal-period"
    CHUSEOK_PERIOD = "chuseok-period"
    PUBLIC = "public"
    DAY_AFTER_PUBLIC = "day-after-public"


class AnnualRange(ContentModel):
    """An inclusive range that recurs every year and may wrap the new year."""

    start: MonthDay
    end: MonthDay

    def contains_date(self, day: date) -> bool:
        month_day = f"{day.month:02}-{day.day:02}"
        if self.start <= self.end:
            return self.start <= month_day <= self.end
        return month_day >= self.start or month_day <= self.end


class Break(ContentModel):
    start: ClockTime
    end: ClockTime


class Period(ContentModel):
    days: tuple[Weekday | Literal["holiday"], ...] = ()
    date_ranges: tuple[AnnualRange, ...] = ()
    opens_at: ClockTime
    closes_at: ClockTime
    last_entry_at: ClockTime | None = None
    breaks: tuple[Break, ...] = ()

    def get_minute_after_opening(self, clock_time: str) -> int:
        """Return minutes after the opening date's midnight, which may exceed MINUTES_PER_DAY."""
        minute = parse_clock_time(clock_time)
        return minute if clock_time > self.opens_at else minute + MINUTES_PER_DAY

    def list_boundary_minutes(self) -> list[int]:
        """Return the minutes at which the place alternately opens and closes."""
        break_times = [time for pause in self.breaks for time in (pause.start, pause.end)]
        later_minutes = map(self.get_minute_after_opening, [*break_times, self.closes_at])
        return [parse_clock_time(self.opens_at), *later_minutes]

    @model_validator(mode="after")
    def validate_time_order(self) -> Self:
        boundaries = self.list_boundary_minutes()
        span = f"opensAt={self.opens_at} and closesAt={self.closes_at}"
        if any(earlier >= later for earlier, later in pairwise(boundaries)):
            raise ValueError(f"breaks must be in order and between {span}")
        last_entry = self.last_entry_at or self.closes_at
        if not boundaries[-2] < self.get_minute_after_opening(last_entry) <= boundaries[-1]:
            raise ValueError(f"lastEntryAt={last_entry} must be between {span}, after any break")
        return self


class WeeklyClosure(ContentModel):
    kind: Literal["weekly"]
    weekday: Weekday
    weeks: tuple[Literal[-1, 1, 2, 3, 4, 5], ...] = ()
    on_holiday: Literal["closed", "open", "postponed"] = "closed"


class HolidayClosure(ContentModel):
    kind: Literal["holiday"]
    holiday: Holiday


class SeasonalClosure(AnnualRange):
    kind: Literal["seasonal"]


class TemporaryClosure(ContentModel):
    kind: Literal["temporary"]
    start: date
    end: date

    @model_validator(mode="after")
    def validate_date_order(self) -> Self:
        if self.end < self.start:
            raise ValueError(f"end={self.end} precedes start={self.start}")
        return self


Closure = Annotated[
    WeeklyClosure | HolidayClosure | SeasonalClosure | TemporaryClosure,
    Field(discriminator="kind"),
]


class OpeningHours(ContentModel):
    kind: HoursKind
    certainty: Literal["confirmed", "typical"] = "confirmed"
    periods: tuple[Period, ...] = ()
    closures: tuple[Closure, ...] = ()
    market_days: tuple[Annotated[int, Field(ge=0, le=9)], ...] = ()
    closures_unknown: bool = False

    @property
    def has_closed_days(self) -> bool:
        return bool(self.closures or self.market_days)

    def get_certainty(self) -> Certainty:
        return Certainty.UNKNOWN if self.kind == HoursKind.UNKNOWN else Certainty(self.certainty)

    @model_validator(mode="after")
    def validate_periods(self) -> Self:
        if self.kind == HoursKind.SCHEDULED and not self.periods:
            raise ValueError("kind=scheduled requires periods")
        if self.kind != HoursKind.SCHEDULED and self.periods:
            raise ValueError(f"kind={self.kind} takes no periods")
        return self
