from enum import StrEnum

from pydantic import Field

from nadeuri.core.schemas import CamelModel


class GeoPointKind(StrEnum):
    PLACE = "place"
    STOP = "stop"
    SPOT = "spot"
    NEIGHBORHOOD = "neighborhood"
    SEA = "sea"
    ABROAD = "abroad"


class GeoPoint(CamelModel):
    """What is at or near a requested point. Every field describes that subject."""

    kind: GeoPointKind
    name: str
    name_ko: str
    type: str
    type_ko: str
    address: str | None = Field(description="Null when no part of the address is known.")
    address_ko: str | None
    is_near: bool = Field(description="True when the point is near the subject and not on it.")
    distance_meters: int
    place_id: str | None
