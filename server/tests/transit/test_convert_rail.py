import pytest

from nadeuri.core.errors import InputFileError
from nadeuri.transit.convert.rail import convert_rail
from nadeuri.transit.convert.rail_lines import get_line
from nadeuri.transit.convert.sources import SourceFiles
from nadeuri.transit.convert.station_names import StationNames
from nadeuri.transit.feed import Stop
from tests.transit_factories import write_files

SEOUL_HEADER = "호선,열차코드,주중주말,급행여부,역사명,열차도착시간,열차출발시간\n"
KRIC_HEADER = "trainNumber,weekdayType,serviceType,stationName,arrivalTime,departureTime\n"
BUSAN_HEADER = "노선번호,열차번호,요일구분,운행유형,운행구간정거장,정거장도착시각,정거장출발시각\n"
DETAILS_HEADER = (
    "역명(한글),역명(영어),역명(일본어),역명(중국어간체),역명(중국어번체),"
    "역 위치(위도),역 위치(경도)\n"
)


def convert_timetable(directory, track, file_name, text, encoding="utf-8"):
    """`track` is a track code followed by its station names."""
    code, *names = track.split()
    rows = (f"{index},{name},{code},,37.5,127.0{index}\n" for index, name in enumerate(names))
    header = "역번호,역사명,노선번호,영문역사명,역위도,역경도\n"
    write_files(directory, {"kric_stations.csv": header + "".join(rows)})
    write_files(directory, {file_name: text}, encoding)
    return convert_rail(SourceFiles([directory]))


def list_calls(feed):
    [route] = feed.routes.values()
    [pattern] = route.patterns
    names = (feed.stops[stop_id].name_ko for stop_id in pattern.stop_ids)
    return list(zip(names, pattern.offsets_seconds, strict=True))


def convert_line_1(directory, rows):
    track = "I1101 구로역 구일역 개봉역 온수(성공회대입구)"
    return convert_timetable(directory, track, "seoul_timetable.csv", SEOUL_HEADER + rows)


def test_unordered_rows_are_sorted_by_time(tmp_path):
    rows = """
        1,K1,DAY,0,개봉,09:05:00,
        1,K1,DAY,0,구로,08:58:00,09:00:00
        1,K1,DAY,0,구일,09:02:00,09:02:30
    """

    assert list_calls(convert_line_1(tmp_path, rows)) == [("구로", 0), ("구일", 120), ("개봉", 300)]


def test_express_omits_the_stations_that_it_passes(tmp_path):
    rows = """
        1,K1,DAY,1,구로,,09:00:00
        1,K1,DAY,1,구일,00:00:00,09:01:30
        1,K1,DAY,1,개봉,09:03:00,09:03:30
        1,K1,DAY,1,온수,09:06:00,
    """

    assert list_calls(convert_line_1(tmp_path, rows)) == [("구로", 0), ("개봉", 180), ("온수", 360)]


def test_unknown_station_is_reported_with_its_row(tmp_path):
    rows = "1,K1,DAY,0,구로,,09:00:00\n1,K1,DAY,0,없는곳,09:02:00,"

    with pytest.raises(InputFileError, match="row 3: 역사명='없는곳'"):
        convert_line_1(tmp_path, rows)


def test_korail_abbreviations_and_day_fractions_across_midnight(tmp_path):
    rows = """
        경강선,K1,평일,일반,신판교,0.9979166667,0.9979166667
        경강선,K1,평일,일반,성남,0.9993055556,0.9996
        경강선,K1,평일,일반,신이매,6.9444444E-4,1.0E-3
    """
    text = f"routeName,{KRIC_HEADER}{rows}"

    feed = convert_timetable(tmp_path, "I41K5 판교 성남 이매", "kric_timetable_korail.csv", text)

    assert list_calls(feed) == [("판교", 0), ("성남", 120), ("이매", 240)]


@pytest.mark.parametrize(
    ("track_code", "file_name", "text", "encoding"),
    [
        (
            "S2601",
            "busan_timetable.csv",
            f"{BUSAN_HEADER}S2601,1,평일,일반,1-가+2-나+3-다,1-:+2-09:02+3-09:05,1-09:00+2-09:03+3-:",
            "cp949",
        ),
        (
            "I28A1",
            "kric_timetable_capital.csv",
            f"routeNumber,{KRIC_HEADER}I28A1,1,평일,일반,1-가+2-나+3-다,,1+09:00+2+09:02+3+09:05",
            "utf-8",
        ),
        ("S2801", "line1_weekday_up.csv", "시발역,가,나,다\n가,9:00:00,9:02:00,9:05:00", "utf-8"),
        ("S3001", "daejeon_timetable.csv", "구분,1002\n가,09:00\n나,09:02\n다,09:05", "cp949"),
    ],
)
def test_each_layout_yields_the_same_calls(tmp_path, track_code, file_name, text, encoding):
    feed = convert_timetable(tmp_path, f"{track_code} 다 나 가", file_name, text, encoding)

    assert list_calls(feed) == [("가", 0), ("나", 120), ("다", 300)]


def find_station_names(directory, name, rows):
    write_files(directory, {"kric_station_details.csv": DETAILS_HEADER + rows})
    station_names = StationNames(SourceFiles([directory]))
    return station_names.find_names(get_line("1호선"), Stop("1", name, 37.5, 127))


def test_names_skip_placeholders(tmp_path):
    names = find_station_names(tmp_path, "구로", "구로역,Guro (Depot),없음,九老,-,127.0,37.5")

    assert names == {"en": "Guro", "zh-Hans": "九老"}


def test_names_skip_distant_namesakes(tmp_path):
    assert find_station_names(tmp_path, "구로", "구로,Namesake,同名,同名,同名,35.1,129.0") == {}


def test_names_skip_rejected_translations(tmp_path):
    names = find_station_names(tmp_path, "신논현", "신논현,,カンナム,江南,新論峴,37.5,127.0")

    assert names == {"zh-Hant": "新論峴"}


def test_names_omit_the_word_for_station(tmp_path):
    names = find_station_names(tmp_path, "구로", "구로,Guro Station,,,九老站,37.5,127.0")

    assert names == {"en": "Guro", "zh-Hant": "九老"}
