"""Records that the user edits: trips and taxi cards. Concurrent versions are both kept."""

import json
from uuid import UUID, uuid4, uuid5

from pydantic import ConfigDict

from nadeuri.core.errors import InvalidRequestError
from nadeuri.core.schemas import CamelModel
from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.writes import AccountWrite, RecordData, has_unseen_change

MAX_DOCUMENT_BYTES = 512 * 1024


class DocumentModel(CamelModel):
    """Keeps unknown fields, so an app that is newer than the server loses none of its data."""

    model_config = ConfigDict(extra="allow", json_schema_serialization_defaults_required=False)


def save_document(
    write: AccountWrite, collection: SyncCollection, document_id: UUID, document: DocumentModel
) -> RecordData:
    """Store `document`, as a conflict copy if it has an unseen change. Return it with its id."""
    data = _serialize_document(document) | {"id": str(document_id)}
    record = write.find_record(collection, str(document_id))
    if write.is_replay or (record and record.data == data):
        return data
    if has_unseen_change(record, write.origin):
        return _store_copy(write, collection, data, _derive_copy_id(write, collection, document_id))
    write.store_records(collection, {str(document_id): data})
    return data


def delete_document(write: AccountWrite, collection: SyncCollection, document_id: UUID) -> None:
    """Delete the document. A version that the client has not seen is kept as a conflict copy."""
    record = write.find_record(collection, str(document_id))
    if write.is_replay or record is None or record.data is None:
        return
    unseen_data = record.data if has_unseen_change(record, write.origin) else None
    write.store_records(collection, {record.record_id: None})
    if unseen_data is not None:
        _store_copy(write, collection, unseen_data, uuid4())


def _derive_copy_id(write: AccountWrite, collection: SyncCollection, document_id: UUID) -> UUID:
    """Further edits from the same base update one copy, until that copy is itself changed."""
    copy_id = document_id
    while True:
        copy_id = uuid5(copy_id, f"{write.origin.client_id}:{write.origin.base_revision}")
        copy = write.find_record(collection, str(copy_id))
        if copy is None or copy.conflict_of is not None:
            return copy_id


def _store_copy(
    write: AccountWrite, collection: SyncCollection, data: RecordData, copy_id: UUID
) -> RecordData:
    copy_data = data | {"id": str(copy_id)}
    write.store_records(collection, {str(copy_id): copy_data}, conflict_of=data["id"])
    return copy_data


def _serialize_document(document: DocumentModel) -> RecordData:
    """Check what no field type covers in unknown fields: size, and values that jsonb refuses."""
    try:
        # An omitted field stays omitted, so a device downloads exactly what another uploaded.
        data = document.model_dump(mode="json", exclude_unset=True)
        encoded_json = json.dumps(data, ensure_ascii=False, allow_nan=False).encode()
    except ValueError:
        raise InvalidRequestError("body: not representable as JSON", field="body") from None
    if rb"\u0000" in encoded_json.replace(rb"\\", b""):
        raise InvalidRequestError("body: contains a NUL character", field="body")
    if len(encoded_json) > MAX_DOCUMENT_BYTES:
        message = f"byte_count={len(encoded_json)} exceeds MAX_DOCUMENT_BYTES={MAX_DOCUMENT_BYTES}"
        raise InvalidRequestError(message, field="body")
    return data
