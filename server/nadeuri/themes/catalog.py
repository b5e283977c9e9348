"""All collections in memory, keyed by id, in the order of their content files."""

from collections.abc import Mapping

from sqlmodel import Session, col, select

from nadeuri.content.cache import cache_by_content_version
from nadeuri.themes.models import SignatureRouteRow, ThemeRow
from nadeuri.themes.records import RouteRecord, ThemeRecord


@cache_by_content_version
def get_theme_records(session: Session) -> Mapping[str, ThemeRecord]:
    rows = session.exec(select(ThemeRow).order_by(col(ThemeRow.sort_index)))
    return {row.id: ThemeRecord.model_validate(row.record) for row in rows}


@cache_by_content_version
def get_route_records(session: Session) -> Mapping[str, RouteRecord]:
    rows = session.exec(select(SignatureRouteRow).order_by(col(SignatureRouteRow.sort_index)))
    return {row.id: RouteRecord.model_validate(row.record) for row in rows}
