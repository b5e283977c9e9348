import pytest

from tests.learning.factories import THANKS_ID, add_phrases_with_clips


@pytest.fixture
def release(content, run_command):
    add_phrases_with_clips(content)
    run_command("learning", "stamp")
    content.import_all()
    return content.read_json("release.json")


def correct_translation(content):
    content.add_text("en", "phrases", THANKS_ID, translation="Thank you very much.")


def test_manifest_of_unchanged_content_equals_the_stamp(client, release):
    assert client.get("/content/manifest").json() == release


def test_correction_is_published_without_a_new_stamp(client, content, release):
    correct_translation(content)
    content.import_all()

    pack = client.get("/content/pack").json()

    assert pack["version"] == release["version"]
    assert pack["digest"] != release["digest"]
    assert pack["texts"]["phrases"][THANKS_ID] == {"translation": "Thank you very much."}


def test_second_import_changes_nothing(content, release):
    assert content.import_all() == []


def test_stamp_increments_the_version_once_per_change(content, run_command, release):
    correct_translation(content)

    run_command("learning", "stamp")
    run_command("learning", "stamp")

    assert content.read_json("release.json")["version"] == release["version"] + 1


def test_stamp_check_fails_after_a_change(content, run_command, release):
    correct_translation(content)

    assert run_command("learning", "stamp", "--check").exit_code == 1
    assert content.read_json("release.json") == release


def test_empty_curriculum_is_not_published(client, content):
    content.write_json("release.json", {"version": 7, "digest": "abc"})
    content.import_all()

    assert client.get("/content/manifest").json()["version"] == 0
