import { z } from "zod";
import { COLOR_MODES, COLOR_THEMES } from "@/lib/color-theme/tokens";
import { getDeviceLanguage } from "@/lib/i18n/device-language";
import { LANGUAGES } from "@/lib/i18n/languages";
import { REGIONS } from "@/lib/places/regions";
import { createPersistedStore } from "./persistence";

const preferencesSchema = z.object({
  hasOnboarded: z.boolean(),
  language: z.enum(LANGUAGES),
  colorTheme: z.enum(COLOR_THEMES),
  colorMode: z.enum(COLOR_MODES),
  /** The region that was last selected or detected. */
  region: z.enum(REGIONS),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferencesStore = createPersistedStore(
  { scope: "device", name: "preferences", version: 1, schema: preferencesSchema },
  {
    hasOnboarded: false,
    language: getDeviceLanguage(),
    colorTheme: "celadon",
    colorMode: "system",
    region: "seoul",
  },
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
