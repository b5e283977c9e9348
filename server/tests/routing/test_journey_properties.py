from hypothesis import given
from hypothesis import strategies as st

from nadeuri.routing.search import PathFinder
from nadeuri.routing.travel_times import TravelTimes
from nadeuri.transit.feed import TransitMode
from tests.transit_factories import (
    build_line,
    build_network,
    build_pattern,
    build_point,
    build_stops,
    find_journey,
    list_rides,
)

STOPS = build_stops(A=0, B=0.1, C=3, D=3.15, E=6, F=6.4, G=9)

patterns = st.builds(
    build_pattern,
    st.lists(st.sampled_from(sorted(STOPS)), min_size=2, max_size=7),
    segment_minutes=st.integers(0, 6),
    headway_minutes=st.sampled_from([3, 10, 40, 150]),
)
points = st.builds(build_point, st.sampled_from([0, 3, 6, 9]), st.floats(0, 1))


@st.composite
def generate_networks(draw):
    routes = draw(
        st.lists(st.tuples(patterns, st.sampled_from(TransitMode)), min_size=2, max_size=6)
    )
    lines = (
        build_line(str(index), pattern, mode=mode) for index, (pattern, mode) in enumerate(routes)
    )
    return build_network(STOPS, *lines)


@given(generate_networks(), points, points, st.integers(0, 7))
def test_legs_add_up_to_the_duration(network, origin, destination, bus_hub_count):
    journey = find_journey(network, origin, destination, bus_hub_count=bus_hub_count)

    expected = 0 if journey.is_estimated else journey.duration_minutes
    assert sum(leg.duration_minutes for leg in journey.legs) == expected


@given(generate_networks(), points, points)
def test_travel_time_equals_the_journey(network, origin, destination):
    journey = find_journey(network, origin, destination)

    travel_time = TravelTimes(PathFinder(network)).get_travel_time(origin, destination)

    assert travel_time == (journey.duration_minutes, journey.is_estimated)


@given(generate_networks(), points, points)
def test_every_ride_follows_its_pattern(network, origin, destination):
    for route_id, ridden_ids in list_rides(find_journey(network, origin, destination)):
        stop_ids = "".join(network.feed.routes[route_id].patterns[0].stop_ids)

        assert ridden_ids in stop_ids + stop_ids[1:]
