"""Field types and parameters that the synced collections share."""

from datetime import UTC, datetime
from typing import Annotated, Self
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, PlainSerializer, model_validator

from nadeuri.core.schemas import CamelModel

MAX_JAVASCRIPT_INTEGER = 2**53 - 1


def _format_timestamp(moment: datetime) -> str:
    # The format of JavaScript's toISOString, because the app orders timestamps as strings.
    return moment.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Counter = Annotated[int, Field(ge=0, le=MAX_JAVASCRIPT_INTEGER)]
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    PlainSerializer(_format_timestamp, when_used="json"),
]


class WriteOrigin(CamelModel):
    """Identifies a queued write. A request without these parameters is applied unconditionally."""

    client_id: UUID | None = None
    sequence: Counter | None = Field(
        default=None, description="Increases with each write of the client."
    )
    base_revision: Counter | None = Field(
        default=None, description="The client has seen the record's changes up to this revision."
    )

    @model_validator(mode="after")
    def validate_completeness(self) -> Self:
        values = [self.client_id, self.sequence, self.base_revision]
        if 0 < values.count(None) < len(values):
            raise ValueError("clientId, sequence and baseRevision must be given together")
        return self


WriteOriginQuery = Annotated[WriteOrigin, Query()]
