"""Finds the neighborhood of a point, or that the point is at sea or abroad."""

from collections.abc import Mapping
from typing import Literal, NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from nadeuri.core.geometry import compute_distance_meters
from nadeuri.geo.centers import CenterIndex
from nadeuri.geo.labels import PointType
from nadeuri.geo.land import LandEstimate
from nadeuri.geo.spatial import convert_to_degrees

# Beaches and piers lie outside the official polygons.
BOUNDARY_TOLERANCE_METERS = 250
# A regional boundary file must not turn the rest of the country into sea.
MIN_NATIONWIDE_COVERAGE = 0.95

Offshore = Literal[PointType.SEA, PointType.ABROAD]


class Area(NamedTuple):
    """A neighborhood. `distance_meters` is 0 only when its boundary contains the point.

    `point_address_ko` is the part of `address_ko` that is known to hold for the point itself.
    """

    address_ko: str
    point_address_ko: str
    distance_meters: float


class AreaIndex:
    def __init__(
        self,
        centers: CenterIndex,
        foreign_territory_wkb: bytes | None,
        boundaries: Mapping[str, BaseGeometry],
    ) -> None:
        self._centers = centers
        self._foreign_territory = shapely.from_wkb(foreign_territory_wkb)
        self._land = LandEstimate(centers)
        self._boundary_addresses = list(boundaries)
        self._boundaries = shapely.STRtree(list(boundaries.values()))
        self._is_nationwide = self._compute_coverage() >= MIN_NATIONWIDE_COVERAGE

    def find_area(self, lat: float, lng: float) -> Area | Offshore:
        if area := self._find_by_boundary(shapely.Point(lng, lat)):
            return area
        if shapely.intersects_xy(self._foreign_territory, lng, lat):
            return PointType.ABROAD
        is_on_land = not self._is_nationwide and self._land.contains_point(lat, lng)
        if is_on_land and (match := self._centers.find_nearest(lat, lng)):
            return Area(match.address_ko, match.common_address_ko, match.distance_meters)
        return PointType.SEA

    def _find_by_boundary(self, point: shapely.Point) -> Area | None:
        indexes = list(self._boundaries.query(point, predicate="intersects")) or list(
            self._boundaries.query_nearest(point, convert_to_degrees(BOUNDARY_TOLERANCE_METERS))
        )
        if not indexes:
            return None
        address_ko = self._boundary_addresses[indexes[0]]
        lng, lat = shapely.shortest_line(self._boundaries.geometries[indexes[0]], point).coords[0]
        return Area(address_ko, address_ko, compute_distance_meters(point.y, point.x, lat, lng))

    def _compute_coverage(self) -> float:
        """Return the share of the center points that lie inside a boundary."""
        coordinates = self._centers.coordinates
        if not self._boundary_addresses or not coordinates.lats.size:
            return 0
        points = shapely.points(coordinates.lngs, coordinates.lats)
        center_indexes, _ = self._boundaries.query(points, predicate="intersects")
        return np.unique(center_indexes).size / coordinates.lats.size
