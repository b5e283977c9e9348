"""Named feeds in PostgreSQL. Saving one feed never touches another."""

from collections.abc import Iterator, Mapping, Sequence
from typing import Any

from pydantic import TypeAdapter
from sqlalchemy import RowMapping
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col, delete, func, insert, select

from nadeuri.content.models import ContentVersion
from nadeuri.content.rows import TableChanges
from nadeuri.transit.feed import Feed, Route, Stop, Transfer
from nadeuri.transit.models import (
    FeedMember,
    TransitFeedRow,
    TransitRouteRow,
    TransitStopRow,
    TransitTransferRow,
)

BUNDLED_FEED_NAME = "bundled"
FEED_ADVISORY_LOCK_KEY = 0x67746673

_FEED_ADAPTER = TypeAdapter(Feed)
_ROUTE_ADAPTER = TypeAdapter(Route)


def save_feed(session: Session, name: str, feed: Feed) -> TableChanges:
    """Replace the feed called `name`. The bundled feed ranks lowest, the latest other highest."""
    # Serializes concurrent imports, which would otherwise insert the same rows.
    session.exec(select(func.pg_advisory_xact_lock(FEED_ADVISORY_LOCK_KEY)))
    if name == BUNDLED_FEED_NAME and _load_feed(session, name) == feed:
        return TableChanges(TransitFeedRow.__tablename__)
    replaced_count = delete_feed(session, name).removed_count
    highest_priority = session.exec(select(func.max(TransitFeedRow.priority))).one() or 0
    priority = 0 if name == BUNDLED_FEED_NAME else highest_priority + 1
    session.exec(insert(TransitFeedRow).values(name=name, priority=priority))
    data = _FEED_ADAPTER.dump_python(feed, mode="json")
    route_rows = [{"id": route_id, "record": record} for route_id, record in data["routes"].items()]
    _insert_rows(session, TransitStopRow, name, list(data["stops"].values()))
    _insert_rows(session, TransitRouteRow, name, route_rows)
    _insert_rows(session, TransitTransferRow, name, data["transfers"])
    return TableChanges(TransitFeedRow.__tablename__, 1 - replaced_count, replaced_count)


def load_feeds(session: Session) -> dict[str, Feed]:
    """Return every feed by name, lowest priority first."""
    statement = select(TransitFeedRow.name).order_by(col(TransitFeedRow.priority))
    while True:
        version = session.exec(select(ContentVersion.version)).one()
        feeds = {name: _load_feed(session, name) for name in session.exec(statement).all()}
        # An import that commits between these queries would pair new routes with old stops.
        if session.exec(select(ContentVersion.version)).one() == version:
            return feeds


def delete_feed(session: Session, name: str) -> TableChanges:
    result = session.exec(delete(TransitFeedRow).filter_by(name=name))
    return TableChanges(TransitFeedRow.__tablename__, removed_count=result.rowcount)


def _load_feed(session: Session, name: str) -> Feed:
    stops = {
        row["id"]: Stop(row["id"], row["name_ko"], row["lat"], row["lng"], row["names"])
        for row in _select_rows(session, TransitStopRow, name)
    }
    routes = {
        row["id"]: _ROUTE_ADAPTER.validate_python(row["record"])
        for row in _select_rows(session, TransitRouteRow, name)
    }
    transfers = (
        Transfer(row["from_stop_id"], row["to_stop_id"], row["seconds"])
        for row in _select_rows(session, TransitTransferRow, name)
    )
    return Feed(stops, routes, sorted(transfers))


# A feed has tens of thousands of stops, so these two functions create no ORM objects.
def _insert_rows(
    session: Session, model: type[FeedMember], name: str, rows: Sequence[Mapping[str, Any]]
) -> None:
    if rows:
        session.connection().execute(insert(model).values(feed_name=name), rows)


def _select_rows(session: Session, model: type[FeedMember], name: str) -> Iterator[RowMapping]:
    statement = select(model).filter_by(feed_name=name).order_by(*class_mapper(model).primary_key)
    return session.connection().execute(statement).mappings()
