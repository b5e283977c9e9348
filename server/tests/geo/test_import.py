import json
import shutil

import pytest
from shapely import box
from shapely.geometry import mapping
from sqlmodel import select

from nadeuri.core.settings import DEFAULT_CONTENT_DIRECTORY
from nadeuri.geo.models import BoundaryRow, SpotRow

HEADER = "contentid,title,addr1,lat,lng,lclsSystm3,name_en"
CAFE_ROW = "7,예시다방,경기도 수원시 장안구 서부로 1,37.3,127.01,FD050100,Sample Cafe [Closed]"
TEMPLE_ROW = "8,예시사,경기도 수원시 장안구 영화동,37.32,127.03,HS030100,"


def build_feature(name="영화동", bounds=(127.0, 37.28, 127.05, 37.33)):
    properties = {"sidonm": "경기도", "sggnm": "수원시장안구", "emdnm": name}
    return {"type": "Feature", "properties": properties, "geometry": mapping(box(*bounds))}


@pytest.fixture
def write_boundaries(tmp_path):
    def write_file(*features):
        path = tmp_path / "boundaries.geojson"
        path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
        return path

    return write_file


@pytest.fixture
def write_spots(tmp_path):
    def write_file(*lines, encoding="utf-8"):
        path = tmp_path / "spots.csv"
        path.write_text("\n".join(lines), encoding=encoding)
        return path

    return write_file


@pytest.fixture
def get_nearest(client, content):
    shutil.copytree(DEFAULT_CONTENT_DIRECTORY / "geo", content.directory / "geo")
    shutil.copy(DEFAULT_CONTENT_DIRECTORY / "text/en/geo.json", content.directory / "text/en")
    content.import_all()
    return lambda lat, lng: client.get("/geo/nearest", params={"lat": lat, "lng": lng}).json()


def list_spot_ids(session):
    return sorted(session.exec(select(SpotRow.id)))


def test_boundary_makes_the_neighborhood_exact(run_command, write_boundaries, get_nearest):
    assert get_nearest(37.3, 127.01)["isNear"]

    run_command("geo", "import", write_boundaries(build_feature()))

    point = get_nearest(37.3, 127.01)
    assert (point["addressKo"], point["isNear"]) == ("경기도 수원시 장안구 영화동", False)


def test_point_just_outside_a_boundary_is_near_it(run_command, write_boundaries, get_nearest):
    run_command("geo", "import", write_boundaries(build_feature()))

    point = get_nearest(37.331, 127.01)

    assert (point["nameKo"], point["isNear"], point["distanceMeters"]) == ("영화동", True, 111)


def test_regional_boundaries_leave_other_regions_on_land(
    run_command, write_boundaries, get_nearest
):
    run_command("geo", "import", write_boundaries(build_feature()))

    assert get_nearest(33.42, 126.87)["nameKo"] == "성산읍"


def test_new_boundaries_replace_the_stored_ones(run_command, write_boundaries, session):
    run_command("geo", "import", write_boundaries(build_feature("영화동")))

    run_command("geo", "import", write_boundaries(build_feature("조원동")))

    assert session.exec(select(BoundaryRow.address_ko)).all() == ["경기도 수원시 장안구 조원동"]


def test_imported_spot_is_found_without_a_restart(run_command, write_spots, get_nearest):
    assert get_nearest(37.3, 127.01)["kind"] == "neighborhood"

    run_command("geo", "import", write_spots(HEADER, CAFE_ROW))

    point = get_nearest(37.3, 127.01)
    assert (point["kind"], point["name"], point["type"]) == ("spot", "Sample Cafe", "Café")


def test_spot_does_not_hide_its_catalog_place(run_command, write_spots, get_nearest, content):
    sources = [{"name": "tourapi", "reference": "7", "date": "2026"}]
    content.add_place("sample-museum", "gyeonggi", lat=37.301, lng=127.01, sources=sources)
    content.import_all()

    run_command("geo", "import", write_spots(HEADER, CAFE_ROW))

    assert get_nearest(37.3, 127.01)["placeId"] == "sample-museum"


def test_content_import_keeps_imported_spots(run_command, write_spots, content, session):
    run_command("geo", "import", write_spots(HEADER, CAFE_ROW))

    content.import_all()

    assert list_spot_ids(session) == ["7"]


def test_repeated_import_changes_nothing(run_command, write_spots, write_boundaries):
    paths = write_boundaries(build_feature()), write_spots(HEADER, CAFE_ROW)
    run_command("geo", "import", *paths)

    result = run_command("geo", "import", *paths)

    assert result.output.count("0 added, 0 updated, 0 removed") == 2


@pytest.mark.parametrize(("options", "expected_ids"), [([], ["7", "8"]), (["--prune"], ["8"])])
def test_only_prune_removes_earlier_spots(run_command, write_spots, session, options, expected_ids):
    run_command("geo", "import", write_spots(HEADER, CAFE_ROW))

    run_command("geo", "import", *options, write_spots(HEADER, TEMPLE_ROW))

    assert list_spot_ids(session) == expected_ids


def test_spreadsheet_export_is_read_like_a_clean_file(run_command, write_spots, session):
    lines = ["관광지 목록", "", "ContentID;Title;Addr1;Lat;Lng", "7.0;예시다방;경기도;37,3;127,01"]

    run_command("geo", "import", "--encoding", "cp949", write_spots(*lines, encoding="cp949"))

    spot = session.exec(select(SpotRow)).one()
    assert (spot.id, spot.name_ko, spot.lat, spot.lng) == ("7", "예시다방", 37.3, 127.01)


def test_rows_without_a_position_are_counted(run_command, write_spots):
    path = write_spots(HEADER, CAFE_ROW, "8,땅굴,경기도,19.694,117.993,,", "9,전망대,경기도,,,,")

    assert "no position: 2" in run_command("geo", "import", path).output


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("9,예시,경기도,127.0,37.3,,", "row 3: lat=127.0, lng=37.3 is outside South Korea"),
        ("9,예시,경기도,nan,127,,", "row 3: lat=nan"),
        ("9,예시,경기도,north,127,,", "row 3: lat='north' is not a number"),
        ("9,,경기도,37.3,127,,", "row 3: title is empty"),
        ("x,예시,경기도,37.3,127,,", "row 3: contentid='x' is not an integer"),
        ("7,예시,경기도,37.3,127,,", "row 3: contentid=7 repeats an earlier row"),
    ],
)
def test_invalid_row_is_named_and_nothing_is_stored(
    run_command, write_spots, write_boundaries, session, row, expected_message
):
    paths = write_boundaries(build_feature()), write_spots(HEADER, CAFE_ROW, row)

    result = run_command("geo", "import", *paths)

    assert result.exit_code == 1
    assert expected_message in result.output
    assert (list_spot_ids(session), session.exec(select(BoundaryRow)).all()) == ([], [])


@pytest.mark.parametrize(
    ("features", "expected_message"),
    [
        ([], "expected a GeoJSON FeatureCollection with features"),
        ([build_feature(bounds=(953000, 1952000, 954000, 1953000))], "EPSG:4326"),
        (
            [{**build_feature(), "properties": {"sidonm": "경기도", "sggnm": "수원시"}}],
            "properties.emdnm",
        ),
        ([{**build_feature(), "geometry": {"type": "Polygon"}}], "feature 1: geometry"),
        (
            [{**build_feature(), "geometry": {"type": "Point", "coordinates": [127, 37]}}],
            "found Point",
        ),
    ],
)
def test_invalid_boundary_file_keeps_the_stored_boundaries(
    run_command, write_boundaries, session, features, expected_message
):
    run_command("geo", "import", write_boundaries(build_feature()))

    result = run_command("geo", "import", write_boundaries(*features))

    assert result.exit_code == 1
    assert expected_message in result.output
    assert len(session.exec(select(BoundaryRow)).all()) == 1


def test_missing_file_is_named(run_command, tmp_path):
    result = run_command("geo", "import", tmp_path / "absent.geojson")

    assert (result.exit_code, "absent.geojson: No such file" in result.output) == (1, True)
