import pytest

from nadeuri.core.enums import Region
from tests.plans.plan_requests import DEFAULT_DATE, list_place_ids, post_json


def plan_indoor_place_ids(client, region="seoul", **fields):
    body = {"region": region, "date": DEFAULT_DATE, "budget": "mid", "pace": "normal", **fields}
    return list_place_ids(post_json(client, "/plans/indoor-day", body))


@pytest.mark.parametrize("region", Region)
def test_indoor_day_has_no_outdoor_stop(shipped_client, shipped_places, region):
    place_ids = plan_indoor_place_ids(shipped_client, region)

    assert len(place_ids) >= 4
    assert all(shipped_places[place_id]["setting"] != "outdoor" for place_id in place_ids)


def test_places_of_other_days_are_excluded(shipped_client):
    other_ids = plan_indoor_place_ids(shipped_client)

    place_ids = plan_indoor_place_ids(shipped_client, excludedPlaceIds=other_ids)

    assert set(place_ids).isdisjoint(other_ids)


def test_indoor_stops_of_current_day_are_kept(shipped_client):
    current_ids = ["bongeunsa", "starfield-library", "atlantis", "seokchon-lake"]

    place_ids = plan_indoor_place_ids(shipped_client, currentPlaceIds=current_ids)

    assert set(place_ids) & set(current_ids) == {"starfield-library"}
