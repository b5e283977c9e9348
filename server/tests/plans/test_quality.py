"""What a traveler expects of plans on the shipped content."""

from collections import Counter
from itertools import pairwise
from statistics import mean

import pytest

from nadeuri.core.enums import Region
from tests.plans.plan_requests import list_place_ids, list_stops, post_plan
from tests.plans.validator import parse_minute


@pytest.fixture
def days(shipped_client):
    plans = [post_plan(shipped_client, region, day_count=2) for region in Region]
    return [day for plan in plans for day in plan["days"]]


def filter_stops(days, reason_code):
    return [stop for day in days for stop in day["stops"] if stop["reason"]["code"] == reason_code]


def test_first_day_includes_best_known_sight(shipped_client):
    plan = post_plan(shipped_client, day_count=3)

    assert "gyeongbokgung" in [stop["placeId"] for stop in plan["days"][0]["stops"]]


def test_restaurants_are_visited_at_mealtimes(days):
    arrivals = [
        stop["arrivalTime"]
        for day in days
        for stop in day["stops"]
        if stop["place"]["category"] == "food"
    ]

    assert arrivals
    assert all("11:30" <= time <= "14:00" or "17:30" <= time <= "20:30" for time in arrivals)


def test_no_day_has_two_lunches(days):
    assert max(len(filter_stops([day], "lunch")) for day in days) == 1


def test_night_views_start_after_sunset(days):
    stops = filter_stops(days, "night_view")

    assert stops
    assert all(stop["arrivalTime"] >= stop["reason"]["time"] for stop in stops)


def test_sunset_visits_span_sunset(shipped_client):
    stops = filter_stops(post_plan(shipped_client, day_count=5, pace="packed")["days"], "sunset")

    assert stops
    for stop in stops:
        assert stop["arrivalTime"] < stop["reason"]["time"] < stop["departureTime"]


def test_day_has_no_category_three_times(days):
    for day in days:
        assert max(Counter(stop["place"]["category"] for stop in day["stops"]).values()) <= 2


def test_no_wait_reaches_40_minutes(days):
    for day in days:
        for stop, next_stop in pairwise(day["stops"]):
            ready_minute = parse_minute(stop["departureTime"]) + stop["travelMinNext"]
            assert parse_minute(next_stop["arrivalTime"]) - ready_minute < 40


def test_earliest_start_and_travel_reproduce_arrival(days):
    for day in days:
        for stop, next_stop in pairwise(day["stops"]):
            ready_minute = max(
                parse_minute(stop["departureTime"]) + stop["travelMinNext"],
                parse_minute(next_stop["earliestStart"] or "00:00"),
            )
            assert parse_minute(next_stop["arrivalTime"]) == ready_minute + -ready_minute % 5


def test_high_budget_chooses_more_expensive_places(shipped_client, shipped_places):
    low_price, high_price = (
        mean(
            shipped_places[place_id]["priceLevel"]
            for place_id in list_place_ids(post_plan(shipped_client, day_count=4, budget=budget))
        )
        for budget in ("low", "high")
    )

    assert high_price > low_price + 0.3


@pytest.mark.parametrize("region", ["busan", "gangneung", "sokcho", "yangyang"])
def test_swimming_beach_is_not_january_highlight(shipped_client, shipped_places, region):
    stops = list_stops(post_plan(shipped_client, region, "2027-01-13", day_count=3))

    highlight_ids = [stop["placeId"] for stop in stops if stop["reason"]["code"] == "top_sight"]

    assert highlight_ids
    assert all("swimming" not in shipped_places[place_id]["tags"] for place_id in highlight_ids)


def test_best_known_beach_is_in_august_plan(shipped_client):
    assert "haeundae-beach" in list_place_ids(post_plan(shipped_client, "busan", "2027-08-04"))


def test_small_region_borrows_from_neighbors_with_note(shipped_client):
    plan = post_plan(shipped_client, "seoraksan", day_count=7, pace="packed")

    noted_regions = {region for note in plan["notes"] for region in note["regions"]}

    assert noted_regions == {"sokcho", "yangyang"}


def test_equal_requests_give_equal_plans(shipped_client):
    first, second = (post_plan(shipped_client, day_count=3, seed=7) for _ in range(2))

    assert first == second


def test_another_seed_gives_another_plan(shipped_client):
    first, second = (post_plan(shipped_client, day_count=2, seed=seed) for seed in (0, 1))

    assert set(list_place_ids(first)) != set(list_place_ids(second))
