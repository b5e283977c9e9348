import pytest

from nadeuri.transit.feed import Transfer
from tests.transit_factories import (
    build_bus,
    build_line,
    build_network,
    build_pattern,
    build_point,
    build_stops,
    find_journey,
    list_rides,
)

STOPS = build_stops(A=0, B=5, C=10, D=15, X=5.1, Y=10.1)


def route_ten_kilometers(*routes, transfers=(), **finder_options):
    network = build_network(STOPS, *routes, transfers=transfers)
    return find_journey(network, build_point(0), build_point(10), **finder_options)


def test_duration_is_half_the_headway_plus_the_running_time():
    journey = route_ten_kilometers(build_line("1", build_pattern("ABC", headway_minutes=8)))

    assert journey.duration_minutes == 4 + 10


def test_ride_leg_names_direction_and_stop_count():
    [leg] = route_ten_kilometers(build_line("1", build_pattern("ABCD"))).legs

    assert (leg.direction, leg.stop_count) == ("D", 2)


def test_stop_offsets_count_from_the_boarding_stop():
    network = build_network(STOPS, build_line("1", build_pattern("ABCD")))

    [leg] = find_journey(network, build_point(5), build_point(15)).legs

    assert [stop.offset_seconds for stop in leg.stops] == [0, 300, 600]


def test_walks_to_and_from_the_stops():
    network = build_network(STOPS, build_line("1", build_pattern("ABC")))

    journey = find_journey(network, build_point(-1), build_point(10.4))

    legs = [(leg.mode, leg.duration_minutes) for leg in journey.legs]
    assert legs == [("walk", 15), ("subway", 15), ("walk", 6)]


def test_overlapping_routes_merge_their_headways():
    pattern = build_pattern("ABC", headway_minutes=40)

    [leg] = route_ten_kilometers(build_bus("7", pattern), build_bus("7-1", pattern)).legs

    assert (leg.headway_minutes, {leg.label, *leg.alternative_labels}) == (20, {"7", "7-1"})


def test_much_slower_local_does_not_shorten_the_wait_for_an_express():
    local = build_pattern("ABC", segment_minutes=20, headway_minutes=2)
    express = build_pattern("AC", headway_minutes=20, is_express=True)

    [leg] = route_ten_kilometers(build_line("9", local, express)).legs

    assert (leg.is_express, leg.wait_minutes) == (True, 10)


def test_published_transfer_time_replaces_the_computed_walk():
    lines = build_line("1", build_pattern("AB")), build_line("2", build_pattern("XC"))

    journey = route_ten_kilometers(*lines, transfers=[Transfer("X", "B", 420)])

    assert [leg.duration_minutes for leg in journey.legs] == [10, 7, 10]


def test_changing_branches_is_a_transfer():
    journey = route_ten_kilometers(build_line("5", build_pattern("AB"), build_pattern("BC")))

    assert journey.transfer_count == 1


def test_two_buses_connect_outside_hubs():
    buses = build_bus("1", build_pattern("AB")), build_bus("2", build_pattern("XC"))

    journey = route_ten_kilometers(*buses, bus_hub_count=0)

    assert list_rides(journey) == [("1", "AB"), ("2", "XC")]


def test_three_buses_connect_at_hubs():
    buses = (build_bus(stop_ids, build_pattern(stop_ids)) for stop_ids in ("AB", "XC", "YD"))

    journey = find_journey(build_network(STOPS, *buses), build_point(0), build_point(15))

    assert [route_id for route_id, _ in list_rides(journey)] == ["AB", "XC", "YD"]


@pytest.mark.parametrize(
    ("build_route", "expected"),
    [(build_line, [("2", "CAB")]), (build_bus, [("2", "CA"), ("2", "AB")])],
)
def test_only_a_rail_loop_continues_past_its_first_stop(build_route, expected):
    network = build_network(STOPS, build_route("2", build_pattern("ABCA")))

    assert list_rides(find_journey(network, build_point(10), build_point(5))) == expected


@pytest.mark.parametrize(("destination_km", "expected"), [(10, "C"), (0, "A")])
def test_out_and_back_bus_direction_changes_at_the_far_end(destination_km, expected):
    network = build_network(STOPS, build_bus("1", build_pattern("ABCBA")))

    [leg] = find_journey(network, build_point(5), build_point(destination_km)).legs

    assert leg.direction == expected


def test_bus_that_visits_a_stop_twice_keeps_its_headway():
    bus = build_bus("1", build_pattern("ABCDCBA", segment_minutes=1, headway_minutes=60))

    [leg] = route_ten_kilometers(bus).legs

    assert (leg.headway_minutes, leg.is_infrequent) == (60, True)


@pytest.mark.parametrize(
    "pattern",
    [
        pytest.param(build_pattern("ABC", headway_minutes=280), id="three runs a day"),
        pytest.param(build_pattern("ABC", headway_minutes=None), id="night only"),
        pytest.param(build_pattern("CBA"), id="opposite direction"),
        pytest.param(build_pattern("ABC", no_pickup_indexes=(0,)), id="no pickup"),
        pytest.param(build_pattern("ABCD", no_drop_off_indexes=(2,)), id="no drop-off"),
    ],
)
def test_unusable_bus_yields_the_20_kmh_estimate(pattern):
    journey = route_ten_kilometers(build_bus("1", pattern))

    assert (journey.duration_minutes, journey.is_estimated, journey.legs) == (30, True, [])


def test_short_distance_is_walked_without_any_network():
    journey = find_journey(build_network({}), build_point(0), build_point(1))

    assert [(leg.mode, leg.duration_minutes) for leg in journey.legs] == [("walk", 15)]


def test_walking_beats_a_ride_that_saves_one_minute():
    line = build_line("1", build_pattern("AB", segment_minutes=9))

    journey = find_journey(
        build_network(build_stops(A=0, B=1), line), build_point(0), build_point(1)
    )

    assert list_rides(journey) == []


def test_identical_points_take_no_time():
    network = build_network(STOPS, build_line("1", build_pattern("ABC")))

    assert find_journey(network, build_point(0), build_point(0)).duration_minutes == 0
