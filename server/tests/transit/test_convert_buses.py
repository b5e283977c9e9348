import json

import pytest

from nadeuri.core.enums import Region
from nadeuri.core.errors import InputFileError
from nadeuri.transit.convert.buses import convert_buses
from nadeuri.transit.convert.selection import select_serving_routes
from nadeuri.transit.convert.sources import SourceFiles
from nadeuri.transit.feed import build_feed
from tests.transit_factories import build_bus, build_pattern, build_point, build_stops, write_files

SEOUL_STOPS = """
    ROUTE_ID,노선명,순번,NODE_ID,정류소명,X좌표,Y좌표
    1,147,10,13,종점,127.02,37.5
    1,147,1,11,기점,127.00,37.5
    1,147,2,12,요금소(가상),127.01,37.5
"""
HEADWAY_HEADER = "route_id,day_type,headway_min_m,headway_max_m,up_first,up_last\n"
SOKCHO_FILES = {
    "sokcho_bis_route_stops.csv": """
        노선ID,노선번호,상하행구분,정류소순번,정류소명,정류소ID,위도,경도
        1,7(공원),하행,0,공원,12,38.17,128.5
        1,7(공원),하행,1,시내,13,38.2,128.59
        1,7(공원),상행,0,시내,11,38.2,128.59
        1,7(공원),상행,1,공원,12,38.17,128.5
    """,
    "sokcho_bis_departures.csv": """
        노선ID,방향코드,출발시간,적용운행일
        1,1,08:00,"평일, 토요일"
        1,1,13:00 / 학교경유,평일
        1,2,09:00,평일
        1,1,10:00,일요일
    """,
}


def convert_route(directory, region, files):
    [route] = convert_buses(SourceFiles([write_files(directory, files)]), region).routes.values()
    return route


def build_tago_files(**fields):
    stops = [[1, "A", "기점", 36.3, 127.4, None], [2, "B", "종점", 36.31, 127.4, None]]
    route = {"routeid": "R1", "routeno": 63, "stops": stops, **fields}
    return {"tago_daejeon.json": json.dumps({"routes": [route]})}


def test_pass_through_point_is_not_a_stop(tmp_path):
    route = convert_route(tmp_path, Region.SEOUL, {"seoul_route_stops.csv": SEOUL_STOPS})

    assert route.patterns[0].stop_ids == ("seoul-11", "seoul-13")


@pytest.mark.parametrize(
    ("row", "expected"), [("1,평일,8,12,04:30,23:00", 600), ("1,평일,20,20,23:30,03:30", None)]
)
def test_published_headway_counts_daytime_service_only(tmp_path, row, expected):
    files = {
        "seoul_route_stops.csv": SEOUL_STOPS,
        "seoul_gyeonggi_headways.csv": HEADWAY_HEADER + row,
    }

    assert convert_route(tmp_path, Region.SEOUL, files).patterns[0].headway_seconds == expected


def test_directions_join_into_one_run(tmp_path):
    route = convert_route(tmp_path, Region.SOKCHO, SOKCHO_FILES)

    assert route.patterns[0].stop_ids == ("sokcho-11", "sokcho-12", "sokcho-13")


def test_headway_counts_weekday_departures_from_the_origin(tmp_path):
    route = convert_route(tmp_path, Region.SOKCHO, SOKCHO_FILES)

    assert route.patterns[0].headway_seconds == 7 * 3600


@pytest.mark.parametrize(("last_time", "expected_minutes"), [(2300, 18), (2000, 90), ("0530", 280)])
def test_unpublished_headway_follows_the_service_span(tmp_path, last_time, expected_minutes):
    files = build_tago_files(startvehicletime="0530", endvehicletime=last_time)

    [pattern] = convert_route(tmp_path, Region.DAEJEON, files).patterns

    assert (pattern.headway_seconds, pattern.is_headway_estimated) == (expected_minutes * 60, True)


def test_english_name_drops_number_readings_and_spaces_its_parts(tmp_path):
    text = """
        route,seq,name,name_en,lon,lat,stop_id
        10,1,중2동.중동역,Jung 2(i)-dong.Jung-dong Station,129.05,35.18,1
        10,2,종점,,129.06,35.18,2
    """
    files = SourceFiles([write_files(tmp_path, {"busan_route_stops.csv": text})])

    stop = convert_buses(files, Region.BUSAN).stops["busan-1"]

    assert stop.names == {"en": "Jung 2-dong · Jung-dong Station"}


def test_swapped_coordinates_are_reported_with_their_row(tmp_path):
    text = SEOUL_STOPS.replace("127.00,37.5", "37.5,127.00")

    with pytest.raises(InputFileError, match="row 3: Y좌표"):
        convert_route(tmp_path, Region.SEOUL, {"seoul_route_stops.csv": text})


def test_incomplete_json_stop_is_reported_with_its_route(tmp_path):
    with pytest.raises(InputFileError, match="route R1: row 1: lat"):
        convert_route(tmp_path, Region.DAEJEON, build_tago_files(stops=[[1, "A", "기점"]]))


def test_selection_keeps_the_most_frequent_buses_near_a_place():
    buses = [
        build_bus(str(minutes), build_pattern("AB", headway_minutes=minutes))
        for minutes in (60, 5, 15)
    ]
    distant_bus = build_bus("distant", build_pattern("BC", headway_minutes=1))
    feed = build_feed(build_stops(A=0, B=5, C=10), [*buses, distant_bus])

    assert set(select_serving_routes(feed, [build_point(0)]).routes) == {"5", "15"}
