"""The transit fields of place replies."""

from collections.abc import Sequence

from sqlmodel import Session

from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.enums import Language
from nadeuri.places.catalog import Place, get_place_catalog
from nadeuri.transit.access import find_nearest_stop, rate_transit_access
from nadeuri.transit.place_schemas import NearestStop
from nadeuri.transit.service import get_transit_network


def get_transit_ratings(session: Session, places: Sequence[Place]) -> dict[str, int]:
    """Return ratings from 1 to 5 by place id, omitting the places whose rating is unknown."""
    ratings = _rate_all_places(session)
    return {place.id: ratings[place.id] for place in places if place.id in ratings}


def get_nearest_stop(session: Session, place: Place, language: Language) -> NearestStop | None:
    return find_nearest_stop(get_transit_network(session), place.lat, place.lng, language)


@cache_by_content_version
def _rate_all_places(session: Session) -> dict[str, int]:
    network = get_transit_network(session)
    return {
        place.id: rating
        for place in get_place_catalog(session).places_by_id.values()
        if (rating := rate_transit_access(network, place.lat, place.lng))
    }
