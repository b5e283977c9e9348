"""The rating fields of place replies."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import any_, bindparam
from sqlmodel import Session, select

from nadeuri.ratings.average import compute_average
from nadeuri.ratings.models import RatingTotal
from nadeuri.ratings.schemas import RatingTargetType

# Built once, because every reply that lists places runs it.
_TOTALS_STATEMENT = select(
    RatingTotal.target_id, RatingTotal.star_sum, RatingTotal.rating_count
).where(
    RatingTotal.target_type == RatingTargetType.PLACE,
    RatingTotal.target_id == any_(bindparam("place_ids")),
)


class PlaceRating(NamedTuple):
    rating_avg: float | None
    rating_count: int


def get_place_ratings(session: Session, place_ids: Sequence[str]) -> dict[str, PlaceRating]:
    """Return ratings by place id in one query. An unrated place may be omitted."""
    rows = session.connection().execute(_TOTALS_STATEMENT, {"place_ids": list(place_ids)})
    return {
        place_id: PlaceRating(compute_average(star_sum, rating_count), rating_count)
        for place_id, star_sum, rating_count in rows
    }
