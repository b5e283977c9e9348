"""Scores how much closer an attempt is to its reference than to other phrases."""

import math

import numpy as np

from nadeuri.audio.records import ClipOrigin
from nadeuri.scoring.alignment import compute_distances
from nadeuri.scoring.features import SpeechSpectra, compute_features
from nadeuri.scoring.references import Reference

WARP_FACTORS = (0.76, 0.83, 0.91, 1.0, 1.1, 1.2, 1.32)
FRAMES_PER_ALIGNMENT_STEP = 2
MIN_ALIGNMENT_FRAME_COUNT = 12
MAX_DURATION_RATIO = 2.5
FULL_WEIGHT_FRAME_COUNT = 80
NATIVE_SCORE = 90
# The typical margin of a fluent speaker, as measured by benchmarks.scoring_accuracy.
NATIVE_MARGINS = {ClipOrigin.HUMAN: 0.4, ClipOrigin.SYNTHETIC: 0.2}


def compute_margin(speech: SpeechSpectra, reference: Reference) -> float:
    """Return 1 for the reference itself, and about 0 for unrelated speech."""
    attempts = [compute_features(speech, warp_factor) for warp_factor in WARP_FACTORS]
    frame_count = max(
        len(reference.features) // FRAMES_PER_ALIGNMENT_STEP, MIN_ALIGNMENT_FRAME_COUNT
    )
    references = [reference.features, *reference.cohort_features]
    distances = compute_distances(attempts, references, frame_count).min(axis=1)
    margin = float(1 - distances[0] / distances[1:].mean())
    return margin * _compute_length_weight(len(speech.powers), len(reference.features))


def convert_margin_to_score(margin: float, origin: ClipOrigin) -> int:
    return round(
        float(np.interp(margin / NATIVE_MARGINS[origin], (0, 1, 2), (0, NATIVE_SCORE, 100)))
    )


def _compute_length_weight(attempt_frame_count: int, reference_frame_count: int) -> float:
    # The alignment ignores duration, so it could match a whole sentence to one syllable.
    shorter_count, longer_count = sorted([attempt_frame_count, reference_frame_count])
    duration_weight = min(1, MAX_DURATION_RATIO * shorter_count / longer_count) ** 2
    # A mean over fewer frames varies more, which inflates the margins of short words.
    return duration_weight * min(1, math.sqrt(reference_frame_count / FULL_WEIGHT_FRAME_COUNT))
