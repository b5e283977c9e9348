"""Finds the neighborhood of a point, or that the point is at sea or abroad."""

from collections.abc import Mapping, Sequence
from typing import Literal, NamedTuple

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from nadeuri.core.geometry import compute_distance_meters
from nadeuri.geo.centers import CenterIndex
from nadeuri.geo.labels import PointType
from nadeuri.geo.records import LandRecord
from nadeuri.geo.spatial import convert_to_degrees

# content/geo/land.json is clipped to this extent, beyond which every point counts as abroad.
OUTLINE_EXTENT = shapely.box(112, 21, 146, 52)
# Beaches and piers lie outside the official polygons.
BOUNDARY_TOLERANCE_METERS = 250
# The coarse outline lacks reclaimed land and small islands, which the center circles restore.
OUTLINE_TOLERANCE_METERS = 600
LAND_RADIUS_RATIO = 1.4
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
        self, centers: CenterIndex, land: LandRecord, boundaries: Mapping[str, BaseGeometry]
    ) -> None:
        self._centers = centers
        self._domestic_land = _build_outline_tree(land.south_korea, OUTLINE_TOLERANCE_METERS)
        self._foreign_land = _build_outline_tree(land.abroad, 0)
        self._boundary_addresses = list(boundaries)
        self._boundaries = shapely.STRtree(list(boundaries.values()))
        self._is_nationwide = self._compute_coverage() >= MIN_NATIONWIDE_COVERAGE

    def find_area(self, lat: float, lng: float) -> Area | Offshore:
        point = shapely.Point(lng, lat)
        if area := self._find_by_boundary(point):
            return area
        if not OUTLINE_EXTENT.contains(point) or _find_containing(self._foreign_land, point):
            return PointType.ABROAD
        match = None if self._is_nationwide else self._centers.find_nearest(lat, lng)
        if match and (
            match.distance_meters <= match.radius_meters * LAND_RADIUS_RATIO
            or _find_containing(self._domestic_land, point)
        ):
            return Area(match.address_ko, match.common_address_ko, match.distance_meters)
        return PointType.SEA

    def _find_by_boundary(self, point: shapely.Point) -> Area | None:
        indexes = _find_containing(self._boundaries, point) or list(
            self._boundaries.query_nearest(point, convert_to_degrees(BOUNDARY_TOLERANCE_METERS))
        )
        if not indexes:
            return None
        address_ko = self._boundary_addresses[indexes[0]]
        lng, lat = shapely.shortest_line(self._boundaries.geometries[indexes[0]], point).coords[0]
        return Area(address_ko, address_ko, compute_distance_meters(point.y, point.x, lat, lng))

    def _compute_coverage(self) -> float:
        """Return the share of the center points that lie inside a boundary."""
        if not self._boundary_addresses or not self._centers.lats.size:
            return 0
        points = shapely.points(self._centers.lngs, self._centers.lats)
        center_indexes, _ = self._boundaries.query(points, predicate="intersects")
        return np.unique(center_indexes).size / self._centers.lats.size


def _build_outline_tree(polygons_wkt: Sequence[str], margin_meters: float) -> shapely.STRtree:
    margin = convert_to_degrees(margin_meters)
    return shapely.STRtree(
        [shapely.from_wkt(text).buffer(margin, quad_segs=2) for text in polygons_wkt]
    )


def _find_containing(tree: shapely.STRtree, point: shapely.Point) -> list[int]:
    return list(tree.query(point, predicate="intersects"))
