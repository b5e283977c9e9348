from itertools import pairwise

import pytest

from nadeuri.core.enums import Language, Region
from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.transit.chinese_names import normalize_chinese_names
from nadeuri.transit.convert.rail_lines import load_line_names
from nadeuri.transit.feed import TransitMode
from nadeuri.transit.gtfs.reader import read_gtfs
from nadeuri.transit.network import TransitNetwork
from nadeuri.transit.regions import find_region_route_ids

FEED_DIRECTORY = DEFAULT_CONTENT_DIRECTORY / "transit"


@pytest.fixture(scope="module")
def feed():
    return read_gtfs(FEED_DIRECTORY)


def list_sequences(feed, route_id):
    return [
        " ".join(feed.stops[stop_id].name_ko for stop_id in pattern.stop_ids)
        for pattern in feed.routes[route_id].patterns
    ]


def test_feed_is_under_5_mb():
    assert sum(path.stat().st_size for path in FEED_DIRECTORY.iterdir()) < 5_000_000


def test_feed_has_150_bus_routes(feed):
    assert sum(route.mode is TransitMode.BUS for route in feed.routes.values()) >= 150


def test_every_region_has_a_bus(feed):
    network = TransitNetwork(feed)
    bus_ids = {route.id for route in feed.routes.values() if route.mode is TransitMode.BUS}

    assert all(bus_ids & find_region_route_ids(network, region) for region in Region)


def test_chinese_names_use_their_own_script(feed):
    assert normalize_chinese_names(feed) == feed


def test_lines_carry_the_names_of_the_catalog(feed):
    lines = (route for route in feed.routes.values() if route.mode is TransitMode.SUBWAY)

    assert {line.id: line.names for line in lines} == load_line_names()


def test_numbered_line_is_named_in_every_language(feed):
    assert len(set(map(feed.routes["seoul-line-2"].get_name, Language))) == len(Language)


def test_line_2_loops_in_both_directions(feed):
    line = feed.routes["seoul-line-2"]

    inner, outer = (pattern.stop_ids for pattern in line.patterns if line.is_loop(pattern))

    assert (len(inner), inner) == (44, outer[::-1])


@pytest.mark.parametrize(
    ("route_id", "expected"),
    [
        ("seoul-line-1", "금천구청 광명"),
        ("seoul-line-1", "구로 개봉 역곡 부천"),
        ("seoul-line-2", "성수 용답 신답"),
        ("seoul-line-5", "강동 둔촌동"),
        ("seoul-line-5", "강동 길동"),
        ("seoul-line-6", "새절 응암 역촌 불광 독바위 연신내 구산 응암"),
        ("seoul-line-9", "여의도 노량진 동작 고속터미널"),
        ("gtx-a", "수서 성남 구성 동탄"),
        ("donghae", "개운포 태화강"),
        ("sokcho-7", "소공원"),
        ("sokcho-7-1", "소공원"),
        ("sokcho-9", "낙산"),
    ],
)
def test_route_serves_stops_in_order(feed, route_id, expected):
    assert any(expected in sequence for sequence in list_sequences(feed, route_id))


def test_rail_speeds_are_plausible(feed):
    speeds_kmh = [
        3.6 * feed.stops[from_id].compute_distance_meters(feed.stops[to_id]) / (end - start)
        for route in feed.routes.values()
        if route.mode is TransitMode.SUBWAY
        for pattern in route.patterns
        for (from_id, start), (to_id, end) in pairwise(
            zip(pattern.stop_ids, pattern.offsets_seconds, strict=True)
        )
    ]

    assert 5 < min(speeds_kmh) < max(speeds_kmh) < 120
