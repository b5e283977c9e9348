from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class ContentVersion(SQLModel, table=True):
    """A single row, replaced by every import that changes content."""

    __tablename__ = "content_version"

    version: UUID = Field(primary_key=True)


class ContentText(SQLModel, table=True):
    """The text of one record, as {language: {field: text}}."""

    __tablename__ = "content_text"

    domain: str = Field(primary_key=True)
    record_id: str = Field(primary_key=True)
    translations: dict[str, dict[str, str]] = Field(sa_type=JSONB)
