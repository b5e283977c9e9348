from collections.abc import Collection
from dataclasses import dataclass

from sqlmodel import Session

from nadeuri.core.enums import Language
from nadeuri.places.catalog import get_place_catalog
from nadeuri.search.place_schemas import Chip


@dataclass(frozen=True)
class SearchResult:
    place_ids: list[str]
    chips: list[Chip]


def search_places(
    session: Session, query: str, language: Language, ignored_chip_ids: Collection[str]
) -> SearchResult:
    """Return the ids of all unarchived places that match `query`, best first."""
    place_ids = [
        place.id
        for place in get_place_catalog(session).places
        if query.casefold() in f"{place.get_name(language)} {place.name_ko}".casefold()
    ]
    return SearchResult(place_ids, [])
