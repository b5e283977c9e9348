"""The transaction in which every write to a user's synced records runs."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from time import time_ns
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from nadeuri.auth.models import Account
from nadeuri.auth.rate_limits import WRITES_PER_ACCOUNT, enforce_rate_limit
from nadeuri.auth.tokens import AccountDeletedError
from nadeuri.core.errors import ConflictError
from nadeuri.realtime.topics import get_account_topic, publish_topic
from nadeuri.sync.collections import MAX_RECORDS_PER_ACCOUNT, SyncCollection
from nadeuri.sync.fields import WriteOrigin
from nadeuri.sync.models import SyncClient, SyncedRecord
from nadeuri.sync.records import count_live_records, find_record

RecordData = dict[str, Any]

NANOSECONDS_PER_MILLISECOND = 1_000_000
_REPLACED_COLUMNS = ("data", "revision", "client_id", "conflict_of")


class QuotaExceededError(ConflictError):
    code = "quota_exceeded"


@dataclass(frozen=True)
class AccountWrite:
    session: Session
    account: Account
    origin: WriteOrigin
    # True when the client repeats a write whose reply it did not receive.
    is_replay: bool

    def find_record(self, collection: SyncCollection, record_id: str) -> SyncedRecord | None:
        return find_record(self.session, self.account.id, collection, record_id)

    def store_records(
        self,
        collection: SyncCollection,
        data_by_id: Mapping[str, RecordData | None],
        conflict_of: str | None = None,
    ) -> None:
        """Give each record the account's next revision. None as data deletes the record."""
        if not data_by_id:
            return
        shared_values = {
            "user_id": self.account.id,
            "collection": collection,
            # No client has seen a conflict copy under its new id, so none counts as its writer.
            "client_id": None if conflict_of else self.origin.client_id,
            "conflict_of": conflict_of,
        }
        # The clock keeps new revisions above the devices' cursors after a database restore.
        first_revision = max(self.account.revision + 1, time_ns() // NANOSECONDS_PER_MILLISECOND)
        rows = [
            {**shared_values, "record_id": record_id, "data": data, "revision": revision}
            for revision, (record_id, data) in enumerate(data_by_id.items(), first_revision)
        ]
        statement = insert(SyncedRecord).values(rows)
        self.session.exec(
            statement.on_conflict_do_update(
                index_elements=["user_id", "collection", "record_id"],
                set_={name: statement.excluded[name] for name in _REPLACED_COLUMNS},
            )
        )
        self.account.revision = first_revision + len(rows) - 1
        self._enforce_quota(collection)

    def _enforce_quota(self, collection: SyncCollection) -> None:
        max_records = MAX_RECORDS_PER_ACCOUNT[collection]
        if count_live_records(self.session, self.account.id, collection) > max_records:
            raise QuotaExceededError(f"collection={collection} exceeds max_records={max_records}")


def lock_account(session: Session, user_id: UUID) -> Account:
    """Serialize the user's writes, so revisions commit in order and a cursor skips none."""
    account = session.get(Account, user_id, with_for_update=True, populate_existing=True)
    if account is None:
        raise AccountDeletedError
    return account


@contextmanager
def begin_write(session: Session, user_id: UUID, origin: WriteOrigin) -> Iterator[AccountWrite]:
    """Commit the block's changes, and notify the user's devices if there are any."""
    account = lock_account(session, user_id)
    enforce_rate_limit(session, WRITES_PER_ACCOUNT, str(user_id))
    initial_revision = account.revision
    is_replay = origin.client_id is not None and not _advance_sequence(session, user_id, origin)
    yield AccountWrite(session, account, origin, is_replay)
    if account.revision != initial_revision:
        publish_topic(session, get_account_topic(user_id))
    session.commit()


def _advance_sequence(session: Session, user_id: UUID, origin: WriteOrigin) -> bool:
    """Store origin.sequence and return True, unless the client has already reached it."""
    statement = (
        insert(SyncClient)
        .values(user_id=user_id, client_id=origin.client_id, sequence=origin.sequence)
        .on_conflict_do_update(
            index_elements=["user_id", "client_id"],
            set_={"sequence": origin.sequence},
            where=col(SyncClient.sequence) < origin.sequence,
        )
        .returning(col(SyncClient.sequence))
    )
    return session.exec(statement).first() is not None


def has_unseen_change(record: SyncedRecord | None, origin: WriteOrigin) -> bool:
    """Return whether another client changed `record` after origin.base_revision."""
    if record is None or origin.base_revision is None:
        return False
    return record.revision > origin.base_revision and record.client_id != origin.client_id
