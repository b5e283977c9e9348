"""The records of content/collections/themes.json and routes.json."""

from enum import StrEnum

from pydantic import Field

from nadeuri.core.enums import Region, Season
from nadeuri.core.schemas import ContentModel, RequiredText, Slug
from nadeuri.places.records import PlaceSource

MAX_THEME_PLACES = 50
MAX_ROUTE_STOPS = 12
# The text field "scene:<place id>" of a TV trip says what was filmed at that place.
SCENE_FIELD_PREFIX = "scene:"


class ThemeKind(StrEnum):
    THEME = "theme"
    SEASON = "season"
    TV = "tv"


class ThemeRecord(ContentModel):
    """`aliases` are search terms, in any language. `sources` is keyed by place id."""

    id: Slug
    kind: ThemeKind
    season: Season | None = None
    motif: Slug
    palette: Slug | None = None
    aliases: tuple[RequiredText, ...] = ()
    place_ids: tuple[Slug, ...] = Field(min_length=1, max_length=MAX_THEME_PLACES)
    sources: dict[Slug, PlaceSource] = Field(default_factory=dict)

    @property
    def is_searchable(self) -> bool:
        """Other titles, such as "Temples", are ordinary words that must match more places."""
        return self.kind == ThemeKind.TV or bool(self.aliases)


class RouteRecord(ContentModel):
    id: Slug
    region: Region
    motif: Slug
    ordered_place_ids: tuple[Slug, ...] = Field(min_length=2, max_length=MAX_ROUTE_STOPS)
