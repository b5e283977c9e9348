"""The core of a trip. The app adds place names, reasons and notes, which are kept as sent."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field

from nadeuri.core.clock import get_utc_now
from nadeuri.core.enums import Region
from nadeuri.core.schemas import CalendarDate, ClockTime, ShortText, Slug
from nadeuri.plans.enums import Budget, Pace
from nadeuri.sync.documents import DocumentModel
from nadeuri.sync.fields import Counter, Timestamp

MAX_DAYS_PER_TRIP = 60
MAX_STOPS_PER_DAY = 50


class TripSource(StrEnum):
    AI = "ai"
    MANUAL = "manual"


class TripStop(DocumentModel):
    place_id: Slug
    order: Counter | None = None
    travel_min_next: Counter | None = None
    visit_minutes: Counter | None = None
    earliest_start: ClockTime | None = None


class TripDay(DocumentModel):
    index: Counter | None = None
    date: CalendarDate | None = None
    start_time: ClockTime | None = None
    stops: list[TripStop] = Field(max_length=MAX_STOPS_PER_DAY)


class TripWrite(DocumentModel):
    title: ShortText | None
    region: Region
    start_date: CalendarDate
    end_date: CalendarDate
    budget: Budget
    pace: Pace
    source: TripSource
    days: list[TripDay] = Field(max_length=MAX_DAYS_PER_TRIP)
    updated_at: Timestamp = Field(default_factory=get_utc_now)


class TripRead(TripWrite):
    id: UUID
