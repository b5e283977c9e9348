"""Synthesizes a clip with espeak-ng for each spoken item that has no usable clip."""

import re
import subprocess
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import NamedTuple

from nadeuri.audio.files import (
    CLIP_DIRECTORY,
    EncodedClip,
    load_clips,
    load_intact_clips,
    write_clips,
)
from nadeuri.audio.mastering import build_clip
from nadeuri.audio.records import ClipOrigin
from nadeuri.content.source import ContentSource
from nadeuri.core.errors import InputFileError
from nadeuri.learning.files import load_curriculum
from nadeuri.learning.records import SpokenItem

WORDS_PER_MINUTE = 172
ESPEAK_COMMAND = ("espeak-ng", "-v", "ko", "-b", "1", "-s", str(WORDS_PER_MINUTE), "--stdout")
ESPEAK_TIMEOUT_SECONDS = 30
_WORD_INITIAL_TENSE_S = re.compile(r"\b(?=[싸-앃])")


class SynthesisResult(NamedTuple):
    synthesized_count: int
    removed_count: int


def synthesize_clips(source: ContentSource) -> SynthesisResult:
    """Bring the clips up to date. A recording's file is never replaced or removed."""
    items = {item.id: item for item in load_curriculum(source).iterate_spoken_items()}
    clips = load_clips(source)
    source.raise_blocking_problems()
    file_ids = {path.stem for path in (source.directory / CLIP_DIRECTORY).glob("*.mp3")}
    recording_ids = file_ids & {
        clip.id for clip in clips.values() if clip.origin == ClipOrigin.HUMAN
    }
    current_ids = {
        clip.id
        for clip, _ in load_intact_clips(source).values()
        if clip.id in items and clip.pronounced == items[clip.id].pronounced
    }
    pending_items = [items[item_id] for item_id in items.keys() - current_ids - recording_ids]
    removed_ids = clips.keys() - items.keys() - recording_ids
    with ThreadPoolExecutor() as executor:
        new_clips = list(executor.map(synthesize_clip, pending_items))
    write_clips(source, new_clips, removed_ids)
    return SynthesisResult(len(new_clips), len(removed_ids))


def run_espeak(text: str) -> bytes:
    """Return `text` spoken as a WAV file."""
    # espeak-ng renders ㅆ exactly as ㅅ. An extra s phoneme gives it its longer frication.
    espeak_input = _WORD_INITIAL_TENSE_S.sub("[[s]]", text)
    try:
        return subprocess.check_output(
            ESPEAK_COMMAND, input=espeak_input.encode(), timeout=ESPEAK_TIMEOUT_SECONDS
        )
    except (OSError, subprocess.SubprocessError) as error:
        raise InputFileError(f"Cannot run espeak-ng, which must be on PATH: {error}") from error


def synthesize_clip(item: SpokenItem) -> EncodedClip:
    # espeak-ng misses most sound changes, so it reads the pronounced spelling.
    return build_clip(item, BytesIO(run_espeak(item.pronounced)), credit=None)
