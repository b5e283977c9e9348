from fastapi import APIRouter

from nadeuri.auth.dependencies import CurrentUser
from nadeuri.core.database import SessionDep
from nadeuri.core.schemas import Slug
from nadeuri.ratings import service
from nadeuri.ratings.schemas import Rating, RatingSummary, RatingTargetType
from nadeuri.sync.fields import WriteOriginQuery

router = APIRouter(prefix="/ratings", tags=["ratings"])


@router.post("")
def save_rating(
    body: Rating, origin: WriteOriginQuery, session: SessionDep, user: CurrentUser
) -> RatingSummary:
    return service.save_rating(session, user.id, body, origin)


@router.get("/{target_type}/{target_id}")
def get_rating_summary(
    target_type: RatingTargetType, target_id: Slug, session: SessionDep
) -> RatingSummary:
    return service.get_summary(session, target_type, target_id)
