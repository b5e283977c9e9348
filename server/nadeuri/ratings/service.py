from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from nadeuri.core.errors import NotFoundError
from nadeuri.learning.catalog import get_curriculum
from nadeuri.places.catalog import get_place_catalog
from nadeuri.ratings.average import compute_average
from nadeuri.ratings.models import RatingTotal
from nadeuri.ratings.schemas import Rating, RatingSummary, RatingTargetType
from nadeuri.realtime.topics import get_rating_topic, publish_topic
from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.fields import WriteOrigin
from nadeuri.sync.records import list_live_records
from nadeuri.sync.writes import AccountWrite, begin_write


def get_summary(session: Session, target_type: RatingTargetType, target_id: str) -> RatingSummary:
    _check_target_exists(session, target_type, target_id)
    total = session.get(RatingTotal, (target_type, target_id))
    if total is None:
        return RatingSummary(rating_avg=None, rating_count=0)
    average = compute_average(total.star_sum, total.rating_count)
    return RatingSummary(rating_avg=average, rating_count=total.rating_count)


def save_rating(
    session: Session, user_id: UUID, rating: Rating, origin: WriteOrigin
) -> RatingSummary:
    _check_target_exists(session, rating.target_type, rating.target_id)
    with begin_write(session, user_id, origin) as write:
        if not write.is_replay:
            _replace_rating(write, rating)
    return get_summary(session, rating.target_type, rating.target_id)


def withdraw_ratings(session: Session, user_id: UUID) -> None:
    """Subtract the user's ratings from the totals. The caller holds the account's lock."""
    # Records are ordered by id, so concurrent deletions lock the totals in the same order.
    for record in list_live_records(session, user_id, SyncCollection.RATINGS):
        rating = Rating.model_validate(record.data)
        _adjust_total(session, rating, star_delta=-rating.stars, count_delta=-1)


def _replace_rating(write: AccountWrite, rating: Rating) -> None:
    record_id = f"{rating.target_type}:{rating.target_id}"
    previous_record = write.find_record(SyncCollection.RATINGS, record_id)
    previous_stars = Rating.model_validate(previous_record.data).stars if previous_record else 0
    write.store_records(SyncCollection.RATINGS, {record_id: rating.model_dump(mode="json")})
    _adjust_total(
        write.session,
        rating,
        star_delta=rating.stars - previous_stars,
        count_delta=0 if previous_record else 1,
    )


def _adjust_total(session: Session, rating: Rating, *, star_delta: int, count_delta: int) -> None:
    target = {"target_type": rating.target_type, "target_id": rating.target_id}
    session.exec(
        insert(RatingTotal)
        .values(**target, star_sum=star_delta, rating_count=count_delta)
        .on_conflict_do_update(
            index_elements=list(target),
            set_={
                "star_sum": RatingTotal.star_sum + star_delta,
                "rating_count": RatingTotal.rating_count + count_delta,
            },
        )
    )
    publish_topic(session, get_rating_topic(rating.target_type, rating.target_id))


def _check_target_exists(session: Session, target_type: RatingTargetType, target_id: str) -> None:
    if target_type is RatingTargetType.PLACE:
        get_place_catalog(session).get_place(target_id)
    elif target_id not in get_curriculum(session).list_lesson_ids():
        raise NotFoundError(f"No lesson has target_id={target_id}")
