import type { Language } from "@/lib/i18n/languages";
import type { PlaceDetail } from "@/lib/places/types";
import { type ApiClient, readReply } from "./client";
import type { paths } from "./schema";
import type { Schemas } from "./types";

type PlaceQuery = NonNullable<paths["/places"]["get"]["parameters"]["query"]>;

export type PlaceFilters = Omit<PlaceQuery, "lang" | "limit" | "offset">;

export function fetchPlaces(api: ApiClient, query: PlaceQuery): Promise<Schemas["PlaceList"]> {
  return readReply(api.GET("/places", { params: { query } }));
}

export function fetchPlace(api: ApiClient, placeId: string, lang: Language): Promise<PlaceDetail> {
  return readReply(
    api.GET("/places/{place_id}", { params: { path: { place_id: placeId }, query: { lang } } }),
  );
}
