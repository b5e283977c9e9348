from typing import Self

from pydantic import Field, model_validator

from nadeuri.core.enums import Language, Region
from nadeuri.core.schemas import (
    CamelModel,
    Latitude,
    Limit,
    Longitude,
    Offset,
    ShortText,
)
from nadeuri.transit.feed import TransitMode

# Large enough for every rail line to fit on one page.
DEFAULT_ROUTE_PAGE_SIZE = 40


class TransitRouteQuery(CamelModel):
    mode: TransitMode | None = None
    region: Region | None = None
    q: ShortText = ""
    lang: Language = Language.EN
    lat: Latitude | None = None
    lng: Longitude | None = None
    limit: Limit = DEFAULT_ROUTE_PAGE_SIZE
    offset: Offset = 0

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class TransitRouteBadge(CamelModel):
    id: str
    mode: TransitMode
    name: str
    name_ko: str
    label: str = Field(description="Short text for a badge.")
    color: str = Field(description="#RRGGBB")


class TransitRouteSummary(TransitRouteBadge):
    description: str = Field(description="The two ends of the route, or that it is a loop.")
    distance_meters: int | None = Field(description="From lat and lng to the nearest stop.")
    nearest_stop_name: str | None


class TransitStop(CamelModel):
    id: str
    name: str
    name_ko: str
    lat: float
    lng: float
    offset_seconds: int = Field(description="Running time from the first stop, dwell included.")


class TransitPattern(CamelModel):
    id: str
    headsign: str
    headsign_ko: str
    is_loop: bool = Field(description="The last stop repeats the first, and a ride can pass it.")
    is_express: bool
    turnaround_index: int | None = Field(description="The far end of an out-and-back bus run.")
    stops: list[TransitStop]


class TransitRouteDetail(TransitRouteBadge):
    description: str
    patterns: list[TransitPattern]
