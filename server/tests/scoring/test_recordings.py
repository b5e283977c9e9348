from contextlib import suppress
from functools import cache
from io import BytesIO

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from dev.recordings import build_recording, decode_clip, encode_recording
from nadeuri.audio import codec
from nadeuri.scoring import errors
from nadeuri.scoring.features import SAMPLE_RATE_HZ, compute_features
from nadeuri.scoring.recordings import decode_recording, extract_clear_speech
from tests.learning.factories import PRICE_ID, get_shipped_clip


@cache
def encode_phrase(extension):
    return encode_recording(decode_clip(get_shipped_clip(PRICE_ID).data), extension)


@pytest.mark.parametrize(
    "playlist",
    [
        "ffconcat version 1.0\nfile take.wav\n",
        "#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\ntake.wav\n#EXT-X-ENDLIST\n",
    ],
)
def test_playlist_of_a_valid_file_is_refused(playlist, tmp_path, monkeypatch):
    (tmp_path / "take.wav").write_bytes(encode_phrase("wav"))
    monkeypatch.chdir(tmp_path)

    with pytest.raises(errors.UnreadableRecordingError):
        decode_recording(BytesIO(playlist.encode()))


def test_long_audio_in_a_small_file_is_not_decoded_to_its_end(monkeypatch):
    data = encode_recording(np.zeros(60 * SAMPLE_RATE_HZ, np.float32), "m4a")
    sample_counts = []
    get_samples = codec._get_samples

    def count_samples(frame):
        sample_counts.append(frame.samples)
        return get_samples(frame)

    monkeypatch.setattr(codec, "_get_samples", count_samples)

    with pytest.raises(errors.RecordingTooLongError):
        decode_recording(BytesIO(data))
    assert sum(sample_counts) < 11 * SAMPLE_RATE_HZ


def test_speech_in_heavy_noise_is_rejected():
    samples = build_recording(decode_clip(get_shipped_clip(PRICE_ID).data), 3, noise_amplitude=0.12)

    with pytest.raises(errors.TooNoisyError):
        extract_clear_speech(samples)


@given(
    extension=st.sampled_from(["m4a", "webm", "wav"]),
    # Headers are at the start of a file or, in M4A, at its end.
    replacements=st.dictionaries(st.integers(-1_000, 600), st.integers(0, 255), max_size=20),
    length=st.none() | st.integers(0, 20_000),
)
def test_corrupt_file_is_rejected_or_gives_finite_features(extension, replacements, length):
    data = bytearray(encode_phrase(extension))
    for index, value in replacements.items():
        data[index] = value

    with suppress(errors.RejectedRecordingError):
        speech = extract_clear_speech(decode_recording(BytesIO(data[:length])))
        assert np.isfinite(compute_features(speech)).all()
