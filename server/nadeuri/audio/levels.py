"""Measures loudness over time, to find where a recording holds speech."""

from dataclasses import dataclass

import numpy as np

from nadeuri.audio.codec import FloatArray

BLOCK_SECONDS = 0.02
DIGITAL_SILENCE_DB = -100
# Speech into a phone at arm's length peaks near -30 dB of full scale.
MIN_SPEECH_PEAK_DB = -60
# The weakest consonants are about this far below the loudest vowel.
SPEECH_RANGE_DB = 35
NOISE_PERCENTILE = 10
NOISE_CLEARANCE_DB = 6
# In a recording without pauses, the quietest blocks are speech and not noise.
MIN_SPEECH_RANGE_DB = 10


@dataclass(frozen=True)
class Levels:
    """`block_levels_db` is the power, relative to full scale, of each `block_length` samples."""

    block_levels_db: FloatArray
    block_length: int

    @property
    def peak_db(self) -> float:
        return float(self.block_levels_db.max(initial=DIGITAL_SILENCE_DB))

    @property
    def is_silent(self) -> bool:
        return self.peak_db < MIN_SPEECH_PEAK_DB

    def find_speech(self) -> slice:
        """Return the samples from the first to the last block of speech. Requires sound."""
        noise_db = float(np.percentile(self.block_levels_db, NOISE_PERCENTILE))
        threshold_db = np.clip(
            noise_db + NOISE_CLEARANCE_DB,
            self.peak_db - SPEECH_RANGE_DB,
            self.peak_db - MIN_SPEECH_RANGE_DB,
        )
        indexes = np.flatnonzero(self.block_levels_db >= threshold_db)
        return slice(indexes[0] * self.block_length, (indexes[-1] + 1) * self.block_length)


def measure_levels(samples: FloatArray, sample_rate: int) -> Levels:
    block_length = round(BLOCK_SECONDS * sample_rate)
    blocks = samples[: len(samples) // block_length * block_length].reshape(-1, block_length)
    # The variance is the power without a microphone's DC offset.
    powers = blocks.var(axis=1) + 10 ** (DIGITAL_SILENCE_DB / 10)
    return Levels(10 * np.log10(powers), block_length)
