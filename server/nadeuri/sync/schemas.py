from enum import StrEnum
from typing import Any

from pydantic import Field

from nadeuri.core.clock import MINUTES_PER_DAY, get_utc_now
from nadeuri.core.schemas import CalendarDate, CamelModel, Slug
from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.fields import Timestamp

MAX_RECORDS_PER_MERGE = 2_000


class ProgressKind(StrEnum):
    LESSON = "lesson"
    PHRASE = "phrase"
    EXERCISE = "exercise"


class ReviewState(CamelModel):
    level: int = Field(ge=0, le=100)
    due_date: CalendarDate


class ProgressItem(CamelModel):
    item_id: Slug
    kind: ProgressKind
    completed: bool
    best_score: int = Field(ge=0, le=100)
    updated_at: Timestamp = Field(default_factory=get_utc_now)
    review: ReviewState | None = None


class PracticeDate(CamelModel):
    date: CalendarDate
    result_count: int = Field(ge=1, le=100_000)
    utc_offset_minutes: int = Field(ge=-MINUTES_PER_DAY, le=MINUTES_PER_DAY)


class LearningProgress(CamelModel):
    items: list[ProgressItem] = Field(default=[], max_length=MAX_RECORDS_PER_MERGE)
    practice_dates: list[PracticeDate] = Field(default=[], max_length=MAX_RECORDS_PER_MERGE)


class Membership(CamelModel):
    created_at: Timestamp


class SyncChange(CamelModel):
    collection: SyncCollection
    record_id: str
    revision: int
    data: dict[str, Any] | None = Field(
        description="The record, in the format of its collection's write route. Null once deleted."
    )
    conflict_of: str | None = Field(description="For a conflict copy, the original record's id.")


class SyncChanges(CamelModel):
    items: list[SyncChange]
    cursor: int
    has_more: bool
