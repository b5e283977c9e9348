"""Invariants on altered clips. benchmarks.scoring_accuracy measures accuracy on human speech."""

from statistics import median

import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from scipy.signal import resample

from dev.recordings import build_recording, decode_clip
from nadeuri.audio.files import load_intact_clips
from nadeuri.audio.records import ClipCredit, ClipOrigin
from nadeuri.learning.files import load_curriculum
from nadeuri.scoring.alignment import compute_distances
from nadeuri.scoring.recordings import extract_clear_speech
from nadeuri.scoring.references import COHORT_SIZE, build_reference, select_cohort
from nadeuri.scoring.scorer import compute_margin, convert_margin_to_score
from tests.learning.factories import PRICE_ID, SHIPPED_SOURCE, THANKS_ID, get_shipped_clip

ALTERATIONS = {
    "quiet": lambda speech: speech * 0.1,
    "clipped": lambda speech: (speech * 4).clip(-1, 1),
    "higher and faster": lambda speech: resample(speech, round(len(speech) / 1.25)),
    "lower and slower": lambda speech: resample(speech, round(len(speech) * 1.25)),
    "with a pause": lambda speech: np.insert(speech, len(speech) // 2, np.zeros(12_000)),
    "after a tap": lambda speech: np.concatenate(
        [np.tile([0.9, 0.9, -0.9], 50), np.zeros(8_000), speech]
    ),
}


def score_speech(speech):
    reference = build_reference(
        get_shipped_clip(PRICE_ID), load_intact_clips(SHIPPED_SOURCE).values()
    )
    margin = compute_margin(extract_clear_speech(build_recording(speech, 5)), reference)
    return convert_margin_to_score(margin, reference.origin)


def build_candidate(**overrides):
    candidate = get_shipped_clip(THANKS_ID)
    return candidate._replace(clip=candidate.clip.model_copy(update={"credit": None, **overrides}))


@pytest.mark.parametrize("alteration", ALTERATIONS)
def test_delivery_does_not_lower_the_score(alteration):
    speech = ALTERATIONS[alteration](decode_clip(get_shipped_clip(PRICE_ID).data))

    assert score_speech(speech) >= 90


def test_other_phrases_score_low():
    phrases = load_curriculum(SHIPPED_SOURCE).list_phrases()[::20]

    scores = [score_speech(decode_clip(get_shipped_clip(phrase.id).data)) for phrase in phrases]

    assert median(scores) < 15


def test_cohort_omits_near_identical_text():
    original = build_candidate(pronounced="이거 얼마예요?")
    similar, distinct = (
        build_candidate(pronounced=text) for text in ("저거 얼마예요?", "감사함니다")
    )

    assert select_cohort(original.clip, [original, similar, distinct]) == [distinct]


def test_cohort_omits_other_voices():
    recording = build_candidate(credit=ClipCredit(speaker="Kim", license="CC0"))

    assert select_cohort(build_candidate(pronounced="이거 얼마예요?").clip, [recording]) == []


def test_only_clip_of_a_speaker_gets_a_full_cohort():
    assert len(build_reference(get_shipped_clip(PRICE_ID), []).cohort_features) == COHORT_SIZE


def test_alignment_absorbs_local_speed_but_not_order():
    frames = np.eye(3, dtype=np.float32)
    reference = frames[[0, 0, 0, 1, 1, 1, 2, 2, 2]]
    attempts = [frames[[0, 0, 1, 1, 1, 1, 2, 2, 2]], reference[::-1]]

    [[retimed_distance, reversed_distance]] = compute_distances(attempts, [reference], 9)

    assert retimed_distance == 0
    assert reversed_distance > 0.5


@given(st.lists(st.floats(-5, 1), min_size=2, max_size=2).map(sorted), st.sampled_from(ClipOrigin))
def test_score_is_bounded_and_never_falls_as_the_margin_rises(margins, origin):
    lower_score, higher_score = (convert_margin_to_score(margin, origin) for margin in margins)

    assert 0 <= lower_score <= higher_score <= 100
