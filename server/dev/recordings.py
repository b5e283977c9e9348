"""Builds audio files like those that phones and studios record, for tests and benchmarks."""

from io import BytesIO

import av
import numpy as np

from nadeuri.audio.codec import FloatArray, decode_audio, write_samples
from nadeuri.audio.mastering import INPUT_FORMATS, MAX_INPUT_SECONDS
from nadeuri.scoring.features import SAMPLE_RATE_HZ

# The muxer, encoder, sample rate and channel layout of each file extension.
ENCODINGS = {
    "m4a": ("ipod", "aac", 44_100, "stereo"),
    "webm": ("webm", "libopus", 48_000, "stereo"),
    "wav": ("wav", "pcm_s16le", 48_000, "stereo"),
    "mp3": ("mp3", "mp3", 44_100, "mono"),
    "ogg": ("ogg", "libopus", 48_000, "stereo"),
    "flac": ("flac", "flac", 48_000, "stereo"),
    "aiff": ("aiff", "pcm_s16be", 44_100, "stereo"),
    "aac": ("adts", "aac", 44_100, "stereo"),
}


def decode_clip(data: bytes) -> FloatArray:
    return decode_audio(BytesIO(data), INPUT_FORMATS, SAMPLE_RATE_HZ, MAX_INPUT_SECONDS)


def build_recording(
    speech: FloatArray, seconds: float, noise_amplitude: float = 0.001
) -> FloatArray:
    """Center `speech` in `seconds` of seeded white noise, cutting off what does not fit."""
    sample_count = round(seconds * SAMPLE_RATE_HZ)
    samples = np.random.default_rng(0).normal(0, noise_amplitude, sample_count).astype(np.float32)
    start_index = max(sample_count - len(speech), 0) // 2
    samples[start_index : start_index + len(speech)] += speech[:sample_count]
    return samples


def encode_recording(samples: FloatArray, extension: str) -> bytes:
    muxer, encoder, sample_rate, layout = ENCODINGS[extension]
    output = BytesIO()
    with av.open(output, "w", format=muxer) as container:
        container.add_stream(encoder, rate=sample_rate, layout=layout)
        write_samples(container, samples, SAMPLE_RATE_HZ)
    return output.getvalue()
