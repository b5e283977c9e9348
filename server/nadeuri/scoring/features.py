"""Describes speech as cepstral frames that depend little on loudness, pitch or microphone."""

from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from scipy.fft import dct, rfft, rfftfreq
from scipy.ndimage import correlate1d, median_filter, uniform_filter1d

from nadeuri.audio.codec import FloatArray
from nadeuri.audio.levels import NOISE_PERCENTILE, convert_to_decibels, get_speech_threshold_db

SAMPLE_RATE_HZ = 16_000
WINDOW_SAMPLE_COUNT = 400
HOP_SAMPLE_COUNT = 160
FFT_LENGTH = 512
MIN_FREQUENCY_HZ = 100
MAX_FREQUENCY_HZ = 7_000
MEL_BAND_COUNT = 26
CEPSTRUM_LENGTH = 13
# Quieter frames are pauses, breath and reverberation, which differ between any two takes.
SPEECH_RANGE_DB = 25
# A median over this many frames removes a tap on the screen from the level contour.
CLICK_FILTER_FRAME_COUNT = 7
RESIDUAL_POWER_RATIO = 0.05
SPECTRAL_FLOOR_DB = -35
SMOOTHING_FRAME_COUNT = 3
DELTA_KERNEL = (-0.4, -0.2, 0, 0.2, 0.4)

_FREQUENCIES_HZ = rfftfreq(FFT_LENGTH, 1 / SAMPLE_RATE_HZ)
_IS_SPEECH_FREQUENCY = (_FREQUENCIES_HZ >= MIN_FREQUENCY_HZ) & (_FREQUENCIES_HZ <= MAX_FREQUENCY_HZ)
_WINDOW = np.hanning(WINDOW_SAMPLE_COUNT).astype(np.float32)
# Makes the sum of a frame's power spectrum equal its mean square.
_POWER_SCALE = 2 / (FFT_LENGTH * float(np.square(_WINDOW).sum()))
# Unweighted, loudness and spectral tilt outweigh the formants in a cosine distance.
_LIFTER = np.sqrt(np.arange(1, CEPSTRUM_LENGTH + 1, dtype=np.float32))


@dataclass(frozen=True)
class SpeechSpectra:
    """`powers` holds the denoised power spectrum of each frame of speech, without the pauses."""

    powers: FloatArray
    peak_db: float
    noise_db: float


def extract_speech(samples: FloatArray) -> SpeechSpectra:
    padded = np.pad(samples - samples.mean(), WINDOW_SAMPLE_COUNT // 2)
    frames = sliding_window_view(padded, WINDOW_SAMPLE_COUNT)[::HOP_SAMPLE_COUNT]
    powers = np.square(np.abs(rfft(frames * _WINDOW, FFT_LENGTH))) * _POWER_SCALE
    frame_levels_db = convert_to_decibels(powers[:, _IS_SPEECH_FREQUENCY].sum(axis=1))
    noise_db = float(np.percentile(frame_levels_db, NOISE_PERCENTILE, method="lower"))
    noise_powers = powers[frame_levels_db <= noise_db].mean(axis=0)

    levels_db = median_filter(frame_levels_db, CLICK_FILTER_FRAME_COUNT)
    peak_db = float(levels_db.max())
    speech = powers[levels_db >= get_speech_threshold_db(peak_db, noise_db, SPEECH_RANGE_DB)]
    denoised = np.maximum(speech - noise_powers, RESIDUAL_POWER_RATIO * speech)
    return SpeechSpectra(denoised, peak_db, noise_db)


def compute_features(speech: SpeechSpectra, warp_factor: float = 1) -> FloatArray:
    """Return one unit vector of MFCCs and deltas per frame of `speech`, which must hold sound."""
    # One product per frame stays on this thread. BLAS would spread a large one over all cores.
    band_powers = (speech.powers[:, np.newaxis] @ _build_filter_bank(warp_factor))[:, 0]
    log_powers = np.log(band_powers / band_powers.mean() + 10 ** (SPECTRAL_FLOOR_DB / 10))
    cepstra = dct(log_powers, norm="ortho")[:, :CEPSTRUM_LENGTH] * _LIFTER
    cepstra = uniform_filter1d(cepstra - cepstra.mean(axis=0), SMOOTHING_FRAME_COUNT, axis=0)
    features = np.hstack([cepstra, correlate1d(cepstra, DELTA_KERNEL, axis=0, mode="nearest")])
    norms = np.linalg.norm(features, axis=1, keepdims=True)
    return np.asarray(features / np.maximum(norms, np.finfo(np.float32).eps), np.float32)


@cache
def _build_filter_bank(warp_factor: float) -> FloatArray:
    """Return triangular mel filters, moved up by `warp_factor` for a shorter vocal tract."""
    low_mel, high_mel = _convert_to_mel(np.array([MIN_FREQUENCY_HZ, MAX_FREQUENCY_HZ]))
    edges_mel, spacing_mel = np.linspace(low_mel, high_mel, MEL_BAND_COUNT + 2, retstep=True)
    bins_mel = _convert_to_mel(np.asarray(_FREQUENCIES_HZ / warp_factor, np.float32))
    weights = 1 - np.abs(bins_mel[:, np.newaxis] - edges_mel[1:-1]) / spacing_mel
    return np.asarray(weights.clip(min=0), np.float32)


def _convert_to_mel(frequencies_hz: FloatArray) -> FloatArray:
    return 1127 * np.log1p(frequencies_hz / 700)
