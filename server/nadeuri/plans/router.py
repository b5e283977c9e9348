from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, Depends, FastAPI, Request

from nadeuri.core.database import SessionDep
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


async def _acquire_slot(request: Request) -> AsyncIterator[None]:
    """Resolved before SessionDep, so a waiting request holds no database connection."""
    async with request.app.state.plan_limiter.acquire_slot():
        yield


router = APIRouter(
    prefix="/plans",
    tags=["plans"],
    lifespan=_create_limiter,
    dependencies=[Depends(_acquire_slot, scope="function")],
)


@router.post("")
def create_plan(body: PlanRequest, session: SessionDep) -> Plan:
    return service.create_plan(session, body)


@router.post("/indoor-day")
def create_indoor_day(body: IndoorDayRequest, session: SessionDep) -> Plan:
    return service.create_indoor_day(session, body)


@router.post("/resolve")
def resolve_trip(body: ResolveRequest, session: SessionDep) -> ResolvedTrip:
    return resolving.resolve_trip(session, body)


@router.post("/best-order")
def order_stops(body: BestOrderRequest, session: SessionDep) -> BestOrder:
    return best_order.order_stops(session, body)


@router.post("/alternatives")
def list_alternatives(body: AlternativesRequest, session: SessionDep) -> Page[AlternativePlace]:
    return Page[AlternativePlace].from_items(alternatives.list_alternatives(session, body))
