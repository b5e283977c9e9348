from enum import StrEnum

from pydantic import Field

from nadeuri.core.schemas import CamelModel, Slug


class RatingTargetType(StrEnum):
    PLACE = "place"
    LESSON = "lesson"


class Rating(CamelModel):
    target_type: RatingTargetType
    target_id: Slug
    stars: int = Field(ge=1, le=5, strict=True)


class RatingSummary(CamelModel):
    rating_avg: float | None
    rating_count: int
