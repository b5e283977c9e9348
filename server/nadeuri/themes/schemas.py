from pydantic import Field

from nadeuri.core.enums import Region, Season
from nadeuri.core.schemas import CamelModel
from nadeuri.places.schemas import PlaceSummary
from nadeuri.themes.records import ThemeKind


class Theme(CamelModel):
    id: str
    kind: ThemeKind
    season: Season | None
    motif: str
    palette: str | None = Field(description="The cover's palette, if not that of the season.")
    title: str
    guide: str
    place_ids: list[str]


class ThemeDetail(Theme):
    places: list[PlaceSummary]
    scenes: dict[str, str] = Field(description="What was filmed at a place, keyed by place id.")


class SignatureRoute(CamelModel):
    id: str
    region: Region
    motif: str
    title: str
    guide: str
    ordered_place_ids: list[str]


class SignatureRouteDetail(SignatureRoute):
    places: list[PlaceSummary]
