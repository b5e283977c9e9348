"""All places in memory, for every feature that reads them."""

from collections.abc import Iterable, Iterator

import numpy as np
from pydantic import InstanceOf
from sqlmodel import Session, select

from nadeuri.content.cache import cache_by_content_version
from nadeuri.content.domains import Domain
from nadeuri.content.texts import RecordText, get_domain_texts
from nadeuri.core.coordinates import CoordinateArray
from nadeuri.core.enums import Language, Region
from nadeuri.core.errors import NotFoundError
from nadeuri.core.geometry import compute_distance_meters
from nadeuri.places.models import PlaceRow
from nadeuri.places.records import PlaceRecord


class PlaceNotFoundError(NotFoundError):
    code = "place_not_found"


class Place(PlaceRecord):
    """A place's facts, joined with its region and its text."""

    region: Region
    text: InstanceOf[RecordText]

    def get_name(self, language: Language) -> str:
        return self.text.get_field("name", language)

    def get_summary(self, language: Language) -> str:
        return self.text.get_field("summary", language)


class PlaceCatalog:
    """Only `places_by_id` holds archived places. Sequences list the most popular sights first."""

    def __init__(self, places: Iterable[Place]) -> None:
        region_indexes = {region: index for index, region in enumerate(Region)}
        ranked_places = sorted(
            places,
            key=lambda place: (
                not place.is_sight,
                -place.popularity,
                region_indexes[place.region],
                place.id,
            ),
        )
        self.places_by_id = {place.id: place for place in ranked_places}
        self.places = tuple(place for place in ranked_places if not place.archived)
        self._coordinates = CoordinateArray(self.places)

    def get_place(self, place_id: str) -> Place:
        if place_id not in self.places_by_id:
            raise PlaceNotFoundError(f"No place has id={place_id!r}")
        return self.places_by_id[place_id]

    def find_places(self, place_ids: Iterable[str]) -> list[Place]:
        """Return the places of `place_ids` in order, dropping unknown ids."""
        return [place for place in map(self.places_by_id.get, place_ids) if place is not None]

    def iterate_nearest(
        self, lat: float, lng: float, radius_meters: float
    ) -> Iterator[tuple[Place, float]]:
        """Yield (place, distance in meters) within `radius_meters`, nearest first."""
        distances_meters = self._coordinates.compute_distances_meters(lat, lng)
        indexes = np.flatnonzero(distances_meters <= radius_meters)
        for index in indexes[np.argsort(distances_meters[indexes], kind="stable")]:
            place = self.places[index]
            yield place, compute_distance_meters(lat, lng, place.lat, place.lng)


@cache_by_content_version
def get_place_catalog(session: Session) -> PlaceCatalog:
    texts = get_domain_texts(session, Domain.PLACES)
    return PlaceCatalog(
        Place.model_validate({**row.record, "region": row.region, "text": texts[row.id]})
        for row in session.exec(select(PlaceRow))
    )
