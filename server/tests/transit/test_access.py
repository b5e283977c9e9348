import pytest

from nadeuri.core.enums import Language
from nadeuri.transit.access import find_nearest_stop, rate_transit_access
from tests.transit_factories import (
    build_bus,
    build_line,
    build_network,
    build_pattern,
    build_point,
    build_stops,
    write_sample_gtfs,
)


@pytest.mark.parametrize(
    ("build_route", "distance_km", "headway_minutes", "expected"),
    [
        (build_line, 0.4, 5, 5),
        (build_line, 0.9, 5, 4),
        (build_line, 1.4, 5, 3),
        (build_bus, 0.3, 5, 4),
        (build_bus, 0.7, 30, 3),
        (build_bus, 0.1, 80, 2),
        (build_bus, 0.1, 280, 1),
        (build_line, 2, 5, 1),
    ],
)
def test_rating_follows_distance_and_frequency(build_route, distance_km, headway_minutes, expected):
    route = build_route("1", build_pattern("AB", headway_minutes=headway_minutes))
    network = build_network(build_stops(A=distance_km, B=10), route)

    assert rate_transit_access(network, *build_point(0)) == expected


def test_rating_is_unknown_without_a_feed():
    assert rate_transit_access(build_network({}), *build_point(0)) is None


@pytest.mark.parametrize(
    ("station_km", "bus_headway_minutes", "expected"),
    [(0.7, 10, "S"), (1, 10, "B"), (1, None, "S")],
)
def test_nearest_stop_prefers_a_close_station(station_km, bus_headway_minutes, expected):
    network = build_network(
        build_stops(S=station_km, T=10, B=0.1, C=11),
        build_line("1", build_pattern("ST")),
        build_bus("7", build_pattern("BC", headway_minutes=bus_headway_minutes)),
    )

    assert find_nearest_stop(network, *build_point(0), Language.EN).id == expected


def test_place_detail_names_its_nearest_stop(client, content):
    content.add_place("sample-museum", lat=37.573, lng=126.98)
    write_sample_gtfs(content.directory / "transit")
    content.import_all()

    stop = client.get("/places/sample-museum").json()["nearestStop"]

    assert (stop["name"], stop["walkMinutes"], stop["lines"][0]["label"]) == ("Jongno", 5, "100")
