from pydantic import Field

from nadeuri.audio.records import ClipOrigin
from nadeuri.core.schemas import CamelModel


class PronunciationScore(CamelModel):
    """How closely the whole recording matches the phrase's clip. It judges no single sound."""

    score: int = Field(ge=0, le=100)
    reference_kind: ClipOrigin
