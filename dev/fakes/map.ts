import type { MapAdapter } from "@/lib/platform/map";

export function createFakeMap(): MapAdapter {
  return {};
}
