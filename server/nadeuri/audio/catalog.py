"""Reads the imported clips."""

from collections.abc import Mapping

from sqlmodel import Session, col, select

from nadeuri.audio.models import ClipRow
from nadeuri.audio.records import Clip
from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.errors import NotFoundError

CLIP_PATH = "/audio/{checksum}.mp3"


@cache_by_content_version
def get_clips(session: Session) -> Mapping[str, Clip]:
    """Return each clip's record, keyed by the id of its spoken item."""
    rows = session.exec(select(ClipRow.id, ClipRow.record).order_by(col(ClipRow.id)))
    return {clip_id: Clip.model_validate(record) for clip_id, record in rows}


def get_clip_data(session: Session, checksum: str) -> bytes:
    data = session.exec(select(ClipRow.data).where(ClipRow.checksum == checksum)).first()
    if data is None:
        raise NotFoundError(f"No clip has checksum={checksum!r}")
    return data


def build_clip_url(clip: Clip | None) -> str | None:
    return CLIP_PATH.format(checksum=clip.checksum) if clip else None
