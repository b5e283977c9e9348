from sqlmodel import Session

from nadeuri.audio.files import (
    CLIP_DIRECTORY,
    INDEX_FILE,
    get_clip_file,
    load_clips,
    load_intact_clips,
)
from nadeuri.audio.models import ClipRow
from nadeuri.audio.records import ClipOrigin
from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.content.source import ContentSource
from nadeuri.learning.files import load_curriculum

DOMAINS = (Domain.AUDIO,)
MAX_BUNDLE_BYTES = 8_000_000
REMEDIES = {
    ClipOrigin.SYNTHETIC: "run `nadeuri audio synthesize`",
    ClipOrigin.HUMAN: "import a new recording, or delete its file and synthesize it",
}


def check_content(source: ContentSource) -> None:
    _check_coverage(source)
    _check_files(source)
    _check_bundle(source)


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    texts = _get_pronounced_texts(source)
    rows = [
        ClipRow(id=clip.id, checksum=clip.checksum, record=clip.model_dump(mode="json"), data=data)
        for clip, data in load_intact_clips(source).values()
        if clip.pronounced == texts.get(clip.id)
    ]
    return [sync_rows(session, ClipRow, rows)]


def _get_pronounced_texts(source: ContentSource) -> dict[str, str]:
    return {item.id: item.pronounced for item in load_curriculum(source).iterate_spoken_items()}


def _check_coverage(source: ContentSource) -> None:
    """Report missing and outdated clips. The import proceeds without them."""
    texts = _get_pronounced_texts(source)
    clips = load_clips(source)
    for item_id in sorted(texts.keys() - clips.keys()):
        message = f"the clip is missing; {REMEDIES[ClipOrigin.SYNTHETIC]}"
        source.report_problem(INDEX_FILE, item_id, None, message, blocks_import=False)
    for clip in clips.values():
        if clip.pronounced != texts.get(clip.id):
            message = f"no spoken item has this id and text; {REMEDIES[clip.origin]}"
            source.report_problem(INDEX_FILE, clip.id, "pronounced", message, blocks_import=False)


def _check_files(source: ContentSource) -> None:
    clips = load_clips(source)
    for clip_id in sorted(clips.keys() - load_intact_clips(source).keys()):
        message = f"the file is missing or altered; {REMEDIES[clips[clip_id].origin]}"
        source.report_problem(get_clip_file(clip_id), None, None, message)
    indexed_files = set(map(get_clip_file, clips))
    for file in source.list_files(f"{CLIP_DIRECTORY}/*.mp3"):
        if file not in indexed_files:
            message = f"is not in {INDEX_FILE}; add recordings with `nadeuri audio import`"
            source.report_problem(file, None, None, message, blocks_import=False)


def _check_bundle(source: ContentSource) -> None:
    """Report what would break the app's build but not the server."""
    clips = load_clips(source)
    byte_count = sum(clip.byte_count for clip in clips.values())
    if byte_count > MAX_BUNDLE_BYTES:
        message = f"byte_count={byte_count} exceeds MAX_BUNDLE_BYTES={MAX_BUNDLE_BYTES}"
        source.report_problem(INDEX_FILE, None, None, message, blocks_import=False)
    first_ids: dict[str, str] = {}
    for clip_id in clips:
        if (first_id := first_ids.setdefault(clip_id.replace("-", ""), clip_id)) != clip_id:
            message = f"differs from {first_id} only by hyphens, which Android resource names omit"
            source.report_problem(INDEX_FILE, clip_id, "id", message, blocks_import=False)
