import unicodedata

import numpy as np
import pytest

from dev.recordings import ENCODINGS, build_recording, decode_clip, encode_recording
from nadeuri.audio.files import load_intact_clips
from nadeuri.core.tables import read_table
from tests.learning.factories import (
    PRICE_ID,
    THANKS_ID,
    add_phrases,
    get_shipped_clip,
    list_problems,
)

CREDIT_OPTIONS = ("--speaker", "Kim Minji", "--license", "CC BY 4.0")


@pytest.fixture
def directory(tmp_path):
    (tmp_path / "takes").mkdir()
    return tmp_path / "takes"


@pytest.fixture
def import_takes(run_command, directory):
    return lambda: run_command("audio", "import", directory, *CREDIT_OPTIONS)


def write_take(path, gain=1):
    samples = build_recording(decode_clip(get_shipped_clip(THANKS_ID).data), seconds=4) * gain
    path.write_bytes(encode_recording(samples, path.suffix[1:].lower()))


def load_clip(content, clip_id=THANKS_ID):
    return load_intact_clips(content.create_source())[clip_id]


def read_files(content):
    return {path: path.read_bytes() for path in content.directory.rglob("*") if path.is_file()}


@pytest.mark.parametrize("extension", ENCODINGS)
def test_common_format_is_imported_with_its_credit(content, directory, import_takes, extension):
    write_take(directory / f"{THANKS_ID}.{extension}")

    import_takes()

    clip, _ = load_clip(content)
    assert clip.origin == "human"
    assert (clip.credit.speaker, clip.credit.license) == ("Kim Minji", "CC BY 4.0")


@pytest.mark.parametrize(
    "name",
    ["Greetings_Thank_You.WAV", "감사합니다.wav", unicodedata.normalize("NFD", "감사합니다.wav")],
)
def test_file_is_matched_by_id_or_text(content, directory, import_takes, name):
    write_take(directory / name)

    import_takes()

    assert load_clip(content).clip.origin == "human"


def test_silence_is_trimmed(content, directory, import_takes):
    write_take(directory / f"{THANKS_ID}.wav")

    import_takes()

    expected_ms = get_shipped_clip(THANKS_ID).clip.duration_ms
    assert load_clip(content).clip.duration_ms == pytest.approx(expected_ms, abs=60)


def test_longest_allowed_take_is_encoded(content, directory, import_takes):
    speech = np.resize(decode_clip(get_shipped_clip(THANKS_ID).data), 10 * 16_000)
    (directory / f"{THANKS_ID}.wav").write_bytes(encode_recording(speech, "wav"))

    import_takes()

    assert load_clip(content).clip.duration_ms > 9_500


def test_quiet_and_loud_takes_get_the_same_level(content, directory, import_takes):
    write_take(directory / f"{THANKS_ID}.wav", gain=0.05)
    write_take(directory / f"{PRICE_ID}.wav")

    import_takes()

    quiet, loud = (
        decode_clip(load_clip(content, clip_id).data) for clip_id in (THANKS_ID, PRICE_ID)
    )
    assert quiet.std() == pytest.approx(loud.std(), rel=0.05)


@pytest.mark.parametrize(
    ("data", "expected_reason"),
    [
        (b"", "is not readable"),
        (b"not audio" * 500, "is not readable"),
        (encode_recording(np.zeros(16_000, np.float32), "wav"), "is silent"),
    ],
    ids=["empty", "corrupt", "silent"],
)
def test_bad_file_is_named_and_changes_nothing(
    content, directory, import_takes, data, expected_reason
):
    write_take(directory / f"{THANKS_ID}.wav")
    (directory / f"{PRICE_ID}.wav").write_bytes(data)
    expected_files = read_files(content)

    result = import_takes()

    assert result.exit_code == 1
    assert f"{PRICE_ID}.wav {expected_reason}" in result.output
    assert read_files(content) == expected_files


def test_unmatched_file_is_named_and_skipped(directory, import_takes):
    write_take(directory / f"{THANKS_ID}.wav")
    write_take(directory / "mistyped.wav")

    output = import_takes().output

    assert "mistyped.wav: no spoken item" in output
    assert "1 recordings imported as 1 clips, 1 skipped" in output


def test_credit_is_required(directory, run_command):
    write_take(directory / f"{THANKS_ID}.wav")

    result = run_command("audio", "import", directory)

    assert result.exit_code == 1
    assert "--speaker" in result.output


def test_manifest_gives_text_and_credit(content, directory, import_takes):
    write_take(directory / "001.wav")
    manifest = "File;Text;Author;Licence\n001.wav;감사합니다;Lee Jun;CC0 1.0\n"
    (directory / "manifest.csv").write_text(manifest, encoding="utf-8")

    import_takes()

    credit = load_clip(content).clip.credit
    assert (credit.speaker, credit.license) == ("Lee Jun", "CC0 1.0")


def test_recording_is_served_after_the_content_import(client, content, directory, import_takes):
    content.import_all()
    write_take(directory / f"{THANKS_ID}.wav")
    import_takes()

    content.import_all()

    clip = client.get("/content/pack").json()["clips"][0]
    assert clip["origin"] == "human"
    assert client.get(f"/audio/{clip['checksum']}.mp3").content == load_clip(content).data


def test_script_omits_recorded_lines(directory, import_takes, run_command, tmp_path):
    write_take(directory / f"{THANKS_ID}.wav")
    import_takes()

    run_command("audio", "export-script", tmp_path / "script.csv")

    [row] = read_table(tmp_path / "script.csv", ["file", "text", "meaning"])
    assert list(row.cells.values()) == [f"{PRICE_ID}.wav", "이거 얼마예요?", "How much is this?"]


def test_synthesis_keeps_an_outdated_recording(content, directory, import_takes, run_command):
    write_take(directory / f"{THANKS_ID}.wav")
    import_takes()
    add_phrases(content, ko="고마워요", pronounced="고마워요")

    run_command("audio", "synthesize")

    assert load_clip(content).clip.origin == "human"
    assert "import a new recording" in list_problems(content, "audio")[0]
