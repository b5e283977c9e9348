"""The records of content/audio/clips.json."""

from enum import StrEnum
from typing import Annotated, Self

from pydantic import ConfigDict, PositiveInt, StringConstraints, model_validator

from nadeuri.core.schemas import ContentModel, LongText, RequiredText, Slug
from nadeuri.learning.records import KoreanText

CHECKSUM_LENGTH = 16
PEAK_COUNT = 40

Checksum = Annotated[str, StringConstraints(pattern=rf"^[0-9a-f]{{{CHECKSUM_LENGTH}}}$")]
Peaks = Annotated[str, StringConstraints(pattern=rf"^[0-9a-f]{{{PEAK_COUNT}}}$")]


class ClipOrigin(StrEnum):
    HUMAN = "human"
    SYNTHETIC = "synthetic"


class ClipCredit(ContentModel):
    # The app reads clips.json with these types, and the file omits defaults.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    speaker: RequiredText
    license: RequiredText
    source_url: LongText | None = None


class Clip(ContentModel):
    """`pronounced` is the text that the clip says; `peaks` has one hexadecimal digit per bar."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    id: Slug
    origin: ClipOrigin
    pronounced: KoreanText
    checksum: Checksum
    byte_count: PositiveInt
    duration_ms: PositiveInt
    peaks: Peaks
    credit: ClipCredit | None = None

    @model_validator(mode="after")
    def validate_credit(self) -> Self:
        if (self.origin == ClipOrigin.HUMAN) != (self.credit is not None):
            raise ValueError("credit is required for origin=human and allowed for no other origin")
        return self
