from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class TransitFeedRow(SQLModel, table=True):
    """Where two feeds hold the same route, the higher `priority` wins."""

    __tablename__ = "transit_feed"

    name: str = Field(primary_key=True)
    priority: int


class FeedMember(SQLModel):
    feed_name: str = Field(primary_key=True, foreign_key="transit_feed.name", ondelete="CASCADE")


class TransitStopRow(FeedMember, table=True):
    __tablename__ = "transit_stop"

    id: str = Field(primary_key=True)
    name_ko: str
    lat: float
    lng: float
    names: dict[str, str] = Field(sa_type=JSONB)


class TransitRouteRow(FeedMember, table=True):
    """`record` is a Route with its patterns, which is read whole."""

    __tablename__ = "transit_route"

    id: str = Field(primary_key=True)
    record: dict[str, Any] = Field(sa_type=JSONB)


class TransitTransferRow(FeedMember, table=True):
    __tablename__ = "transit_transfer"

    from_stop_id: str = Field(primary_key=True)
    to_stop_id: str = Field(primary_key=True)
    seconds: int
