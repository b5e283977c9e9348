from dataclasses import replace

import pytest

from nadeuri.core.enums import Region
from nadeuri.transit.feed import build_feed
from nadeuri.transit.gtfs.writer import write_gtfs
from tests.transit_factories import build_bus, build_line, build_pattern, build_point, build_stops

LINE_NAMES = {"long_name": "2호선", "names": {"en": "Line 2", "ru": "Линия 2"}}


@pytest.fixture(autouse=True)
def import_network(content):
    stops = build_stops(A=0, B=2, C=4, D=40, E=42, F=60)
    stops["B"] = replace(stops["B"], name_ko="왕십리", names={"ja": "ワンシムニ"})
    routes = [
        build_bus("71", build_pattern("EFE"), regions=(Region.GYEONGGI,)),
        build_bus("7-1", build_pattern("DE")),
        build_bus("17", build_pattern("DE")),
        build_bus("7", build_pattern("DE")),
        build_line("2", *map(build_pattern, ("ABCA", "CAB", "ACBA")), **LINE_NAMES),
    ]
    write_gtfs(build_feed(stops, routes), content.directory / "transit")
    content.import_all()


def list_route_ids(client, **params):
    return [item["id"] for item in client.get("/transit/routes", params=params).json()["items"]]


def get_patterns(client, route_id, **params):
    return client.get(f"/transit/routes/{route_id}", params=params).json()["patterns"]


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({}, ["2", "71", "7", "7-1", "17"]),
        ({"mode": "subway"}, ["2"]),
        ({"region": "gyeonggi"}, ["71"]),
        ({"region": "seoul"}, ["2"]),
        ({"limit": 2, "offset": 2}, ["7", "7-1"]),
    ],
)
def test_filtered_list_is_ordered_by_mode_region_and_number(client, params, expected):
    assert list_route_ids(client, **params) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("7", ["7", "71", "7-1", "17"]),
        ("Bus 7-1", ["7-1"]),
        ("71번", ["71"]),
        ("७१", ["71"]),
        ("๗๑", ["71"]),
        ("wangsimni station", ["2"]),
        ("왕십리역", ["2"]),
        ("линия 2", ["2"]),
        ("999", []),
    ],
)
def test_search_ranks_exact_names_first(client, text, expected):
    assert list_route_ids(client, q=text) == expected


def test_position_lists_the_nearest_route_first(client):
    lat, lng = build_point(60, 0.3)

    nearest = client.get("/transit/routes", params={"lat": lat, "lng": lng}).json()["items"][0]

    assert (nearest["id"], nearest["nearestStopName"], nearest["distanceMeters"]) == (
        "71",
        "F",
        300,
    )


def test_latitude_without_longitude_is_rejected(client):
    assert client.get("/transit/routes", params={"lat": 37.5}).status_code == 422


@pytest.mark.parametrize(("route_id", "expected"), [("2", "Ringlinie"), ("71", "E – F")])
def test_description_names_a_loop_or_the_two_ends(client, route_id, expected):
    assert client.get(f"/transit/routes/{route_id}?lang=de").json()["description"] == expected


def test_detail_lists_loops_without_their_short_turns(client):
    assert [pattern["isLoop"] for pattern in get_patterns(client, "2")] == [True, True]


def test_out_and_back_bus_heads_for_its_far_end(client):
    [pattern] = get_patterns(client, "71")

    assert (pattern["isLoop"], pattern["turnaroundIndex"], pattern["headsign"]) == (False, 1, "F")


def test_translated_stop_keeps_its_hangul(client):
    stop = get_patterns(client, "2", lang="ja")[0]["stops"][1]

    assert (stop["name"], stop["nameKo"]) == ("ワンシムニ", "왕십리")


def test_unknown_route_is_not_found(client):
    assert client.get("/transit/routes/unknown").json()["code"] == "transit_route_not_found"
