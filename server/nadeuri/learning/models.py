from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class CurriculumRow(SQLModel, table=True):
    """One record of the Curriculum field named `collection`."""

    __tablename__ = "curriculum_record"

    collection: str = Field(primary_key=True)
    id: str = Field(primary_key=True)
    sort_index: int
    record: dict[str, Any] = Field(sa_type=JSONB)


class ManifestRow(SQLModel, table=True):
    """At most one row, which identifies the imported state of the content that the app bundles."""

    __tablename__ = "content_manifest"

    version: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    digest: str
