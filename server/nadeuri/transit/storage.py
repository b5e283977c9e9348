"""Named feeds in PostgreSQL. Saving one feed never touches another."""

from dataclasses import asdict

from pydantic import TypeAdapter
from sqlalchemy import select as select_columns
from sqlmodel import Session, col, func, select

from nadeuri.content.models import ContentVersion
from nadeuri.content.rows import TableChanges, sync_rows
from nadeuri.transit.feed import Feed, Route, Stop, Transfer
from nadeuri.transit.models import (
    FeedMember,
    TransitFeedRow,
    TransitRouteRow,
    TransitStopRow,
    TransitTransferRow,
)

BUNDLED_FEED_NAME = "bundled"

_ROUTE_ADAPTER = TypeAdapter(Route)


def save_feed(session: Session, name: str, feed: Feed) -> list[TableChanges]:
    """Replace the feed called `name`. The bundled feed ranks lowest, the latest other highest."""
    # The row lock serializes concurrent imports of one feed.
    session.get(TransitFeedRow, name, with_for_update=True)
    feed_row = TransitFeedRow(name=name, priority=_choose_priority(session, name))
    changes = [sync_rows(session, TransitFeedRow, [feed_row], col(TransitFeedRow.name) == name)]
    for model, rows in _build_rows(name, feed).items():
        changes.append(sync_rows(session, model, rows, col(model.feed_name) == name))
    return changes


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
    return sync_rows(session, TransitFeedRow, [], col(TransitFeedRow.name) == name)


def _choose_priority(session: Session, name: str) -> int:
    if name == BUNDLED_FEED_NAME:
        return 0
    statement = select(func.max(TransitFeedRow.priority)).where(TransitFeedRow.name != name)
    return (session.exec(statement).one() or 0) + 1


def _build_rows(name: str, feed: Feed) -> dict[type[FeedMember], list[FeedMember]]:
    return {
        TransitStopRow: [
            TransitStopRow(feed_name=name, **asdict(stop)) for stop in feed.stops.values()
        ],
        TransitRouteRow: [
            TransitRouteRow(
                feed_name=name, id=route.id, record=_ROUTE_ADAPTER.dump_python(route, mode="json")
            )
            for route in feed.routes.values()
        ],
        TransitTransferRow: [
            TransitTransferRow(feed_name=name, **asdict(transfer)) for transfer in feed.transfers
        ],
    }


def _load_feed(session: Session, name: str) -> Feed:
    # Plain tuples: an ORM object per stop would triple the loading time.
    stop_rows = session.connection().execute(
        select_columns(TransitStopRow).filter_by(feed_name=name).order_by(col(TransitStopRow.id))
    )
    route_rows = session.exec(
        select(TransitRouteRow).filter_by(feed_name=name).order_by(col(TransitRouteRow.id))
    )
    transfer_rows = session.exec(select(TransitTransferRow).filter_by(feed_name=name))
    return Feed(
        {row.id: Stop(row.id, row.name_ko, row.lat, row.lng, row.names) for row in stop_rows},
        {row.id: _ROUTE_ADAPTER.validate_python(row.record) for row in route_rows},
        [Transfer(row.from_stop_id, row.to_stop_id, row.seconds) for row in transfer_rows],
    )
