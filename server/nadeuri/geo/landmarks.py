"""Chooses the place, stop or spot that describes a point."""

from collections.abc import Iterator
from typing import NamedTuple

from nadeuri.geo.spots import Spot, SpotIndex
from nadeuri.places.catalog import Place, PlaceCatalog
from nadeuri.places.enums import Category
from nadeuri.transit.feed import TransitMode
from nadeuri.transit.network import NearbyStop, TransitNetwork

# The data has one point per landmark. A point within the footprint radius is on the landmark.
SMALL_FOOTPRINT_METERS = 30
BUILDING_FOOTPRINT_METERS = 70
STATION_FOOTPRINT_METERS = 100
GROUNDS_FOOTPRINT_METERS = 150
# Up to this many footprint radii away, a point is described as near the landmark.
MAX_RELATIVE_DISTANCE = 4

CATEGORY_FOOTPRINTS_METERS = {
    Category.FOOD: SMALL_FOOTPRINT_METERS,
    Category.CAFE: SMALL_FOOTPRINT_METERS,
    Category.HERITAGE: BUILDING_FOOTPRINT_METERS,
    Category.MUSEUM: BUILDING_FOOTPRINT_METERS,
    Category.ENTERTAINMENT: BUILDING_FOOTPRINT_METERS,
    Category.SPA: BUILDING_FOOTPRINT_METERS,
}


class Landmark(NamedTuple):
    subject: Place | NearbyStop | Spot
    distance_meters: float
    footprint_meters: float

    @property
    def relative_distance(self) -> float:
        return self.distance_meters / self.footprint_meters

    @property
    def contains_point(self) -> bool:
        return self.distance_meters <= self.footprint_meters


class LandmarkIndex(NamedTuple):
    catalog: PlaceCatalog
    network: TransitNetwork
    spots: SpotIndex

    def find_landmark(self, lat: float, lng: float) -> Landmark | None:
        """Return a catalog place that contains the point, else the relatively nearest landmark."""
        candidates = filter(_is_in_range, self._iterate_candidates(lat, lng))
        return min(candidates, key=_rank_landmark, default=None)

    def _iterate_candidates(self, lat: float, lng: float) -> Iterator[Landmark]:
        radius_meters = GROUNDS_FOOTPRINT_METERS * MAX_RELATIVE_DISTANCE
        for place, distance_meters in self.catalog.iterate_nearest(lat, lng, radius_meters):
            footprint = CATEGORY_FOOTPRINTS_METERS.get(place.category, GROUNDS_FOOTPRINT_METERS)
            yield Landmark(place, distance_meters, footprint)

        radius_meters = STATION_FOOTPRINT_METERS * MAX_RELATIVE_DISTANCE
        for nearby in self.network.find_nearby_stops(lat, lng, radius_meters):
            is_station = nearby.mode is TransitMode.SUBWAY
            footprint = STATION_FOOTPRINT_METERS if is_station else SMALL_FOOTPRINT_METERS
            yield Landmark(nearby, nearby.distance_meters, footprint)

        radius_meters = SMALL_FOOTPRINT_METERS * MAX_RELATIVE_DISTANCE
        for spot, distance_meters in self.spots.iterate_nearby(lat, lng, radius_meters):
            yield Landmark(spot, distance_meters, SMALL_FOOTPRINT_METERS)


def _is_in_range(landmark: Landmark) -> bool:
    """A name that is only romanized, as most bus stops' are, is no help as "near X"."""
    subject = landmark.subject
    if isinstance(subject, NearbyStop):
        is_recognizable = subject.mode is TransitMode.SUBWAY
    else:
        is_recognizable = isinstance(subject, Place) or bool(subject.names)
    return landmark.relative_distance <= (MAX_RELATIVE_DISTANCE if is_recognizable else 1)


def _rank_landmark(landmark: Landmark) -> tuple[bool, float]:
    is_on_place = landmark.contains_point and isinstance(landmark.subject, Place)
    return not is_on_place, landmark.relative_distance
