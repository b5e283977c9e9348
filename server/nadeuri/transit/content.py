"""The bundled GTFS feed in content/transit."""

from sqlmodel import Session

from nadeuri.content.domains import Domain
from nadeuri.content.rows import TableChanges
from nadeuri.content.source import ContentSource, cache_by_source
from nadeuri.core.errors import InputFileError
from nadeuri.transit.feed import Feed
from nadeuri.transit.gtfs.reader import read_gtfs
from nadeuri.transit.storage import BUNDLED_FEED_NAME, delete_feed, save_feed

DOMAINS = (Domain.TRANSIT,)


@cache_by_source
def load_content(source: ContentSource) -> Feed | None:
    if not source.list_files(f"{Domain.TRANSIT}/*.txt"):
        return None
    try:
        return read_gtfs(source.directory / Domain.TRANSIT)
    except InputFileError as error:
        source.report_problem(Domain.TRANSIT, None, None, str(error))
        return None


def check_content(source: ContentSource) -> None:
    load_content(source)


def import_content(session: Session, source: ContentSource) -> list[TableChanges]:
    feed = load_content(source)
    if feed is None:
        return [delete_feed(session, BUNDLED_FEED_NAME)]
    return [save_feed(session, BUNDLED_FEED_NAME, feed)]
