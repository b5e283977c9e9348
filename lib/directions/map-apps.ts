import { Platform } from "react-native";
import type { LinksAdapter } from "@/lib/platform/links";
import type { Destination } from "./destination";

export const MAP_APPS = ["naver", "kakao"] as const;
export type MapApp = (typeof MAP_APPS)[number];

// Naver Map requires the calling app's application id.
const APPLICATION_ID = "app.nadeuri";
const COORDINATE_DECIMALS = 6;

const STORE_IDS = {
  naver: { android: "com.nhn.android.nmap", ios: "311867728" },
  kakao: { android: "net.daum.android.map", ios: "304608425" },
} satisfies Record<MapApp, object>;

/** Returns the deep link for a public transport route from the current position. */
export function buildDirectionsUrl(app: MapApp, destination: Destination): string {
  const lat = destination.lat.toFixed(COORDINATE_DECIMALS);
  const lng = destination.lng.toFixed(COORDINATE_DECIMALS);
  const name = encodeURIComponent(destination.nameKo);
  return app === "naver"
    ? `nmap://route/public?dlat=${lat}&dlng=${lng}&dname=${name}&appname=${APPLICATION_ID}`
    : `kakaomap://route?ep=${lat},${lng}&en=${name}&by=publictransit`;
}

function buildStoreUrl(app: MapApp): string {
  return Platform.OS === "android"
    ? `https://play.google.com/store/apps/details?id=${STORE_IDS[app].android}`
    : `https://apps.apple.com/app/id${STORE_IDS[app].ios}`;
}

/** Opens `app`, or its store page when it is not installed. Resolves to false if neither opens. */
export async function openDirections(
  links: LinksAdapter,
  app: MapApp,
  destination: Destination,
): Promise<boolean> {
  return (
    (await links.openUrl(buildDirectionsUrl(app, destination))) || links.openUrl(buildStoreUrl(app))
  );
}
