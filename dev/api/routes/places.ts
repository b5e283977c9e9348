import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { PLACES } from "@/dev/api/fixtures/places";

export const routes = [
  defineRoute("get", "/places", () => ({ items: PLACES, totalCount: PLACES.length, chips: [] })),
  defineRoute("get", "/places/markers", () => ({
    items: PLACES.map((place) => ({ ...place, popularity: 90 })),
    totalCount: PLACES.length,
  })),
  defineRoute(
    "get",
    "/places/{place_id}",
    ({ pathParams }) =>
      PLACES.find((place) => place.id === pathParams.place_id) ??
      createErrorResponse(404, "place_not_found"),
  ),
];
