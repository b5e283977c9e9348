import pytest

from tests.factories import build_hours
from tests.plans.plan_requests import DEFAULT_DATE, post_json, post_plan


@pytest.fixture
def street(content):
    """Places from west to east."""
    for place_id, lng in (("west", 126.90), ("middle", 126.95), ("east", 127.00)):
        content.add_place(place_id, lng=lng)
    morning_hours = build_hours({"opensAt": "09:00", "closesAt": "11:15"})
    content.add_place("morning-only", lng=126.96, hours=morning_hours)
    closed_hours = build_hours(closures=[{"kind": "weekly", "weekday": "wed"}])
    content.add_place("closed-today", lng=126.96, hours=closed_hours)
    content.import_all()


def build_stop(place_id, **overrides):
    return {"placeId": place_id, "visitMinutes": 60, **overrides}


def order_stops(client, stops, start_time="10:00"):
    body = {"date": DEFAULT_DATE, "startTime": start_time, "stops": stops}
    reply = post_json(client, "/plans/best-order", body)
    return [stops[index]["placeId"] for index in reply["stopIndexes"]], reply


def test_backtracking_is_removed(client, street):
    place_ids, reply = order_stops(client, list(map(build_stop, ["west", "east", "middle"])))

    assert place_ids[1] == "middle"
    assert reply["savedMinutes"] > 10


def test_best_order_is_left_unchanged(client, street):
    _, reply = order_stops(client, list(map(build_stop, ["east", "middle", "west"])))

    assert (reply["stopIndexes"], reply["savedMinutes"]) == ([0, 1, 2], 0)


def test_closing_time_outweighs_travel(client, street):
    place_ids, reply = order_stops(client, list(map(build_stop, ["west", "morning-only", "east"])))

    assert (place_ids[0], reply["conflictCount"]) == ("morning-only", 0)


def test_closed_place_is_kept_and_counted(client, street):
    place_ids, reply = order_stops(client, list(map(build_stop, ["west", "east", "closed-today"])))

    assert (place_ids[1], reply["conflictCount"]) == ("closed-today", 1)


def test_dinner_stays_in_evening(client, street):
    dinner = build_stop("middle", visitMinutes=30, earliestStart="17:30", reasonCode="dinner")

    place_ids, _ = order_stops(client, [build_stop("west"), dinner, build_stop("east")])

    assert place_ids[-1] == "middle"


def test_empty_day_has_empty_order(client):
    assert order_stops(client, [])[0] == []


def test_generated_day_stays_free_of_conflicts(shipped_client):
    [day] = post_plan(shipped_client, pace="packed")["days"]
    stops = [{**stop, "reasonCode": stop["reason"]["code"]} for stop in reversed(day["stops"])]

    _, reply = order_stops(shipped_client, stops, day["startTime"])

    assert reply["conflictCount"] == 0


def test_unknown_place_is_not_found(client):
    body = {"date": DEFAULT_DATE, "startTime": "10:00", "stops": [build_stop("atlantis")]}

    assert client.post("/plans/best-order", json=body).json()["code"] == "place_not_found"
