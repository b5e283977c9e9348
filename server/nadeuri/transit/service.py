from sqlmodel import Session

from nadeuri.content.cache import cache_by_content_version
from nadeuri.core.enums import Language
from nadeuri.core.errors import NotFoundError
from nadeuri.transit.merging import merge_feeds
from nadeuri.transit.network import TransitNetwork
from nadeuri.transit.presentation import build_route_detail
from nadeuri.transit.route_index import RouteIndex
from nadeuri.transit.schemas import TransitRouteDetail
from nadeuri.transit.storage import load_feeds


class TransitRouteNotFoundError(NotFoundError):
    code = "transit_route_not_found"


@cache_by_content_version
def get_transit_network(session: Session) -> TransitNetwork:
    return TransitNetwork(merge_feeds(load_feeds(session)))


@cache_by_content_version
def get_route_index(session: Session) -> RouteIndex:
    return RouteIndex(get_transit_network(session))


def get_route_detail(session: Session, route_id: str, language: Language) -> TransitRouteDetail:
    feed = get_transit_network(session).feed
    if route_id not in feed.routes:
        raise TransitRouteNotFoundError(f"No transit route has id={route_id!r}")
    return build_route_detail(feed, feed.routes[route_id], language)
