"""Imported spots in memory."""

from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

import numpy as np
import shapely

from nadeuri.core.geometry import compute_distance_meters
from nadeuri.geo.spatial import build_search_box


class Spot(NamedTuple):
    type_id: str
    name_ko: str
    names: Mapping[str, str]
    address_ko: str
    lat: float
    lng: float


class SpotIndex:
    def __init__(self, spots: Sequence[Spot]) -> None:
        self._spots = spots
        coordinates = np.array([(spot.lng, spot.lat) for spot in spots]).reshape(-1, 2)
        self._tree = shapely.STRtree(np.asarray(shapely.points(coordinates)))

    def iterate_nearby(
        self, lat: float, lng: float, radius_meters: float
    ) -> Iterator[tuple[Spot, float]]:
        """Yield (spot, distance in meters) for the spots within `radius_meters`."""
        for index in sorted(self._tree.query(build_search_box(lat, lng, radius_meters))):
            spot = self._spots[index]
            distance_meters = compute_distance_meters(lat, lng, spot.lat, spot.lng)
            if distance_meters <= radius_meters:
                yield spot, distance_meters
