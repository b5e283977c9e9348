"""Combines feeds whose ids were chosen independently."""

from collections.abc import Mapping
from dataclasses import replace

from nadeuri.transit.feed import Feed, Route, Stop, Transfer, build_feed

SAME_STOP_RADIUS_METERS = 300


def merge_feeds(feeds_by_name: Mapping[str, Feed]) -> Feed:
    """Merge in order. A later feed replaces the stops and routes that it has in common.

    An id that names something else in an earlier feed gets the prefix `<feed name>:`.
    """
    stops: dict[str, Stop] = {}
    routes: dict[str, Route] = {}
    transfers: list[Transfer] = []
    for name, original_feed in feeds_by_name.items():
        feed = _rename_conflicting_stops(name, original_feed, stops)
        stops.update(feed.stops)
        transfers += feed.transfers
        for route in feed.routes.values():
            has_conflict = route.id in routes and not _is_same_route(route, routes[route.id])
            route_id = f"{name}:{route.id}" if has_conflict else route.id
            routes[route_id] = replace(route, id=route_id)
    return build_feed(stops, routes.values(), transfers)


def _is_same_route(route: Route, other: Route) -> bool:
    shares_stops = not set(route.list_stop_ids()).isdisjoint(other.list_stop_ids())
    return route.short_name == other.short_name and shares_stops


def _rename_conflicting_stops(name: str, feed: Feed, known_stops: Mapping[str, Stop]) -> Feed:
    conflicting_ids = {
        stop.id
        for stop in feed.stops.values()
        if stop.id in known_stops
        and stop.compute_distance_meters(known_stops[stop.id]) > SAME_STOP_RADIUS_METERS
    }
    if not conflicting_ids:
        return feed

    def get_id(stop_id: str) -> str:
        return f"{name}:{stop_id}" if stop_id in conflicting_ids else stop_id

    def rename_route_stops(route: Route) -> Route:
        patterns = (
            replace(pattern, stop_ids=tuple(map(get_id, pattern.stop_ids)))
            for pattern in route.patterns
        )
        return replace(route, patterns=tuple(patterns))

    return build_feed(
        {get_id(stop.id): replace(stop, id=get_id(stop.id)) for stop in feed.stops.values()},
        map(rename_route_stops, feed.routes.values()),
        (
            Transfer(get_id(transfer.from_stop_id), get_id(transfer.to_stop_id), transfer.seconds)
            for transfer in feed.transfers
        ),
    )
