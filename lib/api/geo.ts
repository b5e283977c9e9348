import type { Language } from "@/lib/i18n/languages";
import type { GeoPoint, MapPlace } from "@/lib/map/types";
import type { Coordinates } from "@/lib/platform/location";
import { type ApiClient, readReply } from "./client";

export async function fetchMapPlaces(api: ApiClient, lang: Language): Promise<MapPlace[]> {
  return (await readReply(api.GET("/places/markers", { params: { query: { lang } } }))).items;
}

export function fetchGeoPoint(
  api: ApiClient,
  { lat, lng }: Coordinates,
  lang: Language,
): Promise<GeoPoint> {
  return readReply(api.GET("/geo/nearest", { params: { query: { lat, lng, lang } } }));
}
