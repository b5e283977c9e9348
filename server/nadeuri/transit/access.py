"""A location's nearest stop and its transit rating."""

from typing import NamedTuple

from nadeuri.core.enums import Language
from nadeuri.transit.feed import Route, TransitMode
from nadeuri.transit.network import NearbyStop, TransitNetwork
from nadeuri.transit.place_schemas import NearestStop
from nadeuri.transit.presentation import build_badge
from nadeuri.transit.walking import MAX_STOP_DISTANCE_METERS, compute_walk_seconds, round_to_minutes

# Visitors find the subway easier than buses, so a station this close beats a nearer bus stop.
PREFERRED_STATION_DISTANCE_METERS = 800
SAME_STATION_RADIUS_METERS = 450
MAX_LISTED_ROUTE_COUNT = 6
LOWEST_RATING = 1


class RatingRule(NamedTuple):
    rating: int
    requires_station: bool
    max_distance_meters: int
    max_headway_minutes: int


# The first rule that any stop satisfies gives the rating.
RATING_RULES = (
    RatingRule(5, requires_station=True, max_distance_meters=500, max_headway_minutes=10),
    RatingRule(4, requires_station=True, max_distance_meters=1000, max_headway_minutes=15),
    RatingRule(4, requires_station=False, max_distance_meters=400, max_headway_minutes=8),
    RatingRule(3, requires_station=True, max_distance_meters=1500, max_headway_minutes=30),
    RatingRule(3, requires_station=False, max_distance_meters=800, max_headway_minutes=30),
    RatingRule(2, requires_station=False, max_distance_meters=1500, max_headway_minutes=90),
)


def rate_transit_access(network: TransitNetwork, lat: float, lng: float) -> int | None:
    """Return 1 to 5, or None when no feed is loaded."""
    if not network.stops:
        return None
    indexes = network.find_stop_indexes(lat, lng, MAX_STOP_DISTANCE_METERS)
    distances = network.compute_distances_meters(lat, lng, indexes)
    for rule in RATING_RULES:
        candidates = indexes[distances <= rule.max_distance_meters]
        if rule.requires_station:
            candidates = candidates[network.is_station[candidates]]
        if (network.departures_per_hour[candidates] >= 60 / rule.max_headway_minutes).any():
            return rule.rating
    return LOWEST_RATING


def find_nearest_stop(
    network: TransitNetwork, lat: float, lng: float, language: Language
) -> NearestStop | None:
    """Return the nearest station in easy reach, else the nearest stop with daytime service."""
    candidates = _find_served_stops(
        network, lat, lng, PREFERRED_STATION_DISTANCE_METERS
    ) or _find_served_stops(network, lat, lng, MAX_STOP_DISTANCE_METERS)
    if not candidates:
        return None
    nearest = next(filter(_is_preferred_station, candidates), candidates[0])
    return NearestStop(
        id=nearest.stop.id,
        mode=nearest.mode,
        name=nearest.stop.get_name(language),
        name_ko=nearest.stop.name_ko,
        lat=nearest.stop.lat,
        lng=nearest.stop.lng,
        distance_meters=round(nearest.distance_meters),
        walk_minutes=round_to_minutes(compute_walk_seconds(nearest.distance_meters)),
        lines=[build_badge(route, language) for route in _list_routes(network, nearest)],
    )


def _find_served_stops(
    network: TransitNetwork, lat: float, lng: float, radius_meters: float
) -> list[NearbyStop]:
    nearby_stops = network.find_nearby_stops(lat, lng, radius_meters)
    return [nearby for nearby in nearby_stops if network.departures_per_hour[nearby.stop_index]]


def _is_preferred_station(nearby: NearbyStop) -> bool:
    is_station = nearby.mode is TransitMode.SUBWAY
    return is_station and nearby.distance_meters <= PREFERRED_STATION_DISTANCE_METERS


def _list_routes(network: TransitNetwork, nearest: NearbyStop) -> list[Route]:
    """Include the other platforms of a station, and the bus stop across the street."""
    stop = nearest.stop
    routes = {
        route.id: route
        for nearby in network.find_nearby_stops(stop.lat, stop.lng, SAME_STATION_RADIUS_METERS)
        if (nearby.mode, nearby.stop.name_ko) == (nearest.mode, stop.name_ko)
        for route in network.stop_routes[nearby.stop_index]
        if route.count_hourly_runs()
    }
    most_frequent_first = sorted(routes.values(), key=Route.count_hourly_runs, reverse=True)
    return most_frequent_first[:MAX_LISTED_ROUTE_COUNT]
