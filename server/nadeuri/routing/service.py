from pydantic import TypeAdapter, ValidationError
from sqlmodel import Session

from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.enums import Language
from nadeuri.core.errors import InvalidRequestError
from nadeuri.core.geometry import Point
from nadeuri.core.schemas import Latitude, Longitude
from nadeuri.places.catalog import get_place_catalog
from nadeuri.routing.schemas import Journey
from nadeuri.routing.search import PathFinder
from nadeuri.routing.travel_times import TravelTimes
from nadeuri.transit.service import get_transit_network

_POINT_ADAPTER = TypeAdapter(tuple[Latitude, Longitude])


@cache_by_content_version
def get_travel_times(session: Session) -> TravelTimes:
    return TravelTimes(PathFinder(get_transit_network(session)))


def find_journey(session: Session, origin: str, destination: str, language: Language) -> Journey:
    origin_point = _resolve_point(session, "from", origin)
    destination_point = _resolve_point(session, "to", destination)
    return get_travel_times(session).find_journey(origin_point, destination_point, language)


def _resolve_point(session: Session, parameter: str, value: str) -> Point:
    if "," not in value:
        place = get_place_catalog(session).get_place(value)
        return place.lat, place.lng
    try:
        return _POINT_ADAPTER.validate_python(value.split(","))
    except ValidationError as error:
        message = f"{parameter} must be a place id, or lat,lng in degrees"
        raise InvalidRequestError(message, field=parameter) from error
