"""The graph of interchanges that Dijkstra's algorithm searches. Its size is bounded."""

from collections import Counter
from typing import NamedTuple

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from nadeuri.routing.arrays import UNREACHABLE_SECONDS, find_group_starts, select_fastest
from nadeuri.routing.footpaths import Footpaths
from nadeuri.routing.rides import compute_rides
from nadeuri.routing.visits import VisitIndex, Visits
from nadeuri.transit.network import IntArray, TransitNetwork

MAX_BUS_HUB_COUNT = 2000
HUB_CELL_DEGREES = 0.04
NOT_A_HUB = -1


class HubTree(NamedTuple):
    """Shortest paths from one origin, indexed by node."""

    seconds: IntArray
    predecessors: IntArray


class HubGraph:
    """Node i is the stop `stops[i]`. An edge is a footpath, or a whole ride with its wait."""

    def __init__(
        self, network: TransitNetwork, visits: Visits, footpaths: Footpaths, bus_hub_count: int
    ) -> None:
        is_hub = network.is_station.copy()
        is_hub[_rank_bus_stops(network)[:bus_hub_count]] = True
        self.stops: IntArray = np.flatnonzero(is_hub)
        self.nodes: IntArray = np.where(is_hub, np.cumsum(is_hub) - 1, NOT_A_HUB)

        index = VisitIndex(visits.select(is_hub[visits.stops]), network)
        rides = compute_rides(index, index.list_boardings(self.stops))
        walks = is_hub[footpaths.from_stops] & is_hub[footpaths.to_stops] & (footpaths.seconds > 0)
        tails = self.nodes[np.concatenate([rides.from_stops, footpaths.from_stops[walks]])]
        heads = self.nodes[np.concatenate([rides.to_stops, footpaths.to_stops[walks]])]
        seconds = np.concatenate([rides.seconds, footpaths.seconds[walks]])
        _, pair_indexes = np.unique(tails * len(self.stops) + heads, return_inverse=True)
        edges = select_fastest(pair_indexes, seconds, len(seconds))
        edges = edges[np.argsort(pair_indexes[edges])]
        self._edge_starts = find_group_starts(tails[edges], len(self.stops))
        self._edge_heads = heads[edges].astype(np.int32)
        self._edge_seconds = seconds[edges].astype(np.float64)

    def search_from(self, stops: IntArray, seconds: IntArray) -> HubTree:
        """Search from an extra origin node, which reaches each hub among `stops` in `seconds`."""
        is_hub = self.nodes[stops] != NOT_A_HUB
        origin_node = len(self.stops)
        weights = np.concatenate([self._edge_seconds, seconds[is_hub]])
        heads = np.concatenate([self._edge_heads, self.nodes[stops[is_hub]]], dtype=np.int32)
        starts = np.append(self._edge_starts, len(heads)).astype(np.int32)
        graph = csr_array((weights, heads, starts), shape=(origin_node + 1, origin_node + 1))
        distances, predecessors = dijkstra(graph, indices=[origin_node], return_predecessors=True)
        hub_seconds = np.minimum(distances[0, :origin_node], UNREACHABLE_SECONDS)
        return HubTree(hub_seconds.astype(np.int32), predecessors[0])

    def trace_nodes(self, tree: HubTree, stop: int) -> list[int]:
        """Return the nodes from the first hub of the shortest path to the hub `stop`."""
        nodes = [int(self.nodes[stop])]
        while (predecessor := int(tree.predecessors[nodes[-1]])) != len(self.stops):
            nodes.append(predecessor)
        return nodes[::-1]


def _rank_bus_stops(network: TransitNetwork) -> list[int]:
    """List the busiest bus stop of every grid cell, then the second busiest, and so on."""
    cell_counts: Counter[tuple[float, float]] = Counter()
    ranks: dict[int, int] = {}
    for index in np.argsort(-network.departures_per_hour, kind="stable").tolist():
        stop = network.stops[index]
        if network.departures_per_hour[index] and not network.is_station[index]:
            cell = (stop.lat // HUB_CELL_DEGREES, stop.lng // HUB_CELL_DEGREES)
            cell_counts[cell] += 1
            ranks[index] = cell_counts[cell]
    return sorted(ranks, key=lambda index: ranks[index])
