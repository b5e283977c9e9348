from nadeuri.core.schemas import CamelModel
from nadeuri.transit.feed import TransitMode
from nadeuri.transit.schemas import TransitRouteBadge


class NearestStop(CamelModel):
    id: str
    mode: TransitMode
    name: str
    name_ko: str
    lat: float
    lng: float
    distance_meters: int
    walk_minutes: int
    lines: list[TransitRouteBadge]
