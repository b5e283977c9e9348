"""Chooses the bus routes of the bundled feed: the most frequent ones near each place."""

from collections.abc import Iterable

from nadeuri.transit.feed import Feed, Route, TransitMode, build_feed
from nadeuri.transit.network import TransitNetwork
from nadeuri.transit.walking import MAX_STOP_DISTANCE_METERS, compute_walk_seconds

ROUTES_PER_PLACE = 3
# Already selected routes win close calls, which keeps the feed small.
NEW_ROUTE_PENALTY_SECONDS = 240


def select_serving_routes(feed: Feed, positions: Iterable[tuple[float, float]]) -> Feed:
    """Keep all rail, and for each (lat, lng) the buses with the shortest walk plus wait."""
    network = TransitNetwork(feed)
    selected_ids = {route.id for route in feed.routes.values() if route.mode is TransitMode.SUBWAY}
    for lat, lng in sorted(positions):
        costs = sorted(
            (seconds + (0 if route_id in selected_ids else NEW_ROUTE_PENALTY_SECONDS), route_id)
            for route_id, seconds in _compute_boarding_seconds(network, lat, lng).items()
        )
        selected_ids.update(route_id for _, route_id in costs[:ROUTES_PER_PLACE])
    routes = (route for route in feed.routes.values() if route.id in selected_ids)
    return build_feed(feed.stops, routes, feed.transfers)


def _compute_boarding_seconds(network: TransitNetwork, lat: float, lng: float) -> dict[str, float]:
    seconds: dict[str, float] = {}
    for nearby in network.find_nearby_stops(lat, lng, MAX_STOP_DISTANCE_METERS):
        for route in filter(_is_daytime_bus, network.stop_routes[nearby.stop_index]):
            wait_seconds = 3600 / route.count_hourly_runs() / 2
            seconds.setdefault(
                route.id, compute_walk_seconds(nearby.distance_meters) + wait_seconds
            )
    return seconds


def _is_daytime_bus(route: Route) -> bool:
    return route.mode is TransitMode.BUS and route.count_hourly_runs() > 0
