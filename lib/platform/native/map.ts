import type { MapAdapter } from "@/lib/platform/map";

export const nativeMap: MapAdapter = {};
