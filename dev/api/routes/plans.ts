import { defineRoute } from "@/dev/api/define-route";
import { BEACH, MARKET, PALACE, PLACES } from "@/dev/api/fixtures/places";
import {
  BEACH_DAY,
  ONE_DAY_PLAN,
  SUBWAY_RIDE,
  TWO_DAY_PLAN,
  toPlanPlace,
  WALK,
} from "@/dev/api/fixtures/plans";

export const routes = [
  defineRoute("post", "/plans", ({ body }) =>
    body.startDate === body.endDate ? ONE_DAY_PLAN : TWO_DAY_PLAN,
  ),
  defineRoute("post", "/plans/indoor-day", () => ({ ...ONE_DAY_PLAN, days: [BEACH_DAY] })),
  defineRoute("post", "/plans/resolve", ({ body }) => ({
    places: PLACES.map(toPlanPlace),
    days: body.days.map(({ date, placeIds }) => ({
      date,
      placeIds,
      routes: placeIds
        .slice(1)
        .map((id, index) =>
          placeIds[index] === PALACE.id && id === MARKET.id ? SUBWAY_RIDE : WALK,
        ),
    })),
  })),
  defineRoute("post", "/plans/best-order", ({ body }) => ({
    stopIndexes: body.stops.map((_, index) => index).reverse(),
    travelMinutes: 24,
    savedMinutes: 6,
    conflictCount: 0,
  })),
  defineRoute("post", "/plans/alternatives", () => ({
    items: [{ place: toPlanPlace(BEACH), distanceMeters: 900 }],
    totalCount: 1,
  })),
];
