"""A feed with its spatial index and per-stop figures. Requests share it and never mutate it."""

from typing import Any, NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray
from scipy.spatial import KDTree

from nadeuri.core.coordinates import FloatArray
from nadeuri.core.geometry import EARTH_RADIUS_METERS
from nadeuri.transit.feed import Feed, Route, Stop, TransitMode

IntArray = NDArray[np.signedinteger[Any]]
BoolArray = NDArray[np.bool_]


class NearbyStop(NamedTuple):
    stop: Stop
    mode: TransitMode
    distance_meters: float
    stop_index: int


class TransitNetwork:
    """Lists and arrays are parallel to `stops`."""

    def __init__(self, feed: Feed) -> None:
        self.feed = feed
        self.stops = list(feed.stops.values())
        self.stop_indexes = {stop.id: index for index, stop in enumerate(self.stops)}
        self.positions = _project_to_cartesian(
            [stop.lat for stop in self.stops], [stop.lng for stop in self.stops]
        )
        self.stop_tree = KDTree(self.positions)
        self.stop_routes: list[list[Route]] = [[] for _ in self.stops]
        self.is_station = np.zeros(len(self.stops), dtype=np.bool_)
        self.departures_per_hour = np.zeros(len(self.stops))
        for route in feed.routes.values():
            self._add_route(route)

    def _add_route(self, route: Route) -> None:
        for stop_id in route.list_stop_ids():
            self.stop_routes[self.stop_indexes[stop_id]].append(route)
        for pattern in route.patterns:
            indexes = [self.stop_indexes[stop_id] for stop_id in pattern.stop_ids]
            self.is_station[indexes] |= route.mode is TransitMode.SUBWAY
            if pattern.headway_seconds:
                self.departures_per_hour[indexes] += 3600 / pattern.headway_seconds

    def compute_distances_meters(self, lat: float, lng: float, indexes: IntArray) -> FloatArray:
        differences = self.positions[indexes] - _project_to_cartesian(lat, lng)
        distances: FloatArray = np.linalg.norm(differences, axis=1)
        return distances

    def compute_proximities(self, lat: float, lng: float) -> FloatArray:
        """Return a value per stop that grows as the distance shrinks, and is cheaper to compute."""
        proximities: FloatArray = np.einsum("ij,j", self.positions, _project_to_cartesian(lat, lng))
        return proximities

    def find_stop_indexes(self, lat: float, lng: float, radius_meters: float) -> IntArray:
        indexes = self.stop_tree.query_ball_point(_project_to_cartesian(lat, lng), radius_meters)
        return np.array(indexes, dtype=np.int64)

    def find_nearby_stops(self, lat: float, lng: float, radius_meters: float) -> list[NearbyStop]:
        """Return the stops within `radius_meters`, nearest first."""
        indexes = self.find_stop_indexes(lat, lng, radius_meters)
        distances = self.compute_distances_meters(lat, lng, indexes)
        return [
            NearbyStop(self.stops[index], self._get_mode(index), distance, index)
            for distance, index in sorted(zip(distances.tolist(), indexes.tolist(), strict=True))
        ]

    def _get_mode(self, stop_index: int) -> TransitMode:
        return TransitMode.SUBWAY if self.is_station[stop_index] else TransitMode.BUS


def _project_to_cartesian(lat: ArrayLike, lng: ArrayLike) -> FloatArray:
    """Return Earth-centered meters, in which a short chord equals the great-circle distance."""
    lat_radians, lng_radians = np.radians(lat), np.radians(lng)
    axis_distance = np.cos(lat_radians)
    x, y = axis_distance * np.cos(lng_radians), axis_distance * np.sin(lng_radians)
    return np.array([x, y, np.sin(lat_radians)], dtype=np.float64).T * EARTH_RADIUS_METERS
