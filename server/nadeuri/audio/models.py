from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class ClipRow(SQLModel, table=True):
    """`record` is a Clip. `data` is its MP3 file, so both change in one transaction."""

    __tablename__ = "audio_clip"

    id: str = Field(primary_key=True)
    checksum: str = Field(index=True)
    record: dict[str, Any] = Field(sa_type=JSONB)
    data: bytes
