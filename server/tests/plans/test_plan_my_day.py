import pytest

from tests.plans.plan_requests import list_note_codes, list_stops, post_plan

HONGDAE = {"lat": 37.556, "lng": 126.923}
HAEUNDAE = {"lat": 35.163, "lng": 129.160}
PARIS = {"lat": 48.857, "lng": 2.352}


def test_region_is_inferred_from_position(shipped_client):
    plan = post_plan(shipped_client, "seoul", startPosition=HAEUNDAE, inferRegion=True)

    assert {plan["region"], *(stop["place"]["region"] for stop in list_stops(plan))} == {"busan"}


@pytest.mark.parametrize(("position", "infer_region"), [(PARIS, True), (HAEUNDAE, False)])
def test_distant_position_is_ignored_with_note(shipped_client, position, infer_region):
    plan = post_plan(shipped_client, startPosition=position, inferRegion=infer_region)

    assert plan["days"] == post_plan(shipped_client)["days"]
    assert "position_ignored" in list_note_codes(plan)


def test_day_starts_near_position(shipped_client):
    [day] = post_plan(shipped_client, startTime="14:00", startPosition=HONGDAE)["days"]

    assert day["routeFromStart"]["distanceMeters"] < 2500
    assert "14:00" < day["startTime"] <= "14:30"


def test_afternoon_start_has_fewer_stops_with_note(shipped_client):
    plan = post_plan(shipped_client, startTime="17:00", pace="packed")

    assert 2 <= len(list_stops(plan)) < 6
    assert "fewer_stops" in list_note_codes(plan)


def test_start_at_22_offers_open_places_and_tomorrow(shipped_client):
    plan = post_plan(shipped_client, startTime="22:00", startPosition=HONGDAE)

    assert "22:00" <= plan["days"][0]["startTime"] <= "22:30"
    assert "late_start" in list_note_codes(plan)


def test_start_before_midnight_falls_back_to_nearest_open_place(shipped_client, shipped_places):
    [stop] = list_stops(post_plan(shipped_client, startTime="23:58", startPosition=HONGDAE))

    assert stop["reason"]["code"] == "nearest_open"
    assert shipped_places[stop["placeId"]]["hours"]["kind"] == "always"


def test_start_before_dawn_waits_for_morning(shipped_client):
    [day] = post_plan(shipped_client, startTime="04:30")["days"]

    assert "08:00" <= day["startTime"] <= "11:30"


def test_start_time_applies_to_first_day_only(shipped_client):
    plan = post_plan(shipped_client, day_count=2, startTime="18:00")

    assert plan["days"][1]["startTime"] < "12:00"
