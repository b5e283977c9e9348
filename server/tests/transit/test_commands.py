import pytest

from tests.transit_factories import SAMPLE_GTFS, write_files, write_sample_gtfs

BUSAN_STOPS = """
    route,seq,name,name_en,lon,lat,stop_id
    10,1,기점,,129.05,35.18,1
    10,2,종점,,129.06,35.18,2
"""
RENUMBERED_ROUTES = SAMPLE_GTFS["routes.txt"].replace("r1,100", "r1,200")


@pytest.fixture
def imported_feed(tmp_path, run_command):
    directory = write_sample_gtfs(tmp_path / "city")
    run_command("transit", "import", directory)
    return directory


def list_route_fields(client, field="name"):
    return [item[field] for item in client.get("/transit/routes").json()["items"]]


def test_reimport_replaces_the_feed_without_a_restart(client, run_command, imported_feed):
    names_before = list_route_fields(client)

    run_command("transit", "import", write_sample_gtfs(imported_feed, routes=RENUMBERED_ROUTES))

    assert (names_before, list_route_fields(client)) == (["100"], ["200"])


def test_invalid_feed_changes_nothing(client, run_command, imported_feed):
    stop_times = SAMPLE_GTFS["stop_times.txt"].replace("c,3", "z,3")
    write_sample_gtfs(imported_feed, routes=RENUMBERED_ROUTES, stop_times=stop_times)

    result = run_command("transit", "import", imported_feed)

    assert (result.exit_code, list_route_fields(client)) == (1, ["100"])


@pytest.mark.usefixtures("imported_feed")
def test_imported_route_outlasts_a_content_import(client, content):
    routes = "route_id,route_short_name,route_type,route_color\nr1,100,3,FF0000"
    write_sample_gtfs(content.directory / "transit", routes=routes)

    content.import_all()

    assert list_route_fields(client, "color") == ["#3D5BAB"]


@pytest.mark.usefixtures("imported_feed")
def test_feeds_that_reuse_ids_stay_apart(client, run_command, tmp_path):
    stops = SAMPLE_GTFS["stops.txt"].replace("37.5", "35.5")

    run_command("transit", "import", write_sample_gtfs(tmp_path / "south", stops=stops))

    details = (client.get(f"/transit/routes/{route_id}").json() for route_id in ("r1", "south:r1"))
    assert [detail["patterns"][0]["stops"][0]["lat"] for detail in details] == [37.57, 35.57]


def test_import_derives_traditional_chinese_names(client, run_command, tmp_path):
    translations = """
        table_name,field_name,language,translation,record_id
        stops,stop_name,zh,东大门,b
    """
    directory = write_sample_gtfs(tmp_path / "city", translations=translations)

    run_command("transit", "import", directory)

    [pattern] = client.get("/transit/routes/r1?lang=zh-Hant").json()["patterns"]
    assert pattern["stops"][1]["name"] == "東大門"


def test_unchanged_bundled_feed_reports_no_change(content):
    write_sample_gtfs(content.directory / "transit")
    content.import_all()

    assert content.import_all() == []


def test_remove_deletes_the_feed(client, run_command, imported_feed):
    run_command("transit", "remove", imported_feed.name)

    assert list_route_fields(client) == []


@pytest.mark.usefixtures("imported_feed")
def test_list_prints_each_feed(run_command):
    assert run_command("transit", "list").output == "city: 1 routes, 1 patterns, 3 stops\n"


def test_converted_feed_can_be_imported(client, run_command, tmp_path):
    source = write_files(tmp_path / "source", {"busan_route_stops.csv": BUSAN_STOPS})

    run_command("transit", "convert", source, "--output", tmp_path / "gtfs")
    run_command("transit", "import", tmp_path / "gtfs")

    assert list_route_fields(client, "id") == ["busan-10"]


def test_load_converts_and_imports(client, run_command, tmp_path):
    source = write_files(tmp_path / "source", {"busan_route_stops.csv": BUSAN_STOPS})

    run_command("transit", "load", source, "--network", "busan")

    assert list_route_fields(client, "id") == ["busan-10"]


def test_failed_conversion_writes_nothing(run_command, tmp_path):
    files = {"busan_route_stops.csv": BUSAN_STOPS.replace("10,2", "10,x")}

    run_command("transit", "convert", write_files(tmp_path, files), "--output", tmp_path / "gtfs")

    assert not (tmp_path / "gtfs").exists()


def test_missing_source_file_is_named(run_command, tmp_path):
    result = run_command("transit", "load", tmp_path, "--network", "seoul")

    assert "seoul_route_stops*" in result.output
