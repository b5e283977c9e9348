import type { Language } from "@/lib/i18n/languages";
import { type ApiClient, readReply } from "./client";
import type { paths } from "./schema";
import type { Schemas } from "./types";

type ListOperation = paths["/transit/routes"]["get"];
type TransitRouteQuery = NonNullable<ListOperation["parameters"]["query"]>;

export type TransitRouteFilters = Omit<TransitRouteQuery, "lang" | "limit" | "offset">;
type TransitRouteList = ListOperation["responses"][200]["content"]["application/json"];

export function fetchTransitRoutes(
  api: ApiClient,
  query: TransitRouteQuery,
): Promise<TransitRouteList> {
  return readReply(api.GET("/transit/routes", { params: { query } }));
}

export function fetchTransitRoute(
  api: ApiClient,
  routeId: string,
  lang: Language,
): Promise<Schemas["TransitRouteDetail"]> {
  return readReply(
    api.GET("/transit/routes/{route_id}", {
      params: { path: { route_id: routeId }, query: { lang } },
    }),
  );
}
