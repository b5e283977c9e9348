from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request
from sqlmodel import Session

from nadeuri.core.database import open_session
from nadeuri.core.limiter import SerialLimiter
from nadeuri.core.schemas import Page
from nadeuri.plans import alternatives, best_order, resolving, service
from nadeuri.plans.schemas import (
    AlternativePlace,
    AlternativesRequest,
    BestOrder,
    BestOrderRequest,
    IndoorDayRequest,
    Plan,
    PlanRequest,
    ResolvedTrip,
    ResolveRequest,
)

# A full queue of typical plans drains in about 10 seconds.
MAX_PENDING_PLAN_COUNT = 200


@asynccontextmanager
async def _create_limiter(app: FastAPI) -> AsyncIterator[None]:
    app.state.plan_limiter = SerialLimiter(MAX_PENDING_PLAN_COUNT)
    yield


async def _get_planner_session(request: Request) -> AsyncIterator[Session]:
    """Admit one request at a time, on the connection that create_app reserves for it.

    If it queued for a shared connection, every pending plan would repeat that wait in turn.
    """
    state = request.app.state
    async with state.plan_limiter.acquire_slot(), open_session(state.engine) as session:
        yield session


PlannerSession = Annotated[Session, Depends(_get_planner_session, scope="function")]

router = APIRouter(prefix="/plans", tags=["plans"], lifespan=_create_limiter)


@router.post("")
def create_plan(body: PlanRequest, session: PlannerSession) -> Plan:
    return service.create_plan(session, body)


@router.post("/indoor-day")
def create_indoor_day(body: IndoorDayRequest, session: PlannerSession) -> Plan:
    return service.create_indoor_day(session, body)


@router.post("/resolve")
def resolve_trip(body: ResolveRequest, session: PlannerSession) -> ResolvedTrip:
    return resolving.resolve_trip(session, body)


@router.post("/best-order")
def order_stops(body: BestOrderRequest, session: PlannerSession) -> BestOrder:
    return best_order.order_stops(session, body)


@router.post("/alternatives")
def list_alternatives(body: AlternativesRequest, session: PlannerSession) -> Page[AlternativePlace]:
    return Page[AlternativePlace].from_items(alternatives.list_alternatives(session, body))
