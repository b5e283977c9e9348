import pytest

from nadeuri.audio import content as audio_content
from nadeuri.content.source import InvalidContentError
from tests.learning.factories import PRICE_ID, SHIPPED_SOURCE, THANKS_ID, add_phrases, list_problems


def test_shipped_clips_are_complete_current_and_within_the_size_limit():
    audio_content.check_content(SHIPPED_SOURCE)

    assert SHIPPED_SOURCE.problems == []


def test_altered_file_blocks_the_import(content):
    (content.directory / f"audio/clips/{THANKS_ID}.mp3").write_bytes(b"other")

    with pytest.raises(InvalidContentError, match="missing or altered"):
        content.import_all()


def test_clip_of_outdated_text_is_not_served(client, content):
    add_phrases(content, ko="고마워요", pronounced="고마워요")

    content.import_all()

    assert [clip["id"] for clip in client.get("/content/pack").json()["clips"]] == [PRICE_ID]


def test_oversized_bundle_is_reported(content, monkeypatch):
    monkeypatch.setattr(audio_content, "MAX_BUNDLE_BYTES", 1_000)

    assert "exceeds MAX_BUNDLE_BYTES" in list_problems(content, "audio")[0]
