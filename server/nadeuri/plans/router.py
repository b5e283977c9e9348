from fastapi import APIRouter

from nadeuri.core.database import SessionDep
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

router = APIRouter(prefix="/plans", tags=["plans"])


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
