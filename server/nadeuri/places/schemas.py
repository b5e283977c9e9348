from datetime import date, datetime
from enum import StrEnum

from pydantic import Field

from nadeuri.core.enums import Language, Region, Season, Weekday
from nadeuri.core.schemas import (
    DEFAULT_PAGE_SIZE,
    MAX_PAGE_SIZE,
    CamelModel,
    ClockTime,
    Limit,
    Offset,
    ShortText,
)
from nadeuri.places.enums import Category, EnglishLevel, Setting, Tag
from nadeuri.places.hours import Certainty, Closure, HoursKind
from nadeuri.places.records import PlacePhoto, PlaceSource
from nadeuri.places.schedule import ScheduleStatus
from nadeuri.search.place_schemas import Chip
from nadeuri.transit.place_schemas import NearestStop

MAX_IGNORED_CHIPS = 50


class PlaceFilter(CamelModel):
    q: ShortText = Field(default="", description="A name or a free-text question.")
    lang: Language = Language.EN
    region: Region | None = None
    category: Category | None = None
    ids: list[ShortText] = Field(
        default=[],
        max_length=MAX_PAGE_SIZE,
        description="Only these places, in this order, archived ones included.",
    )
    open_now: bool = False
    free: bool = False
    ignore: list[ShortText] = Field(
        default=[], max_length=MAX_IGNORED_CHIPS, description="Ids of the chips to leave out."
    )
    limit: Limit | None = Field(
        default=None, description=f"Defaults to the number of ids, else {DEFAULT_PAGE_SIZE}."
    )
    offset: Offset = 0


class OpenStatus(StrEnum):
    OPEN = "open"
    ALWAYS = "always"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class OpenState(CamelModel):
    """The state at the time of the request. It holds until validUntil, or indefinitely if null."""

    status: OpenStatus
    closes_at: ClockTime | None = None
    next_open_date: date | None = None
    next_opens_at: ClockTime | None = None
    is_past_last_entry: bool = False
    certainty: Certainty
    valid_until: datetime | None = None


class OpeningInterval(CamelModel):
    """A closesAt or lastEntryAt at or before opensAt is on the next date."""

    opens_at: ClockTime
    closes_at: ClockTime
    last_entry_at: ClockTime | None


class ScheduleDay(CamelModel):
    date: date
    status: ScheduleStatus
    intervals: list[OpeningInterval]


class PlaceLocation(CamelModel):
    id: str
    name: str
    name_ko: str
    region: Region
    category: Category
    lat: float
    lng: float


class PlaceMarker(PlaceLocation):
    popularity: int


class PlaceSummary(PlaceLocation):
    rating_avg: float | None
    rating_count: int
    transit_rating: int | None
    cover_photo_url: str | None
    visit_minutes: int
    open_state: OpenState


class PlaceList(CamelModel):
    items: list[PlaceSummary]
    total_count: int
    chips: list[Chip]


class NearbyPlace(PlaceSummary):
    distance_meters: int


class PlaceCertainty(CamelModel):
    hours: Certainty
    foreign_card_ok: Certainty
    english_level: Certainty
    booking_needed: Certainty


class HoursFields(CamelModel):
    open_hours: str | None = Field(
        description="The hours of the first open day in week, such as 09:00-18:00."
    )
    last_entry: ClockTime | None = Field(description="The last entry of that day.")
    closed_days: list[Weekday] = Field(description="Weekdays that are closed every week.")
    hours_kind: HoursKind
    closures: list[Closure]
    closures_unknown: bool
    market_days: list[int]
    week: list[ScheduleDay]


class PracticalFields(CamelModel):
    foreign_card_ok: bool | None
    english_level: EnglishLevel | None
    booking_needed: bool | None
    certainty: PlaceCertainty


class PlaceDetail(PracticalFields, HoursFields, PlaceSummary):
    names: dict[Language, str]
    summary: str
    address: str
    address_ko: str
    drop_off: str
    tags: list[Tag]
    setting: Setting
    price_level: int
    seasons: list[Season]
    photos: list[PlacePhoto]
    sources: list[PlaceSource]
    nearby: list[NearbyPlace]
    nearest_stop: NearestStop | None
    is_archived: bool
