"""Walks between a point and a stop, and between neighboring stops."""

import numpy as np

from nadeuri.core.coordinates import FloatArray
from nadeuri.core.geometry import Point
from nadeuri.routing.arrays import expand_ranges, find_group_starts
from nadeuri.transit.network import IntArray, TransitNetwork
from nadeuri.transit.walking import WALKING_SECONDS_PER_METER

MAX_FOOTPATH_METERS = 200
# A station is one point, but its exits and platforms spread well beyond it.
MAX_STATION_FOOTPATH_METERS = 450
MIN_STATION_TRANSFER_SECONDS = 120


class Footpaths:
    """Symmetric walks, sorted by `from_stops`. Each stop reaches itself in zero seconds."""

    def __init__(self, network: TransitNetwork) -> None:
        self._network = network
        stops = np.arange(len(network.stops))
        loops = np.column_stack([stops, stops, np.zeros_like(stops)])
        groups = (_list_transfers(network), self._list_walks(), loops)
        paths = np.concatenate([rows for group in groups for rows in (group, group[:, [1, 0, 2]])])
        # np.unique keeps the first occurrence, so a published transfer time beats a computed walk.
        _, indexes = np.unique(paths[:, 0] * len(stops) + paths[:, 1], return_index=True)
        self.from_stops: IntArray = paths[indexes, 0]
        self.to_stops: IntArray = paths[indexes, 1]
        self.seconds: IntArray = paths[indexes, 2]
        self._starts = find_group_starts(self.from_stops, len(stops))

    def list_paths(self, stops: IntArray) -> tuple[IntArray, IntArray]:
        """For every footpath from `stops`, return its index into `stops` and its own index."""
        return expand_ranges(self._starts[stops], self._starts[stops + 1])

    def get_seconds(self, from_stop: int, to_stop: int) -> int | None:
        paths = slice(self._starts[from_stop], self._starts[from_stop + 1])
        matches = self.seconds[paths][self.to_stops[paths] == to_stop]
        return int(matches[0]) if len(matches) else None

    def compute_access_seconds(self, point: Point, stops: IntArray) -> IntArray:
        return _compute_walk_seconds(self._network.compute_distances_meters(*point, stops))

    def _list_walks(self) -> IntArray:
        """Return rows of (from stop, to stop, seconds)."""
        pairs = _find_neighbor_pairs(self._network)
        positions = self._network.positions
        distances = np.linalg.norm(positions[pairs[:, 0]] - positions[pairs[:, 1]], axis=1)
        seconds = _compute_walk_seconds(distances)
        joins_stations = self._network.is_station[pairs].all(axis=1)
        min_seconds = np.where(joins_stations, MIN_STATION_TRANSFER_SECONDS, 1)
        return np.column_stack([pairs, np.maximum(seconds, min_seconds)])


def _compute_walk_seconds(distances_meters: FloatArray) -> IntArray:
    return (distances_meters * WALKING_SECONDS_PER_METER).round().astype(np.int64)


def _find_neighbor_pairs(network: TransitNetwork) -> IntArray:
    station_pairs = [
        (station, neighbor)
        for station in np.flatnonzero(network.is_station)
        for neighbor in network.find_stop_indexes(
            network.stops[station].lat, network.stops[station].lng, MAX_STATION_FOOTPATH_METERS
        )
        if neighbor != station
    ]
    stop_pairs = network.stop_tree.query_pairs(MAX_FOOTPATH_METERS, output_type="ndarray")
    return np.concatenate([stop_pairs, np.array(station_pairs, dtype=np.int64).reshape(-1, 2)])


def _list_transfers(network: TransitNetwork) -> IntArray:
    indexes = network.stop_indexes
    rows = [
        (indexes[transfer.from_stop_id], indexes[transfer.to_stop_id], max(transfer.seconds, 1))
        for transfer in network.feed.transfers
    ]
    return np.array(rows, dtype=np.int64).reshape(-1, 3)
