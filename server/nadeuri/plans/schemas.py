from datetime import date
from typing import Annotated

from pydantic import Field

from nadeuri.core.enums import Language, Region
from nadeuri.core.schemas import CalendarDate, CamelModel, ClockTime, Latitude, Longitude, ShortText
from nadeuri.places.schemas import PlaceLocation, ScheduleDay
from nadeuri.plans.enums import Budget, NoteCode, Pace, ReasonCode
from nadeuri.routing.schemas import Journey

MAX_PLAN_DAYS = 7
MAX_RESOLVED_DAYS = 30
MAX_RESOLVED_STOPS_PER_DAY = 20
# The exact search is exponential in the number of stops.
MAX_ORDERED_STOPS = 10
MAX_VISIT_MINUTES = 720

Seed = Annotated[int, Field(ge=0, lt=2**31)]
DayPlaceIds = Annotated[list[ShortText], Field(max_length=MAX_RESOLVED_STOPS_PER_DAY)]
TripPlaceIds = Annotated[
    list[ShortText], Field(max_length=MAX_RESOLVED_DAYS * MAX_RESOLVED_STOPS_PER_DAY)
]


class StartPosition(CamelModel):
    lat: Latitude
    lng: Longitude


class PlanOptions(CamelModel):
    region: Region
    budget: Budget
    pace: Pace
    start_time: ClockTime | None = Field(default=None, description="Applies to the first day.")
    seed: Seed = Field(default=0, description="Another seed gives another plan.")
    lang: Language = Language.EN


class PlanRequest(PlanOptions):
    start_date: CalendarDate
    end_date: CalendarDate
    start_position: StartPosition | None = Field(
        default=None, description="The first day starts near it, unless it is far from the region."
    )
    infer_region: bool = Field(
        default=False, description="Replace region with that of startPosition, if it has one."
    )


class IndoorDayRequest(PlanOptions):
    date: CalendarDate
    current_place_ids: DayPlaceIds = Field(default=[], description="The new day stays near them.")
    excluded_place_ids: TripPlaceIds = Field(default=[], description="The other days' places.")


class PlanPlace(PlaceLocation):
    """What a trip stores of a place in order to work offline."""

    names: dict[Language, str]
    address_ko: str
    drop_off: str
    cover_photo_url: str | None
    visit_minutes: int
    is_archived: bool
    schedule: list[ScheduleDay] = Field(description="A trail's intervals end at sunset.")


class StopReason(CamelModel):
    code: ReasonCode
    time: ClockTime | None = Field(description="The sunset, for sunset and night_view.")


class PlanStop(CamelModel):
    place_id: str
    order: int
    arrival_time: ClockTime
    departure_time: ClockTime
    visit_minutes: int
    earliest_start: ClockTime | None = Field(description="Re-timing starts the visit no earlier.")
    reason: StopReason
    place: PlanPlace
    travel_min_next: int | None
    route_to_next: Journey | None


class PlanDay(CamelModel):
    index: int
    date: date
    start_time: ClockTime = Field(description="The arrival at the first stop.")
    route_from_start: Journey | None = Field(description="From startPosition to the first stop.")
    stops: list[PlanStop]


class PlanNote(CamelModel):
    code: NoteCode
    date: date
    regions: list[Region] = Field(default=[], description="The sources of borrowed_places.")


class Plan(CamelModel):
    region: Region
    days: list[PlanDay]
    notes: list[PlanNote]


class DayPlaces(CamelModel):
    date: CalendarDate
    place_ids: DayPlaceIds


class ResolveRequest(CamelModel):
    days: list[DayPlaces] = Field(max_length=MAX_RESOLVED_DAYS)
    lang: Language = Language.EN


class ResolvedDay(CamelModel):
    date: date
    place_ids: list[str] = Field(description="Without the unknown ids.")
    routes: list[Journey] = Field(description="Item i leads from placeIds[i] to placeIds[i + 1].")


class ResolvedTrip(CamelModel):
    places: list[PlanPlace]
    days: list[ResolvedDay]


class StopToOrder(CamelModel):
    place_id: ShortText
    visit_minutes: int = Field(ge=1, le=MAX_VISIT_MINUTES)
    earliest_start: ClockTime | None = None
    reason_code: ReasonCode | None = None


class BestOrderRequest(CamelModel):
    date: CalendarDate
    start_time: ClockTime
    stops: list[StopToOrder] = Field(max_length=MAX_ORDERED_STOPS)


class BestOrder(CamelModel):
    stop_indexes: list[int] = Field(description="A permutation of the request's stops.")
    travel_minutes: int
    saved_minutes: int = Field(description="Negative if a better-timed order adds travel.")
    conflict_count: int = Field(description="Stops that are still closed or reached too late.")


class AlternativesRequest(CamelModel):
    place_id: ShortText
    date: CalendarDate
    arrival_time: ClockTime | None = Field(default=None, description="They must be open then.")
    reason_code: ReasonCode | None = None
    excluded_place_ids: TripPlaceIds = Field(default=[], description="The places of the trip.")
    lang: Language = Language.EN


class AlternativePlace(CamelModel):
    place: PlanPlace
    distance_meters: int
