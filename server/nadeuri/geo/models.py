from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class ProvinceRow(SQLModel, table=True):
    """`record` is a ProvinceRecord, which is read whole."""

    __tablename__ = "geo_province"

    id: str = Field(primary_key=True)
    record: dict[str, Any] = Field(sa_type=JSONB)


class ForeignTerritoryRow(SQLModel, table=True):
    """The single row holds the area in which a point is abroad."""

    __tablename__ = "geo_foreign_territory"

    id: int = Field(default=1, primary_key=True)
    geometry_wkb: bytes


class BoundaryRow(SQLModel, table=True):
    """A neighborhood's polygon. Only `nadeuri geo import` writes this table."""

    __tablename__ = "geo_boundary"

    address_ko: str = Field(primary_key=True)
    geometry_wkb: bytes


class SpotRow(SQLModel, table=True):
    """A named point outside the place catalog. Only `nadeuri geo import` writes this table."""

    __tablename__ = "geo_spot"

    id: str = Field(primary_key=True)
    type_id: str
    name_ko: str
    names: dict[str, str] = Field(sa_type=JSONB)
    address_ko: str
    lat: float
    lng: float
