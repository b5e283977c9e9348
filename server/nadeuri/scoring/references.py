"""Pairs a phrase's clip with a cohort: other utterances in the same voice."""

import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO
from itertools import islice, permutations

import numpy as np
from rapidfuzz.distance import Levenshtein

from nadeuri.audio.codec import FloatArray, decode_audio
from nadeuri.audio.files import EncodedClip
from nadeuri.audio.mastering import INPUT_FORMATS, MAX_INPUT_SECONDS
from nadeuri.audio.records import Clip, ClipOrigin
from nadeuri.scoring.features import SAMPLE_RATE_HZ, compute_features, extract_speech

COHORT_SIZE = 20
MAX_TEXT_SIMILARITY = 0.6
SHUFFLED_SEGMENT_COUNT = 5
# One entry takes about 15 KB.
FEATURE_CACHE_SIZE = 2048


@dataclass(frozen=True)
class Reference:
    origin: ClipOrigin
    features: FloatArray
    cohort_features: list[FloatArray]


def build_reference(original: EncodedClip, candidates: Iterable[EncodedClip]) -> Reference:
    features = load_features(original.data)
    cohort_features = [load_features(data) for _, data in select_cohort(original.clip, candidates)]
    # A speaker with few recordings has too few other utterances, so the clip supplies the rest.
    cohort_features += islice(_iterate_shuffled(features), COHORT_SIZE - len(cohort_features))
    return Reference(original.clip.origin, features, cohort_features)


def select_cohort(original: Clip, candidates: Iterable[EncodedClip]) -> list[EncodedClip]:
    """Return the clips closest in length that have the voice of `original` but other words."""
    # In a cohort of another voice, resembling the speaker would count as saying the phrase.
    speaker = _get_speaker(original)
    clips_by_text = {
        candidate.clip.pronounced: candidate
        for candidate in candidates
        if _get_speaker(candidate.clip) == speaker
    }
    nearest_clips = sorted(
        clips_by_text.values(),
        key=lambda candidate: abs(candidate.clip.duration_ms - original.duration_ms),
    )
    distinct_clips = (
        candidate
        for candidate in nearest_clips
        if not are_texts_similar(candidate.clip.pronounced, original.pronounced)
    )
    return list(islice(distinct_clips, COHORT_SIZE))


def are_texts_similar(first_text: str, second_text: str) -> bool:
    similarity = Levenshtein.normalized_similarity(first_text, second_text, processor=_split_jamo)
    return similarity >= MAX_TEXT_SIMILARITY


def _split_jamo(text: str) -> str:
    return unicodedata.normalize("NFD", "".join(filter(str.isalpha, text)))


def _get_speaker(clip: Clip) -> str | None:
    return clip.credit.speaker if clip.credit else None


@lru_cache(maxsize=FEATURE_CACHE_SIZE)
def load_features(data: bytes) -> FloatArray:
    samples = decode_audio(BytesIO(data), INPUT_FORMATS, SAMPLE_RATE_HZ, MAX_INPUT_SECONDS)
    return compute_features(extract_speech(samples))


def _iterate_shuffled(features: FloatArray) -> Iterator[FloatArray]:
    """Yield `features` with its segments reordered so that none keeps its position."""
    segments = np.array_split(features, SHUFFLED_SEGMENT_COUNT)
    for order in permutations(reversed(range(SHUFFLED_SEGMENT_COUNT))):
        if all(index != position for position, index in enumerate(order)):
            yield np.concatenate([segments[index] for index in order])
