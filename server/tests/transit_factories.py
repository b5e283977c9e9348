"""Small networks on a kilometer grid, and input files for the transit commands."""

from textwrap import dedent

from nadeuri.core.enums import Language
from nadeuri.routing.search import PathFinder
from nadeuri.routing.travel_times import TravelTimes
from nadeuri.transit.feed import Pattern, Route, Stop, TransitMode, build_feed
from nadeuri.transit.network import TransitNetwork

SAMPLE_GTFS = {
    "stops.txt": """
        stop_id,stop_name,stop_lat,stop_lon
        a,종로,37.57,126.98
        b,동대문,37.57,127.01
        c,왕십리,37.56,127.04
    """,
    "routes.txt": """
        route_id,route_short_name,route_type
        r1,100,3
    """,
    "trips.txt": """
        route_id,service_id,trip_id
        r1,daily,t1
    """,
    "stop_times.txt": """
        trip_id,arrival_time,departure_time,stop_id,stop_sequence
        t1,08:00:00,08:00:00,a,1
        t1,08:05:00,08:06:00,b,2
        t1,08:12:00,08:12:00,c,3
    """,
}


def write_files(directory, texts_by_name, encoding="utf-8"):
    directory.mkdir(parents=True, exist_ok=True)
    for name, text in texts_by_name.items():
        (directory / name).write_text(dedent(text).lstrip(), encoding=encoding)
    return directory


def write_sample_gtfs(directory, **tables):
    overrides = {f"{name}.txt": text for name, text in tables.items()}
    return write_files(directory, SAMPLE_GTFS | overrides)


def build_point(east_km, north_km=0):
    return round(37.5 + north_km / 111.195, 5), round(127 + east_km / 88.217, 5)


def build_stops(**positions_km):
    """A position is the kilometers east, or a pair of kilometers east and north."""
    return {
        name: Stop(name, name, *build_point(*(km if isinstance(km, tuple) else (km,))))
        for name, km in positions_km.items()
    }


def build_pattern(stop_ids, *, segment_minutes=5, headway_minutes=10, **fields):
    offsets = tuple(index * segment_minutes * 60 for index in range(len(stop_ids)))
    return Pattern(tuple(stop_ids), offsets, headway_minutes and headway_minutes * 60, **fields)


def build_line(name, *patterns, mode=TransitMode.SUBWAY, **fields):
    return Route(name, mode, name, "#112233", patterns, **fields)


def build_bus(name, *patterns, **fields):
    return build_line(name, *patterns, mode=TransitMode.BUS, **fields)


def build_network(stops, *routes, transfers=()):
    return TransitNetwork(build_feed(stops, routes, transfers))


def find_journey(network, origin, destination, **finder_options):
    travel_times = TravelTimes(PathFinder(network, **finder_options))
    return travel_times.find_journey(origin, destination, Language.EN)


def list_rides(journey):
    """Return each ride as its route id and the concatenated ids of its stops."""
    rides = (leg for leg in journey.legs if leg.mode != "walk")
    return [(leg.route_id, "".join(stop.id for stop in leg.stops)) for leg in rides]
