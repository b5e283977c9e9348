import type { Schemas } from "@/lib/api/types";

export type MapPlace = Schemas["PlaceMarker"];
export type GeoPoint = Schemas["GeoPoint"];
