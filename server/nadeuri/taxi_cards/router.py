from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nadeuri.auth.dependencies import CurrentUser
from nadeuri.core.database import SessionDep
from nadeuri.sync.collections import SyncCollection
from nadeuri.sync.documents import delete_document, save_document
from nadeuri.sync.fields import WriteOriginQuery
from nadeuri.sync.writes import begin_write
from nadeuri.taxi_cards.schemas import TaxiCardRead, TaxiCardWrite

router = APIRouter(prefix="/taxi-cards", tags=["taxi-cards"])


@router.put("/{card_id}", response_model_exclude_unset=True)
def save_taxi_card(
    card_id: UUID,
    body: TaxiCardWrite,
    origin: WriteOriginQuery,
    session: SessionDep,
    user: CurrentUser,
) -> TaxiCardRead:
    """After a concurrent change, the body is saved as a conflict copy with a new id."""
    card = body.model_copy(update={"synced": True})
    with begin_write(session, user.id, origin) as write:
        data = save_document(write, SyncCollection.TAXI_CARDS, card_id, card)
        return TaxiCardRead.model_validate(data)


@router.delete("/{card_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_taxi_card(
    card_id: UUID, origin: WriteOriginQuery, session: SessionDep, user: CurrentUser
) -> None:
    with begin_write(session, user.id, origin) as write:
        delete_document(write, SyncCollection.TAXI_CARDS, card_id)
