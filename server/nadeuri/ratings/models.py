from sqlmodel import Field, SQLModel


class RatingTotal(SQLModel, table=True):
    """The sum of a target's ratings, updated in the transaction of each rating's synced record."""

    __tablename__ = "rating_total"

    target_type: str = Field(primary_key=True)
    target_id: str = Field(primary_key=True)
    star_sum: int
    rating_count: int
