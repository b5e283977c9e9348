"""Distances from one point to many, in one vectorized step."""

from collections.abc import Sequence
from math import cos, radians
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from nadeuri.core.geometry import METERS_PER_DEGREE

FloatArray = NDArray[np.float64]


class Located(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class CoordinateArray:
    def __init__(self, items: Sequence[Located]) -> None:
        self.lats: FloatArray = np.array([item.lat for item in items])
        self.lngs: FloatArray = np.array([item.lng for item in items])

    def compute_distances_meters(self, lat: float, lng: float) -> FloatArray:
        """Use an equirectangular projection, which errs by under 0.3% within 100 km in Korea."""
        squared_degrees = (self.lats - lat) ** 2 + ((self.lngs - lng) * cos(radians(lat))) ** 2
        distances_meters: FloatArray = np.sqrt(squared_degrees) * METERS_PER_DEGREE
        return distances_meters
