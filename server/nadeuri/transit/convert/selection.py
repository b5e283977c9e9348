"""Chooses the bus routes of the bundled feed."""

from collections.abc import Iterable

from nadeuri.core.enums import Region
from nadeuri.transit.feed import Feed, Route, TransitMode, build_feed
from nadeuri.transit.network import TransitNetwork
from nadeuri.transit.walking import MAX_STOP_DISTANCE_METERS, compute_walk_seconds

ROUTES_PER_PLACE = 2
# Already selected and short routes win close calls, which keeps the feed small.
NEW_STOP_PENALTY_SECONDS = 3
# Small networks, whose few runs a day are useful only in combination.
FULLY_INCLUDED_REGIONS = {Region.SOKCHO, Region.YANGYANG, Region.GANGNEUNG}
# Most users stay in Seoul, and many of them beyond walking distance of a station.
FEEDER_ROUTE_COUNT = 160
MIN_FEEDER_RUNS_PER_HOUR = 4
FEEDER_CELL_DEGREES = 0.004


def select_serving_routes(feed: Feed, positions: Iterable[tuple[float, float]]) -> Feed:
    """Keep all rail, each (lat, lng)'s buses with the shortest walk plus wait, and feeders."""
    network = TransitNetwork(feed)
    selected_ids = {
        route.id
        for route in feed.routes.values()
        if route.mode is TransitMode.SUBWAY or FULLY_INCLUDED_REGIONS.intersection(route.regions)
    }
    for lat, lng in sorted(positions):
        costs = _compute_boarding_seconds(network, lat, lng)
        for route_id in costs.keys() - selected_ids:
            costs[route_id] += NEW_STOP_PENALTY_SECONDS * len(feed.routes[route_id].list_stop_ids())
        ranked_ids = sorted(costs, key=lambda route_id: (costs[route_id], route_id))
        selected_ids.update(ranked_ids[:ROUTES_PER_PLACE])
    selected_ids |= _select_seoul_feeders(feed, selected_ids)
    routes = (route for route in feed.routes.values() if route.id in selected_ids)
    return build_feed(feed.stops, routes, feed.transfers)


def _compute_boarding_seconds(network: TransitNetwork, lat: float, lng: float) -> dict[str, float]:
    seconds: dict[str, float] = {}
    for nearby in network.find_nearby_stops(lat, lng, MAX_STOP_DISTANCE_METERS):
        walk_seconds = compute_walk_seconds(nearby.distance_meters)
        for route in network.stop_routes[nearby.stop_index]:
            if route.mode is TransitMode.BUS and (run_count := route.count_hourly_runs()):
                seconds.setdefault(route.id, walk_seconds + 3600 / run_count / 2)
    return seconds


def _select_seoul_feeders(feed: Feed, selected_ids: set[str]) -> set[str]:
    """Greedily take the frequent route with the largest share of still unserved grid cells."""
    served_cells = {
        cell for route_id in selected_ids for cell in _find_cells(feed, feed.routes[route_id])
    }
    candidates = {
        route.id: _find_cells(feed, route)
        for route in feed.routes.values()
        if Region.SEOUL in route.regions and route.count_hourly_runs() >= MIN_FEEDER_RUNS_PER_HOUR
    }

    def compute_unserved_share(route_id: str) -> float:
        return len(candidates[route_id] - served_cells) / len(candidates[route_id])

    feeder_ids = set()
    for _ in range(min(FEEDER_ROUTE_COUNT, len(candidates))):
        route_id = max(candidates, key=compute_unserved_share)
        served_cells |= candidates.pop(route_id)
        feeder_ids.add(route_id)
    return feeder_ids


def _find_cells(feed: Feed, route: Route) -> set[tuple[float, float]]:
    stops = (feed.stops[stop_id] for stop_id in route.list_stop_ids())
    return {(stop.lat // FEEDER_CELL_DEGREES, stop.lng // FEEDER_CELL_DEGREES) for stop in stops}
