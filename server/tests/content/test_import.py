from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import Session

from nadeuri.places import content as place_content
from nadeuri.places.catalog import get_place_catalog
from tests.factories import build_place_record


def load_catalog(engine):
    with Session(engine) as session:
        return get_place_catalog(session)


def remove_seoul_places(content):
    content.write_json("places/seoul.json", [])
    content.write_json("text/en/places/seoul.json", {})


def test_import_summarizes_its_changes(run_command, content, place):
    content.write_json("places/seoul.json", [build_place_record(place.id, popularity=99)])
    content.add_place("new-museum")

    result = run_command("content", "import")

    assert "place: 1 added, 1 updated, 0 removed" in result.stdout


def test_repeated_import_reports_no_change(run_command, place):
    assert run_command("content", "import").stdout == "The content is up to date.\n"


def test_repeated_import_keeps_the_cached_indexes(content, engine, place):
    catalog = load_catalog(engine)

    content.import_all()

    assert load_catalog(engine) is catalog


def test_running_server_serves_an_import_without_a_restart(client, content, place):
    client.get("/places")
    content.add_text("en", "places/seoul", place.id, name="Renamed")

    content.import_all()

    assert client.get("/places").json()["items"][0]["name"] == "Renamed"


def test_invalid_record_stops_the_whole_import(run_command, content, engine, place):
    content.add_place("valid")
    content.add_place("invalid", popularity=0)

    result = run_command("content", "import")

    assert result.exit_code == 1
    assert list(load_catalog(engine).places_by_id) == [place.id]


def test_failure_after_the_first_write_rolls_back(run_command, content, engine, place, monkeypatch):
    def fail_import(session, source):
        raise RuntimeError("disk full")

    content.add_text("en", "places/seoul", place.id, name="Renamed")
    monkeypatch.setattr(place_content, "import_content", fail_import)

    with pytest.raises(RuntimeError):
        run_command("content", "import")

    assert load_catalog(engine).get_place(place.id).get_name("en") == "Sample Museum"


def test_missing_language_does_not_stop_the_import(run_command, content):
    content.add_place("museum")

    assert run_command("content", "check").exit_code == 1
    assert run_command("content", "import").exit_code == 0


def test_place_deleted_from_the_files_still_opens_as_archived(client, content, place):
    remove_seoul_places(content)

    content.import_all()

    detail = client.get(f"/places/{place.id}").json()
    assert (detail["name"], detail["isArchived"]) == ("Sample Museum", True)


def test_place_restored_to_the_files_is_listed_again(content, engine, place):
    remove_seoul_places(content)
    content.import_all()
    content.add_place(place.id)

    content.import_all()

    assert [listed.id for listed in load_catalog(engine).places] == [place.id]


def test_directory_without_content_is_refused(run_command, tmp_path, engine, place):
    result = run_command("content", "import", "--content-directory", tmp_path)

    assert "is not a content directory" in result.stderr
    assert len(load_catalog(engine).places) == 1


def test_concurrent_imports_apply_the_changes_once(content):
    content.add_place("museum")

    with ThreadPoolExecutor() as executor:
        futures = [executor.submit(content.import_all) for _ in range(3)]

    assert sorted(bool(future.result()) for future in futures) == [False, False, True]
