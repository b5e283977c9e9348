from typing import Literal

from pydantic import Field

from nadeuri.core.schemas import CamelModel
from nadeuri.transit.feed import TransitMode
from nadeuri.transit.schemas import TransitStop


class WalkLeg(CamelModel):
    mode: Literal["walk"] = "walk"
    duration_minutes: int
    distance_meters: int
    to_name: str | None = Field(description="The stop walked to; null for the destination.")
    to_name_ko: str | None


class RideLeg(CamelModel):
    mode: TransitMode
    duration_minutes: int = Field(description="Includes waitMinutes.")
    wait_minutes: int
    headway_minutes: int
    is_headway_estimated: bool = Field(description="The publisher gives no frequency.")
    is_infrequent: bool
    route_id: str
    route_name: str
    route_name_ko: str
    label: str
    color: str
    direction: str
    direction_ko: str
    is_express: bool
    alternative_labels: list[str] = Field(description="Other routes counted in headwayMinutes.")
    stop_count: int
    stops: list[TransitStop] = Field(description="From the boarding to the alighting stop.")
    translations: dict[str, dict[str, str]] = Field(
        description="By Korean name, then language: the names of the route, the direction and the"
        " first and last stops. A missing language uses `en`."
    )


class Journey(CamelModel):
    duration_minutes: int
    is_estimated: bool = Field(description="No route was found; the duration assumes 20 km/h.")
    distance_meters: int = Field(description="In a straight line.")
    transfer_count: int
    legs: list[WalkLeg | RideLeg]
