"""Estimates the neighborhood of a point from center points alone."""

from collections.abc import Sequence
from itertools import takewhile
from typing import NamedTuple

import numpy as np

from nadeuri.core.coordinates import CoordinateArray
from nadeuri.core.geometry import compute_distance_meters
from nadeuri.geo.records import ProvinceRecord

# A neighborhood whose relative distance is at most this multiple of the least may hold the point.
CANDIDATE_DISTANCE_RATIO = 1.7


class CenterMatch(NamedTuple):
    """`common_address_ko` has only the levels that all candidate neighborhoods share."""

    address_ko: str
    common_address_ko: str
    distance_meters: float


class CenterIndex:
    def __init__(self, provinces: Sequence[ProvinceRecord]) -> None:
        self._centers = [center for province in provinces for center in province.centers]
        self._address_words = [
            [province.name_ko, *center.area.split()]
            for province in provinces
            for center in province.centers
        ]
        self.coordinates = CoordinateArray(self._centers)
        self.radii_meters = np.array([center.radius_meters for center in self._centers])

    def find_nearest(self, lat: float, lng: float) -> CenterMatch | None:
        """Rank by distance relative to the radius, so that a large area keeps its outskirts."""
        if not self._centers:
            return None
        scores = self.coordinates.compute_distances_meters(lat, lng) / self.radii_meters
        best_index = int(scores.argmin())
        candidates = np.flatnonzero(scores <= scores[best_index] * CANDIDATE_DISTANCE_RATIO)
        center, words = self._centers[best_index], self._address_words[best_index]
        common_words = _find_common_prefix([self._address_words[index] for index in candidates])
        return CenterMatch(
            address_ko=" ".join(words),
            common_address_ko=" ".join(common_words),
            distance_meters=compute_distance_meters(lat, lng, center.lat, center.lng),
        )


def _find_common_prefix(addresses: list[list[str]]) -> list[str]:
    levels = zip(*addresses, strict=False)
    return [names[0] for names in takewhile(lambda names: len(set(names)) == 1, levels)]
