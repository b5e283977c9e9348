import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { KOREAN_LINE_2, LINE_2 } from "@/dev/api/fixtures/transit";

export const routes = [
  defineRoute("get", "/transit/routes", ({ query }) => {
    const items = [LINE_2]
      .filter(({ mode, name }) => mode === query.get("mode") && name.includes(query.get("q") ?? ""))
      .map(({ patterns: _patterns, ...route }) => ({
        ...route,
        distanceMeters: null,
        nearestStopName: null,
      }));
    return { items, totalCount: items.length };
  }),

  defineRoute("get", "/transit/routes/{route_id}", ({ pathParams, query }) => {
    if (pathParams.route_id !== LINE_2.id)
      return createErrorResponse(404, "transit_route_not_found");
    return query.get("lang") === "ko" ? KOREAN_LINE_2 : LINE_2;
  }),
];
