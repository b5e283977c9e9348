from collections.abc import Mapping
from dataclasses import dataclass
from typing import BinaryIO

from sqlmodel import Session, col, select

from nadeuri.audio.files import EncodedClip
from nadeuri.audio.models import ClipRow
from nadeuri.audio.records import Clip
from nadeuri.content.cache import cache_by_content_version
from nadeuri.learning.catalog import get_curriculum
from nadeuri.scoring.errors import PhraseNotFoundError
from nadeuri.scoring.recordings import decode_recording, extract_clear_speech
from nadeuri.scoring.references import build_reference
from nadeuri.scoring.schemas import PronunciationScore
from nadeuri.scoring.scorer import compute_margin, convert_margin_to_score


@dataclass(frozen=True)
class ClipIndex:
    """Only phrases are scored. The other clips serve in cohorts."""

    clips: Mapping[str, EncodedClip]
    phrase_ids: frozenset[str]


@cache_by_content_version
def get_clip_index(session: Session) -> ClipIndex:
    rows = session.exec(select(ClipRow).order_by(col(ClipRow.id)))
    clips = {row.id: EncodedClip(Clip.model_validate(row.record), row.data) for row in rows}
    phrases = get_curriculum(session).list_phrases()
    return ClipIndex(clips, frozenset(phrase.id for phrase in phrases if phrase.id in clips))


def score_recording(index: ClipIndex, phrase_id: str, file: BinaryIO) -> PronunciationScore:
    if phrase_id not in index.phrase_ids:
        raise PhraseNotFoundError(f"No phrase with a clip has phrase_id={phrase_id!r}")
    speech = extract_clear_speech(decode_recording(file))
    reference = build_reference(index.clips[phrase_id], index.clips.values())
    score = convert_margin_to_score(compute_margin(speech, reference), reference.origin)
    return PronunciationScore(score=score, reference_kind=reference.origin)
