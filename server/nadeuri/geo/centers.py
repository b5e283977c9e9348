"""Estimates the neighborhood of a point from center points alone."""

from collections.abc import Sequence
from itertools import takewhile
from math import cos, radians
from typing import NamedTuple

import numpy as np

from nadeuri.core.geometry import compute_distance_meters
from nadeuri.geo.records import ProvinceRecord
from nadeuri.geo.spatial import convert_to_degrees

# A neighborhood whose relative distance is at most this multiple of the least may hold the point.
CANDIDATE_DISTANCE_RATIO = 1.7


class CenterMatch(NamedTuple):
    """`common_address_ko` has only the levels that all candidate neighborhoods share."""

    address_ko: str
    common_address_ko: str
    distance_meters: float
    radius_meters: int


class CenterIndex:
    def __init__(self, provinces: Sequence[ProvinceRecord]) -> None:
        self._centers = [center for province in provinces for center in province.centers]
        self._address_words = [
            [province.name_ko, *center.area.split()]
            for province in provinces
            for center in province.centers
        ]
        self.lats = np.array([center.lat for center in self._centers])
        self.lngs = np.array([center.lng for center in self._centers])
        radii = np.array([convert_to_degrees(center.radius_meters) for center in self._centers])
        self._squared_radii = radii**2

    def find_nearest(self, lat: float, lng: float) -> CenterMatch | None:
        """Rank by distance relative to the radius, so that a large area keeps its outskirts."""
        if not self._centers:
            return None
        squared_distances = (self.lats - lat) ** 2 + ((self.lngs - lng) * cos(radians(lat))) ** 2
        scores = squared_distances / self._squared_radii
        best_index = int(scores.argmin())
        candidates = np.flatnonzero(scores <= scores[best_index] * CANDIDATE_DISTANCE_RATIO**2)
        center, words = self._centers[best_index], self._address_words[best_index]
        common_words = _find_common_prefix([self._address_words[index] for index in candidates])
        return CenterMatch(
            address_ko=" ".join(words),
            common_address_ko=" ".join(common_words),
            distance_meters=compute_distance_meters(lat, lng, center.lat, center.lng),
            radius_meters=center.radius_meters,
        )


def _find_common_prefix(addresses: list[list[str]]) -> list[str]:
    levels = zip(*addresses, strict=False)
    return [names[0] for names in takewhile(lambda names: len(set(names)) == 1, levels)]
