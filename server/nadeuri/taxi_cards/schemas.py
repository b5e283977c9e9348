from uuid import UUID

from nadeuri.core.schemas import LongText, Slug
from nadeuri.sync.documents import DocumentModel
from nadeuri.sync.fields import Timestamp


class TaxiCardWrite(DocumentModel):
    place_id: Slug | None = None
    name_ko: LongText
    drop_off: LongText
    address_ko: LongText
    created_at: Timestamp
    synced: bool = False


class TaxiCardRead(TaxiCardWrite):
    id: UUID
