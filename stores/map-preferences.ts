import { z } from "zod";
import { MAP_APPS } from "@/lib/directions/map-apps";
import { createPersistedStore } from "./persistence";

const mapPreferencesSchema = z.object({
  mapApp: z.enum(MAP_APPS),
  /** Hides the hint that explains the long press. */
  hasLongPressed: z.boolean(),
});

export const useMapPreferencesStore = createPersistedStore(
  { scope: "device", name: "map-preferences", version: 1, schema: mapPreferencesSchema },
  { mapApp: "naver", hasLongPressed: false },
);

export function updateMapPreferences(changes: Partial<z.infer<typeof mapPreferencesSchema>>): void {
  useMapPreferencesStore.setState(changes);
}
