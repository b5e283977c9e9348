from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from nadeuri.core.database import SessionDep
from nadeuri.core.schemas import CamelModel

router = APIRouter(tags=["health"])


class Health(CamelModel):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDep) -> Health:
    """Replies 200 if this process reaches the database, and 503 otherwise."""
    session.exec(select(1))
    return Health(status="ok")
