import pytest

from nadeuri.core.enums import Language
from nadeuri.geo.areas import Area
from nadeuri.geo.centers import CenterIndex
from nadeuri.geo.descriptions import describe_point
from nadeuri.geo.indexes import get_labels
from nadeuri.geo.labels import PointType
from nadeuri.geo.landmarks import LandmarkIndex
from nadeuri.geo.records import ProvinceRecord
from nadeuri.geo.spatial import convert_to_degrees
from nadeuri.geo.spots import SpotIndex
from nadeuri.places.catalog import PlaceCatalog
from nadeuri.transit.feed import Feed, Pattern, Route, Stop, TransitMode
from nadeuri.transit.network import TransitNetwork
from tests.factories import build_place

LNG = 127.0
AREA = Area("서울특별시 중구 명동", "서울특별시 중구", 420)


def get_lat(north_meters):
    return 37.5 + convert_to_degrees(north_meters)


def build_landmark_index():
    """From south to north: a museum at 0 m, a station at 60 m and a bus stop at 2,000 m."""
    stops = {
        "subway": Stop("subway", "시청", get_lat(60), LNG, {"en": "City Hall"}),
        "bus": Stop("bus", "남산", get_lat(2000), LNG),
    }
    routes = {
        mode: Route(mode, TransitMode(mode), "1", "#000000", (Pattern((mode,)),)) for mode in stops
    }
    catalog = PlaceCatalog([build_place("sample-museum", lat=get_lat(0), lng=LNG)])
    return LandmarkIndex(catalog, TransitNetwork(Feed(stops, routes, [])), SpotIndex([]))


@pytest.fixture
def describe_offset(shipped_session):
    def build_description(north_meters, language=Language.EN, area=AREA):
        landmark = build_landmark_index().find_landmark(get_lat(north_meters), LNG)
        return describe_point(area, landmark, get_labels(shipped_session, language))

    return build_description


def test_place_that_contains_the_point_precedes_a_nearer_station(describe_offset):
    assert describe_offset(55).place_id == "sample-museum"


def test_station_name_has_the_word_for_station(describe_offset):
    assert describe_offset(120).name == "City Hall Station"
    assert describe_offset(120, Language.KO).name == "시청역"


def test_point_beyond_the_footprint_is_near_the_station(describe_offset):
    description = describe_offset(400)

    assert (description.is_near, round(description.distance_meters)) == (True, 340)


def test_point_on_a_bus_stop_is_named_after_it(describe_offset):
    description = describe_offset(2010)

    assert (description.name, description.type_id) == ("Namsan", PointType.BUS_STOP)


def test_point_is_not_described_as_near_a_bus_stop(describe_offset):
    assert describe_offset(2080).kind == "neighborhood"


def test_stop_has_only_the_certain_part_of_the_address(describe_offset):
    assert describe_offset(2010).address_ko == "서울특별시 중구"


def test_point_far_from_every_landmark_is_named_after_the_neighborhood(describe_offset):
    assert describe_offset(1000).name == "Myeong-dong"


def test_point_at_sea_is_not_named_after_a_nearby_landmark(describe_offset):
    assert describe_offset(400, area=PointType.SEA).name == "At sea"


def test_landmark_in_the_sea_is_found(describe_offset):
    assert describe_offset(0, area=PointType.SEA).place_id == "sample-museum"


def build_center_index():
    centers = [
        {"area": "중구 명동", "lat": get_lat(0), "lng": LNG, "radiusMeters": 500},
        {"area": "종로구 평창동", "lat": get_lat(2500), "lng": LNG, "radiusMeters": 2000},
    ]
    return CenterIndex([ProvinceRecord(id="seoul", name_ko="서울", districts={}, centers=centers)])


def test_large_neighborhood_keeps_its_outskirts():
    assert build_center_index().find_nearest(get_lat(900), LNG).address_ko == "서울 종로구 평창동"


def test_point_between_two_districts_has_only_the_city_as_common_address():
    assert build_center_index().find_nearest(get_lat(500), LNG).common_address_ko == "서울"
