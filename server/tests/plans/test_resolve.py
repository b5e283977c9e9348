from tests.plans.plan_requests import DEFAULT_DATE, post_json


def resolve_days(client, *place_ids_by_day):
    days = [
        {"date": f"2027-04-{14 + index}", "placeIds": place_ids}
        for index, place_ids in enumerate(place_ids_by_day)
    ]
    return post_json(client, "/plans/resolve", {"days": days})


def test_unknown_id_is_dropped_and_bridged(shipped_client):
    [day] = resolve_days(shipped_client, ["gyeongbokgung", "atlantis", "hongdae"])["days"]

    expected = shipped_client.get("/route", params={"from": "gyeongbokgung", "to": "hongdae"})
    assert day["placeIds"] == ["gyeongbokgung", "hongdae"]
    assert day["routes"] == [expected.json()]


def test_archived_place_is_resolved(client, content):
    content.add_place("old-museum", archived=True)
    content.import_all()

    [place] = resolve_days(client, ["old-museum"])["places"]

    assert (place["name"], place["isArchived"]) == ("Old Museum", True)


def test_repeated_place_is_listed_once_with_schedule_of_all_dates(client, place):
    [resolved] = resolve_days(client, [place.id], [], [place.id])["places"]

    assert [day["date"][-2:] for day in resolved["schedule"]] == ["14", "15", "16"]


def test_trail_schedule_is_limited_to_daylight(client, content):
    content.add_place("ridge-trail", tags=["hiking"], hours={"kind": "always"})
    content.import_all()

    [place] = resolve_days(client, ["ridge-trail"])["places"]

    [interval] = place["schedule"][0]["intervals"]
    assert "05:50" < interval["opensAt"] < "06:10"
    assert "19:00" < interval["closesAt"] < "19:10"


def test_day_above_stop_limit_is_rejected(client):
    days = [{"date": DEFAULT_DATE, "placeIds": ["hongdae"] * 21}]

    assert client.post("/plans/resolve", json={"days": days}).status_code == 422
