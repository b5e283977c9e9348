import pytest


def get_route(client, origin, destination, **params):
    return client.get("/route", params={"from": origin, "to": destination, **params})


def list_ride_legs(response):
    return [leg for leg in response.json()["legs"] if leg["mode"] != "walk"]


def test_place_id_routes_like_its_coordinates(client, place):
    by_coordinates = get_route(client, f"{place.lat}, {place.lng}", "37.4,127.1")

    assert get_route(client, place.id, "37.4,127.1").json() == by_coordinates.json()


def test_unknown_place_is_not_found(client):
    assert get_route(client, "nowhere", "37.5,127").json()["code"] == "place_not_found"


@pytest.mark.parametrize("point", ["127,37.5", "nan,127", "37.5,", "1,2,3", "a,b", ""])
def test_invalid_point_is_rejected(client, point):
    response = get_route(client, "37.5,127", point)

    assert (response.status_code, response.json()["field"]) == (422, "to")


def test_point_far_from_any_stop_gets_an_estimate(shipped_client):
    assert get_route(shipped_client, "48.85,2.35", "37.5665,126.978").json()["isEstimated"]


def test_gangnam_to_jamsil_rides_line_2(shipped_client):
    [leg] = list_ride_legs(get_route(shipped_client, "37.4979,127.0276", "37.5133,127.1002"))

    assert (leg["routeName"], leg["stops"][0]["name"], leg["stopCount"]) == ("Line 2", "Gangnam", 6)


def test_sokcho_to_seoraksan_rides_bus_7_or_7_1(shipped_client):
    [leg] = list_ride_legs(get_route(shipped_client, "38.1902,128.5967", "38.1730,128.4950"))

    assert {leg["label"], *leg["alternativeLabels"]} == {"7", "7-1"}


@pytest.mark.parametrize("language", ["en", "ja", "zh-Hant", "ru"])
def test_translations_give_the_names_of_another_language(shipped_client, language):
    ends = ("37.4979,127.0276", "37.5133,127.1002")
    [expected] = list_ride_legs(get_route(shipped_client, *ends, lang=language))

    [leg] = list_ride_legs(get_route(shipped_client, *ends, lang="ko"))

    names = {key: texts.get(language, texts["en"]) for key, texts in leg["translations"].items()}
    assert names == {
        leg["routeName"]: expected["routeName"],
        leg["direction"]: expected["direction"],
        leg["stops"][0]["name"]: expected["stops"][0]["name"],
        leg["stops"][-1]["name"]: expected["stops"][-1]["name"],
    }
