from typing import Annotated

from fastapi import APIRouter, Query

from nadeuri.core.database import SessionDep
from nadeuri.core.enums import Language
from nadeuri.core.schemas import Page, ShortText
from nadeuri.transit import service
from nadeuri.transit.schemas import TransitRouteDetail, TransitRouteQuery, TransitRouteSummary

router = APIRouter(prefix="/transit/routes", tags=["transit"])


@router.get("")
def list_transit_routes(
    query: Annotated[TransitRouteQuery, Query()], session: SessionDep
) -> Page[TransitRouteSummary]:
    return service.get_route_index(session).list_routes(query)


# A GTFS route_id can contain a slash.
@router.get("/{route_id:path}")
def get_transit_route(
    route_id: ShortText, session: SessionDep, lang: Language = Language.EN
) -> TransitRouteDetail:
    return service.get_route_detail(session, route_id, lang)
