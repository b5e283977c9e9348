"""Grades that fall from 1 at a center to 0 at a radius."""

from collections.abc import Sequence

import numpy as np

from nadeuri.core.coordinates import CoordinateArray
from nadeuri.places.catalog import Place
from nadeuri.search.text_index import Mask, Scores

WALKING_RADIUS_METERS = 2_000
WIDENED_RADIUS_METERS = 12_000
DAY_TRIP_RADIUS_METERS = 65_000


class ProximityIndex:
    def __init__(self, places: Sequence[Place]) -> None:
        self._places_by_id = {place.id: place for place in places}
        self._coordinates = CoordinateArray(places)

    def grade_near_place(self, place_id: str, is_widened: bool) -> Scores:
        place = self._places_by_id[place_id]
        radius_meters = WIDENED_RADIUS_METERS if is_widened else WALKING_RADIUS_METERS
        return self._grade_distances(place.lat, place.lng, radius_meters)

    def grade_near_region(self, is_in_region: Mask) -> Scores:
        if not is_in_region.any():
            return np.zeros(len(is_in_region))
        lat = self._coordinates.lats[is_in_region].mean()
        lng = self._coordinates.lngs[is_in_region].mean()
        return np.where(is_in_region, 1.0, self._grade_distances(lat, lng, DAY_TRIP_RADIUS_METERS))

    def _grade_distances(self, lat: float, lng: float, radius_meters: float) -> Scores:
        distances_meters = self._coordinates.compute_distances_meters(lat, lng)
        grades: Scores = np.maximum(1 - distances_meters / radius_meters, 0)
        return grades
