"""Tells speech from silence and noise by level. Levels are in dB relative to full scale."""

import numpy as np

from nadeuri.audio.codec import FloatArray

DIGITAL_SILENCE_DB = -120
MIN_SPEECH_PEAK_DB = -65
NOISE_PERCENTILE = 10
NOISE_CLEARANCE_DB = 6
# In a recording without pauses, the quietest blocks are speech and not noise.
MIN_SPEECH_RANGE_DB = 10


def convert_to_decibels(powers: FloatArray) -> FloatArray:
    return np.asarray(10 * np.log10(powers + 10 ** (DIGITAL_SILENCE_DB / 10)), np.float32)


def get_speech_threshold_db(peak_db: float, noise_db: float, speech_range_db: float) -> float:
    """Return the level `speech_range_db` below `peak_db`, raised to clear `noise_db`."""
    threshold_db = max(peak_db - speech_range_db, noise_db + NOISE_CLEARANCE_DB)
    return min(threshold_db, peak_db - MIN_SPEECH_RANGE_DB)
