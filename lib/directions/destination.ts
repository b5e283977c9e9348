import type { Href } from "expo-router";
import type { GeoPoint } from "@/lib/map/types";
import type { Coordinates } from "@/lib/platform/location";

export interface Destination extends Coordinates {
  placeId?: string | null;
  name: string;
  nameKo: string;
  addressKo: string;
}

/** Returns the destination at `position`. `nearName` names it when it is only near `point`. */
export function buildPointDestination(
  point: GeoPoint,
  position: Coordinates,
  nearName: string,
): Destination {
  const location = { ...position, addressKo: point.addressKo ?? "" };
  return point.isNear
    ? { ...location, name: nearName, nameKo: `${point.nameKo} 근처` }
    : { ...location, name: point.name, nameKo: point.nameKo, placeId: point.placeId };
}

export function buildTaxiCardHref({ placeId, name, nameKo, addressKo }: Destination): Href {
  return { pathname: "/taxi/new", params: placeId ? { placeId } : { name, nameKo, addressKo } };
}
