"""The fastest path: origin catchment, hub graph, destination catchment.

The first and the last bus can connect at any stop, and other rides connect at hubs. The cost of a
search therefore depends on the surroundings of its two points, not on the number of routes loaded.
"""

from itertools import pairwise
from typing import NamedTuple

import numpy as np

from nadeuri.core.geometry import Point
from nadeuri.routing.arrays import UNREACHABLE_SECONDS
from nadeuri.routing.catchment import Catchment, Step, compute_catchment, trace_catchment
from nadeuri.routing.footpaths import Footpaths
from nadeuri.routing.hubs import MAX_BUS_HUB_COUNT, NOT_A_HUB, HubGraph, HubTree
from nadeuri.routing.visits import VisitIndex, build_visits
from nadeuri.transit.network import TransitNetwork


class OriginSearch(NamedTuple):
    catchment: Catchment
    hub_tree: HubTree


class Connection(NamedTuple):
    """The stop at which the fastest path enters the destination's catchment."""

    stop: int
    total_seconds: int


class PathFinder:
    def __init__(self, network: TransitNetwork, bus_hub_count: int = MAX_BUS_HUB_COUNT) -> None:
        self.network = network
        routes = network.feed.routes.values()
        self.patterns = [(route, pattern) for route in routes for pattern in route.patterns]
        visits = build_visits(network, self.patterns)
        self.forward_index = VisitIndex(visits, network)
        self._backward_index = VisitIndex(visits.reverse(), network)
        self._footpaths = Footpaths(network)
        self._hubs = HubGraph(network, visits, self._footpaths, bus_hub_count)

    def search_origin(self, point: Point) -> OriginSearch:
        catchment = compute_catchment(self.network, self.forward_index, self._footpaths, point)
        return OriginSearch(catchment, self._hubs.search_from(catchment.stops, catchment.seconds))

    def search_destination(self, point: Point) -> Catchment:
        return compute_catchment(self.network, self._backward_index, self._footpaths, point)

    def find_connection(self, origin: OriginSearch, destination: Catchment) -> Connection | None:
        arrival_seconds = np.empty(len(self.network.stops), dtype=np.int64)
        arrival_seconds[destination.stops] = UNREACHABLE_SECONDS
        arrival_seconds[origin.catchment.stops] = origin.catchment.seconds
        arrival_seconds[self._hubs.stops] = origin.hub_tree.seconds
        totals = arrival_seconds[destination.stops] + destination.seconds
        total_seconds = int(totals.min(initial=UNREACHABLE_SECONDS))
        if total_seconds == UNREACHABLE_SECONDS:
            return None
        return Connection(int(destination.stops[totals.argmin()]), total_seconds)

    def trace_steps(self, origin: OriginSearch, destination: Catchment, stop: int) -> list[Step]:
        hub_steps = self._trace_hub_steps(origin.hub_tree, stop)
        first_hub = hub_steps[0].from_stop if hub_steps else stop
        last_steps = [
            step._replace(from_stop=step.to_stop, to_stop=step.from_stop)
            for step in reversed(trace_catchment(destination, self._footpaths, stop))
        ]
        first_steps = trace_catchment(origin.catchment, self._footpaths, first_hub)
        return first_steps + hub_steps + last_steps

    def _trace_hub_steps(self, tree: HubTree, stop: int) -> list[Step]:
        if self._hubs.nodes[stop] == NOT_A_HUB:
            return []
        steps = []
        for tail, head in pairwise(self._hubs.trace_nodes(tree, stop)):
            from_stop, to_stop = self._hubs.stops[[tail, head]].tolist()
            seconds = int(tree.seconds[head] - tree.seconds[tail])
            is_ride = self._footpaths.get_seconds(from_stop, to_stop) != seconds
            steps.append(Step(from_stop, to_stop, seconds, is_ride))
        return steps
