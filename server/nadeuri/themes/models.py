from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class CollectionRow(SQLModel):
    """`sort_index` is the record's index in its content file."""

    id: str = Field(primary_key=True)
    sort_index: int
    record: dict[str, Any] = Field(sa_type=JSONB)


class ThemeRow(CollectionRow, table=True):
    __tablename__ = "theme"


class SignatureRouteRow(CollectionRow, table=True):
    __tablename__ = "signature_route"
