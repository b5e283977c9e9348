import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from nadeuri.core.enums import Language
from nadeuri.geo.indexes import get_area_index
from nadeuri.geo.landmarks import GROUNDS_FOOTPRINT_METERS
from nadeuri.geo.service import find_nearest
from nadeuri.places.catalog import get_place_catalog

READ_ONLY_FIXTURE = settings(suppress_health_check=[HealthCheck.function_scoped_fixture])


def get_nearest(client, lat, lng, language="en"):
    return client.get("/geo/nearest", params={"lat": lat, "lng": lng, "lang": language}).json()


def test_acceptance_check_4_point_is_described_in_french(shipped_client, shipped_session):
    palace = get_place_catalog(shipped_session).get_place("gyeongbokgung")

    assert get_nearest(shipped_client, palace.lat, palace.lng, "fr") == {
        "kind": "place",
        "name": palace.get_name(Language.FR),
        "nameKo": "경복궁",
        "type": "Palais",
        "typeKo": "궁궐",
        "address": "161 Sajik-ro, arrondissement de Jongno, Séoul",
        "addressKo": "서울특별시 종로구 사직로 161",
        "isNear": False,
        "distanceMeters": 0,
        "placeId": "gyeongbokgung",
    }


def test_point_outside_the_covered_regions_is_near_its_neighborhood(shipped_client):
    point = get_nearest(shipped_client, 33.42, 126.87, "fr")

    assert (point["name"], point["isNear"]) == ("Bourg de Seongsan-eup", True)
    assert point["address"] == "Bourg de Seongsan-eup, Seogwipo, province de Jeju"
    assert point["addressKo"] == "제주특별자치도 서귀포시 성산읍"


@pytest.mark.parametrize(
    ("lat", "lng", "expected_kind"),
    [
        pytest.param(37.2418, 131.8652, "neighborhood", id="Dokdo"),
        pytest.param(33.118, 126.267, "neighborhood", id="Marado"),
        pytest.param(37.96, 124.67, "neighborhood", id="Baengnyeongdo"),
        pytest.param(36.0, 125.0, "sea", id="Yellow Sea"),
        pytest.param(35.13, 129.18, "sea", id="off Haeundae"),
        pytest.param(37.97, 126.55, "abroad", id="Kaesong"),
        pytest.param(34.6, 129.4, "abroad", id="Tsushima"),
        pytest.param(48.86, 2.35, "abroad", id="Paris"),
        pytest.param(90, 180, "abroad", id="North Pole"),
    ],
)
def test_remote_point_is_classified(shipped_client, lat, lng, expected_kind):
    assert get_nearest(shipped_client, lat, lng)["kind"] == expected_kind


def test_no_shipped_place_is_abroad(shipped_session):
    places = get_place_catalog(shipped_session).places
    index = get_area_index(shipped_session)

    assert "abroad" not in {index.find_area(place.lat, place.lng) for place in places}


def test_point_at_sea_says_so_and_has_no_address(shipped_client):
    point = get_nearest(shipped_client, 36.0, 125.0, "fr")

    assert (point["name"], point["address"], point["addressKo"]) == ("En mer", None, None)


@pytest.mark.parametrize("lat", ["91", "nan", "north", ""])
def test_invalid_latitude_is_refused(client, lat):
    response = client.get("/geo/nearest", params={"lat": lat, "lng": 127})

    assert (response.status_code, response.json()["field"]) == (422, "lat")


@READ_ONLY_FIXTURE
@given(st.floats(37.4, 37.7), st.floats(126.8, 127.2))
def test_distant_subject_is_always_marked_as_near(shipped_session, lat, lng):
    point = find_nearest(shipped_session, lat, lng, Language.EN)

    assert point.is_near or point.distance_meters <= GROUNDS_FOOTPRINT_METERS


@READ_ONLY_FIXTURE
@given(st.floats(35.3, 37.7), st.floats(127.1, 128.8), st.sampled_from(Language))
def test_every_inland_point_is_on_korean_land(shipped_session, lat, lng, language):
    assert find_nearest(shipped_session, lat, lng, language).kind not in ("sea", "abroad")
