"""Records that are either present or absent: bookmarks and favorite phrases."""

from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.schemas import Membership
from nadeuri.sync.writes import AccountWrite, has_unseen_change


def add_member(
    write: AccountWrite, collection: SyncCollection, member_id: str, membership: Membership
) -> None:
    if not write.is_replay:
        write.store_records(collection, {member_id: membership.model_dump(mode="json")})


def remove_member(write: AccountWrite, collection: SyncCollection, member_id: str) -> None:
    """Remove the member, unless another client has added it again since this one last synced."""
    record = write.find_record(collection, member_id)
    if write.is_replay or record is None or has_unseen_change(record, write.origin):
        return
    write.store_records(collection, {member_id: None})
