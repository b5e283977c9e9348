import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { SIGNATURE_ROUTES, THEMES } from "@/dev/api/fixtures/collections";

function findCollection<Item extends { id: string }>(items: Item[], id?: string): Item | Response {
  return items.find((item) => item.id === id) ?? createErrorResponse(404, "collection_not_found");
}

export const routes = [
  defineRoute("get", "/themes", () => ({ items: THEMES, totalCount: THEMES.length })),
  defineRoute("get", "/themes/{theme_id}", ({ pathParams }) =>
    findCollection(THEMES, pathParams.theme_id),
  ),
  defineRoute("get", "/signature-routes", () => ({
    items: SIGNATURE_ROUTES,
    totalCount: SIGNATURE_ROUTES.length,
  })),
  defineRoute("get", "/signature-routes/{route_id}", ({ pathParams }) =>
    findCollection(SIGNATURE_ROUTES, pathParams.route_id),
  ),
];
