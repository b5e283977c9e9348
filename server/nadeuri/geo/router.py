from fastapi import APIRouter

from nadeuri.core.database import SessionDep
from nadeuri.core.enums import Language
from nadeuri.core.schemas import Latitude, Longitude
from nadeuri.geo import service
from nadeuri.geo.schemas import GeoPoint

router = APIRouter(prefix="/geo", tags=["geo"])


@router.get("/nearest")
def find_nearest(
    lat: Latitude, lng: Longitude, session: SessionDep, lang: Language = Language.EN
) -> GeoPoint:
    return service.find_nearest(session, lat, lng, lang)
