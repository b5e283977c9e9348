"""Turns a recording or the synthesizer's output into a trimmed, levelled and encoded clip."""

from typing import BinaryIO

import numpy as np

from nadeuri.audio.codec import (
    AudioFormats,
    FloatArray,
    UnreadableAudioError,
    decode_audio,
    encode_mp3,
)
from nadeuri.audio.files import EncodedClip, compute_checksum
from nadeuri.audio.levels import (
    MIN_SPEECH_PEAK_DB,
    NOISE_PERCENTILE,
    convert_to_decibels,
    get_speech_threshold_db,
)
from nadeuri.audio.records import PEAK_COUNT, Clip, ClipCredit, ClipOrigin
from nadeuri.learning.records import SpokenItem

INPUT_FORMATS = AudioFormats(
    description="WAV, AIFF, CAF, FLAC, MP3, AAC, M4A, Ogg, WebM or WMA audio",
    demuxers=("wav", "aiff", "caf", "flac", "mp3", "aac", "m4a", "ogg", "webm", "asf"),
)
MAX_INPUT_SECONDS = 60
MIN_SPEECH_SECONDS = 0.1
# A learner's attempt, which is at most 10 s long, must be able to match the clip.
MAX_SPEECH_SECONDS = 10
SAMPLE_RATE_HZ = 22_050
BITS_PER_SECOND = {ClipOrigin.HUMAN: 32_000, ClipOrigin.SYNTHETIC: 24_000}
BLOCK_SAMPLE_COUNT = round(0.02 * SAMPLE_RATE_HZ)
# The weakest consonants are about this far below the loudest vowel.
SPEECH_RANGE_DB = 35
# Keeps the weak onset and decay that lie below the speech threshold.
MARGIN_SAMPLE_COUNT = round(0.06 * SAMPLE_RATE_HZ)
FADE_SAMPLE_COUNT = round(0.01 * SAMPLE_RATE_HZ)
TARGET_RMS_AMPLITUDE = 0.12
MAX_PEAK_AMPLITUDE = 0.85
MAX_PEAK_LEVEL = 0xF


def build_clip(item: SpokenItem, file: BinaryIO, credit: ClipCredit | None) -> EncodedClip:
    """Build the clip of `item`. A `credit` of None marks it as synthetic."""
    origin = ClipOrigin.HUMAN if credit else ClipOrigin.SYNTHETIC
    samples = decode_audio(file, INPUT_FORMATS, SAMPLE_RATE_HZ, MAX_INPUT_SECONDS)
    samples = _normalize_level(_trim_silence(samples))
    data = encode_mp3(samples, SAMPLE_RATE_HZ, BITS_PER_SECOND[origin])
    clip = Clip(
        id=item.id,
        origin=origin,
        pronounced=item.pronounced,
        checksum=compute_checksum(data),
        byte_count=len(data),
        duration_ms=round(1000 * len(samples) / SAMPLE_RATE_HZ),
        peaks=_encode_peaks(samples),
        credit=credit,
    )
    return EncodedClip(clip, data)


def _find_speech(samples: FloatArray) -> slice:
    block_count = len(samples) // BLOCK_SAMPLE_COUNT
    blocks = samples[: block_count * BLOCK_SAMPLE_COUNT].reshape(block_count, BLOCK_SAMPLE_COUNT)
    # The variance is the power without a microphone's DC offset.
    levels_db = convert_to_decibels(blocks.var(axis=1))
    if not np.any(levels_db >= MIN_SPEECH_PEAK_DB):
        raise UnreadableAudioError(f"is silent: no level reaches {MIN_SPEECH_PEAK_DB} dB")
    noise_db = float(np.percentile(levels_db, NOISE_PERCENTILE))
    threshold_db = get_speech_threshold_db(float(levels_db.max()), noise_db, SPEECH_RANGE_DB)
    indexes = np.flatnonzero(levels_db >= threshold_db)
    return slice(indexes[0] * BLOCK_SAMPLE_COUNT, (indexes[-1] + 1) * BLOCK_SAMPLE_COUNT)


def _trim_silence(samples: FloatArray) -> FloatArray:
    speech = _find_speech(samples)
    speech_seconds = (speech.stop - speech.start) / SAMPLE_RATE_HZ
    if not MIN_SPEECH_SECONDS <= speech_seconds <= MAX_SPEECH_SECONDS:
        raise UnreadableAudioError(
            f"has speech_seconds={speech_seconds:.2f}, "
            f"outside {MIN_SPEECH_SECONDS}..{MAX_SPEECH_SECONDS}"
        )
    padded = np.pad(samples - samples.mean(), MARGIN_SAMPLE_COUNT)
    trimmed: FloatArray = padded[speech.start : speech.stop + 2 * MARGIN_SAMPLE_COUNT]
    fade_in = np.linspace(0, 1, FADE_SAMPLE_COUNT)
    trimmed[:FADE_SAMPLE_COUNT] *= fade_in
    trimmed[-FADE_SAMPLE_COUNT:] *= fade_in[::-1]
    return trimmed


def _normalize_level(samples: FloatArray) -> FloatArray:
    rms_amplitude = samples[MARGIN_SAMPLE_COUNT:-MARGIN_SAMPLE_COUNT].std()
    gain = min(TARGET_RMS_AMPLITUDE / rms_amplitude, MAX_PEAK_AMPLITUDE / np.abs(samples).max())
    return samples * np.float32(gain)


def _encode_peaks(samples: FloatArray) -> str:
    peaks = [float(np.abs(bar).max()) for bar in np.array_split(samples, PEAK_COUNT)]
    return "".join(f"{round(MAX_PEAK_LEVEL * peak / max(peaks)):x}" for peak in peaks)
