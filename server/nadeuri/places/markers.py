from collections.abc import Callable
from functools import cache, partial

from sqlmodel import Session

from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.enums import Language
from nadeuri.places.catalog import PlaceCatalog, get_place_catalog
from nadeuri.places.schemas import PlaceMarker


def list_markers(session: Session, language: Language) -> list[PlaceMarker]:
    get_markers = _create_marker_index(session)
    return get_markers(language)


@cache_by_content_version
def _create_marker_index(session: Session) -> Callable[[Language], list[PlaceMarker]]:
    """Return a function that builds the markers of a language on their first use."""
    return cache(partial(_build_markers, get_place_catalog(session)))


def _build_markers(catalog: PlaceCatalog, language: Language) -> list[PlaceMarker]:
    return [
        PlaceMarker(
            id=place.id,
            name=place.get_name(language),
            name_ko=place.name_ko,
            region=place.region,
            category=place.category,
            lat=place.lat,
            lng=place.lng,
            popularity=place.popularity,
        )
        for place in catalog.places
    ]
