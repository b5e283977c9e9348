import subprocess

import pytest

from tests.learning.factories import THANKS_ID, add_phrases, get_shipped_clip, list_problems


@pytest.fixture
def espeak_inputs(monkeypatch):
    """Replace espeak-ng, and collect the text that it is given."""
    inputs = []

    def run_fake_espeak(command, **options):
        inputs.append(options["input"].decode())
        return get_shipped_clip(THANKS_ID).data

    monkeypatch.setattr(subprocess, "check_output", run_fake_espeak)
    return inputs


def test_only_changed_text_is_synthesized_as_pronounced(content, run_command, espeak_inputs):
    add_phrases(content, ko="고맙습니다", pronounced="고맙씀니다")

    run_command("audio", "synthesize")

    assert espeak_inputs == ["고맙씀니다"]
    assert list_problems(content, "audio") == []


def test_word_initial_tense_s_is_lengthened(content, run_command, espeak_inputs):
    add_phrases(content, ko="싸요", pronounced="싸요")

    run_command("audio", "synthesize")

    assert espeak_inputs == ["[[s]]싸요"]


def test_clip_of_a_removed_item_is_deleted(content, run_command, espeak_inputs):
    add_phrases(content, id="renamed")

    run_command("audio", "synthesize")

    assert not (content.directory / f"audio/clips/{THANKS_ID}.mp3").exists()


def test_missing_espeak_is_named(content, run_command, monkeypatch, tmp_path):
    add_phrases(content, id="renamed")
    monkeypatch.setenv("PATH", str(tmp_path))

    result = run_command("audio", "synthesize")

    assert result.exit_code == 1
    assert "Cannot run espeak-ng" in result.output
