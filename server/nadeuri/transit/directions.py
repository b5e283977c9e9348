"""Where a pattern is heading, derived from its shape because few publishers state it."""

from nadeuri.transit.feed import Feed, Pattern, Route, Stop

# A pattern is out-and-back when it ends within this share of its reach from its first stop.
MAX_ROUND_TRIP_GAP_RATIO = 0.3


def find_turnaround_index(feed: Feed, pattern: Pattern) -> int | None:
    """Return the index of the stop farthest from the start, if `pattern` returns to its start."""
    stops = [feed.stops[stop_id] for stop_id in pattern.stop_ids]
    distances = [stops[0].compute_distance_meters(stop) for stop in stops]
    reach_meters = max(distances)
    is_round_trip = distances[-1] < MAX_ROUND_TRIP_GAP_RATIO * reach_meters
    return distances.index(reach_meters) if is_round_trip else None


def find_headsign_stop(feed: Feed, route: Route, pattern: Pattern, boarding_index: int) -> Stop:
    """Return the stop that names the direction. A loop has no terminus, so it is the next stop."""
    if route.is_loop(pattern):
        return feed.stops[pattern.stop_ids[boarding_index + 1]]
    turnaround_index = find_turnaround_index(feed, pattern)
    if turnaround_index is not None and boarding_index < turnaround_index:
        return feed.stops[pattern.stop_ids[turnaround_index]]
    return feed.stops[pattern.stop_ids[-1]]


def find_route_ends(feed: Feed, route: Route) -> tuple[Stop, ...]:
    """Return the two ends of the longest pattern, or no stops if that pattern is a loop."""
    pattern = max(route.patterns, key=lambda pattern: len(pattern.stop_ids))
    if route.is_loop(pattern):
        return ()
    end_index = find_turnaround_index(feed, pattern) or -1
    return feed.stops[pattern.stop_ids[0]], feed.stops[pattern.stop_ids[end_index]]
