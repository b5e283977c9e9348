"""Repeatable writes of content tables."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import TypeVar

from sqlalchemy import ColumnElement
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, SQLModel, select

RowT = TypeVar("RowT", bound=SQLModel)


@dataclass
class TableChanges:
    table_name: str
    added_count: int = 0
    updated_count: int = 0
    removed_count: int = 0

    @property
    def is_empty(self) -> bool:
        return not (self.added_count or self.updated_count or self.removed_count)

    def __str__(self) -> str:
        return (
            f"{self.table_name}: {self.added_count} added, {self.updated_count} updated, "
            f"{self.removed_count} removed"
        )


def sync_rows(
    session: Session, model: type[RowT], rows: Iterable[RowT], *scope: ColumnElement[bool]
) -> TableChanges:
    """Make the stored rows of `model` that match `scope` equal to `rows`, by primary key."""
    mapper = class_mapper(model)
    stored_rows = {
        tuple(mapper.primary_key_from_instance(row)): row
        for row in session.exec(select(model).where(*scope))
    }
    changes = TableChanges(str(model.__tablename__))
    for row in rows:
        stored_row = stored_rows.pop(tuple(mapper.primary_key_from_instance(row)), None)
        if stored_row is None:
            session.add(row)
            changes.added_count += 1
        elif any(getattr(row, name) != getattr(stored_row, name) for name in model.model_fields):
            session.merge(row)
            changes.updated_count += 1
    for stale_row in stored_rows.values():
        session.delete(stale_row)
        changes.removed_count += 1
    session.flush()
    return changes
