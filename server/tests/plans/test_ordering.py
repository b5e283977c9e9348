from itertools import permutations

from hypothesis import given, settings
from hypothesis import strategies as st

from nadeuri.plans.ordering import IDLE_MINUTE_COST, find_best_order
from nadeuri.plans.scheduling import schedule_visits
from nadeuri.plans.timeline import Progress, Role, Timeline, Visit, Window
from nadeuri.routing.travel_times import estimate_travel_time
from tests.factories import build_place

PLACE = build_place()
TIMELINE = Timeline(Progress(None, 540, 600), estimate_travel_time)


def build_visit(lat=37.5, lng=127.0, opens=540, open_minutes=600, minutes=60, extension=0):
    window = Window(opens, opens + open_minutes, opens + open_minutes + minutes)
    return Visit(PLACE, (lat, lng), Role.SIGHT, minutes, minutes + extension, (window,))


def draw_minutes(minimum, maximum):
    return st.sampled_from(range(minimum, maximum + 1, 5))


VISITS = st.builds(
    build_visit,
    lat=st.floats(37.5, 37.6),
    lng=st.floats(126.9, 127.1),
    opens=draw_minutes(480, 900),
    open_minutes=draw_minutes(60, 600),
    minutes=draw_minutes(20, 120),
    extension=draw_minutes(0, 30),
)


def compute_cost(visits):
    end = TIMELINE.trace_visits(visits)[-1]
    return end.conflict_count, end.travel_cost + IDLE_MINUTE_COST * end.idle_minutes


def list_times(visits):
    stops = schedule_visits(visits, TIMELINE)
    return [(stop.arrival_minute, stop.departure_minute) for stop in stops]


@settings(max_examples=60)
@given(st.lists(VISITS, max_size=6))
def test_search_matches_exhaustive_enumeration(visits):
    expected = min(map(compute_cost, permutations(visits)))

    assert compute_cost(find_best_order(visits, TIMELINE)) == expected


def test_schedule_without_gap_starts_at_earliest_time():
    visits = [build_visit(extension=30), build_visit(lat=37.51)]

    assert list_times(visits) == [(540, 600), (605, 665)]


def test_gap_is_closed_by_longer_visit_and_later_start():
    visits = [build_visit(extension=30), build_visit(lat=37.51, opens=690)]

    assert list_times(visits) == [(595, 685), (690, 750)]
