from typing import Annotated

from fastapi import APIRouter, Query

from nadeuri.core.database import SessionDep
from nadeuri.core.enums import Language
from nadeuri.core.schemas import RequiredText
from nadeuri.routing import service
from nadeuri.routing.schemas import Journey

POINT_DESCRIPTION = "A place id, or `lat,lng`."

router = APIRouter(tags=["routing"])


@router.get("/route")
def find_journey(
    origin: Annotated[RequiredText, Query(alias="from", description=POINT_DESCRIPTION)],
    destination: Annotated[RequiredText, Query(alias="to", description=POINT_DESCRIPTION)],
    session: SessionDep,
    lang: Language = Language.EN,
) -> Journey:
    return service.find_journey(session, origin, destination, lang)
