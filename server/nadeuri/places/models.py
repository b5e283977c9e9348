from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class PlaceRow(SQLModel, table=True):
    """Rows are archived and never deleted. `record` is a PlaceRecord, which is read whole."""

    __tablename__ = "place"

    id: str = Field(primary_key=True)
    region: str
    record: dict[str, Any] = Field(sa_type=JSONB)
