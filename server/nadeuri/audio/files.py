"""Reads and writes content/audio/: the index clips.json, and one MP3 file per spoken item."""

from collections.abc import Collection, Sequence
from hashlib import sha256
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from nadeuri.audio.records import CHECKSUM_LENGTH, Clip
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.content.text_files import write_json_file

INDEX_FILE = "audio/clips.json"
CLIP_DIRECTORY = "audio/clips"


class EncodedClip(NamedTuple):
    clip: Clip
    data: bytes


def get_clip_file(clip_id: str) -> str:
    return f"{CLIP_DIRECTORY}/{clip_id}.mp3"


def compute_checksum(data: bytes) -> str:
    return sha256(data).hexdigest()[:CHECKSUM_LENGTH]


@cache_by_source
def load_clips(source: ContentSource) -> dict[str, Clip]:
    clips = source.read_records(INDEX_FILE, Clip)
    source.check_unique_ids((INDEX_FILE, clip.id) for clip in clips)
    return {clip.id: clip for clip in clips}


@cache_by_source
def load_intact_clips(source: ContentSource) -> dict[str, EncodedClip]:
    """Return the clips whose file exists and has the indexed checksum, keyed by id."""
    intact_clips = {}
    for clip in load_clips(source).values():
        path = source.directory / get_clip_file(clip.id)
        data = path.read_bytes() if path.is_file() else b""
        if (compute_checksum(data), len(data)) == (clip.checksum, clip.byte_count):
            intact_clips[clip.id] = EncodedClip(clip, data)
    return intact_clips


def write_clips(
    source: ContentSource, new_clips: Sequence[EncodedClip], removed_ids: Collection[str] = ()
) -> None:
    """Add or replace `new_clips`. All files are staged first, so a full disk changes nothing."""
    clips = load_clips(source) | {clip.id: clip for clip, _ in new_clips}
    records = [
        clips[clip_id].model_dump(mode="json", exclude_defaults=True)
        for clip_id in sorted(clips.keys() - set(removed_ids))
    ]
    (source.directory / CLIP_DIRECTORY).mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=source.directory, prefix=".staging-") as directory_name:
        staging_directory = Path(directory_name)
        (staging_directory / CLIP_DIRECTORY).mkdir(parents=True)
        for clip, data in new_clips:
            (staging_directory / get_clip_file(clip.id)).write_bytes(data)
        write_json_file(staging_directory / INDEX_FILE, records)
        for file in [*(get_clip_file(clip.id) for clip, _ in new_clips), INDEX_FILE]:
            (staging_directory / file).replace(source.directory / file)
    for clip_id in removed_ids:
        (source.directory / get_clip_file(clip_id)).unlink(missing_ok=True)
