"""The stops that a point reaches on foot, or with a walk, one bus and a footpath."""

from typing import NamedTuple

import numpy as np

from nadeuri.core.geometry import Point
from nadeuri.routing.arrays import select_fastest
from nadeuri.routing.footpaths import Footpaths
from nadeuri.routing.rides import compute_rides
from nadeuri.routing.visits import VisitIndex
from nadeuri.transit.network import IntArray, TransitNetwork
from nadeuri.transit.walking import MAX_STOP_DISTANCE_METERS

NO_STOP = -1


class Step(NamedTuple):
    """A ride or a walk. NO_STOP stands for the origin or the destination."""

    from_stop: int
    to_stop: int
    seconds: int
    is_ride: bool = False


class Catchment(NamedTuple):
    """Parallel arrays. A stop that is reached on foot has NO_STOP as its boarding stop."""

    point: Point
    stops: IntArray
    seconds: IntArray
    boarding_stops: IntArray
    alighting_stops: IntArray


def compute_catchment(
    network: TransitNetwork, index: VisitIndex, footpaths: Footpaths, point: Point
) -> Catchment:
    walked_stops = network.find_stop_indexes(*point, MAX_STOP_DISTANCE_METERS)
    walk_seconds = np.empty(len(network.stops), dtype=np.int64)
    walk_seconds[walked_stops] = footpaths.compute_access_seconds(point, walked_stops)

    boardings = index.list_boardings(walked_stops[~network.is_station[walked_stops]])
    rides = compute_rides(index, _select_nearest(boardings, index.visits.stops, walk_seconds))
    arrival_seconds = walk_seconds[rides.from_stops] + rides.seconds
    fastest_rides = select_fastest(rides.to_stops, arrival_seconds, len(network.stops))
    ride_indexes, paths = footpaths.list_paths(rides.to_stops[fastest_rides])
    path_rides = fastest_rides[ride_indexes]

    no_stops = np.full(len(walked_stops), NO_STOP)
    stops = np.append(walked_stops, footpaths.to_stops[paths])
    path_seconds = arrival_seconds[path_rides] + footpaths.seconds[paths]
    seconds = np.append(walk_seconds[walked_stops], path_seconds)
    fastest = select_fastest(stops, seconds, len(network.stops))
    boarding_stops = np.append(no_stops, rides.from_stops[path_rides])
    alighting_stops = np.append(no_stops, rides.to_stops[path_rides])
    columns = (stops, seconds, boarding_stops, alighting_stops)
    # Hundreds of catchments stay cached, each with thousands of stops.
    return Catchment(point, *(column[fastest].astype(np.int32) for column in columns))


def trace_catchment(catchment: Catchment, footpaths: Footpaths, stop: int) -> list[Step]:
    """Return the steps from the catchment's point to `stop`."""
    index = np.flatnonzero(catchment.stops == stop)[0]
    total_seconds = int(catchment.seconds[index])
    boarding_stop = int(catchment.boarding_stops[index])
    alighting_stop = int(catchment.alighting_stops[index])
    if boarding_stop == NO_STOP:
        return [Step(NO_STOP, stop, total_seconds)]
    walk_seconds = footpaths.compute_access_seconds(catchment.point, np.array([boarding_stop]))
    first_walk = Step(NO_STOP, boarding_stop, int(walk_seconds[0]))
    last_walk = Step(alighting_stop, stop, footpaths.get_seconds(alighting_stop, stop) or 0)
    ride_seconds = total_seconds - first_walk.seconds - last_walk.seconds
    return [first_walk, Step(boarding_stop, alighting_stop, ride_seconds, is_ride=True), last_walk]


def _select_nearest(boardings: IntArray, visit_stops: IntArray, walk_seconds: IntArray) -> IntArray:
    """Keep the nearest stop of each pass of a pattern, which cuts the rides to compute tenfold."""
    changes = np.diff(walk_seconds[visit_stops[boardings]])
    is_consecutive = np.diff(boardings) == 1
    is_nearest = np.ones(len(boardings), dtype=np.bool_)
    is_nearest[1:] &= ~(is_consecutive & (changes >= 0))
    is_nearest[:-1] &= ~(is_consecutive & (changes < 0))
    return boardings[is_nearest]
