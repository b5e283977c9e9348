"""Base models and constrained field types for requests, responses and content files."""

from datetime import date
from typing import Annotated, Generic, Self, TypeVar

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100
MAX_OFFSET = 1_000_000
# The public holiday calendar ends in 2100.
MIN_DATE = date(2000, 1, 1)
MAX_DATE = date(2099, 12, 31)
# PostgreSQL stores NUL in neither text nor jsonb.
NO_NUL_PATTERN = r"^[^\x00]*$"

ItemT = TypeVar("ItemT")


def _validate_date_range(day: date) -> date:
    if not MIN_DATE <= day <= MAX_DATE:
        raise ValueError(f"date={day} is outside {MIN_DATE}..{MAX_DATE}")
    return day


ShortText = Annotated[str, StringConstraints(max_length=200, pattern=NO_NUL_PATTERN)]
LongText = Annotated[str, StringConstraints(max_length=4000, pattern=NO_NUL_PATTERN)]
RequiredText = Annotated[ShortText, StringConstraints(strip_whitespace=True, min_length=1)]
Slug = Annotated[str, StringConstraints(max_length=100, pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$")]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
CalendarDate = Annotated[date, AfterValidator(_validate_date_range)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Limit = Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)]
Offset = Annotated[int, Field(ge=0, le=MAX_OFFSET)]


class CamelModel(BaseModel):
    """A model with snake_case attributes and camelCase JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ContentModel(CamelModel):
    """A record of a content file. It is shared between requests, hence frozen."""

    model_config = ConfigDict(extra="forbid", frozen=True)


class Page(CamelModel, Generic[ItemT]):
    items: list[ItemT]
    total_count: int

    @classmethod
    def from_items(cls, items: list[ItemT]) -> Self:
        """Build the only page of a list that is not paginated."""
        return cls(items=items, total_count=len(items))
