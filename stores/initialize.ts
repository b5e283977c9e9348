import { onlineManager } from "@tanstack/react-query";
import { i18n, initializeI18n } from "@/lib/i18n";
import type { Adapters } from "@/lib/platform/adapters";
import { connectAlarm } from "./alarm-controller";
import { hydrateStores } from "./persistence";
import { usePreferencesStore } from "./preferences";

usePreferencesStore.subscribe(({ language }) => {
  if (i18n.isInitialized && i18n.language !== language) i18n.changeLanguage(language);
});

/** Loads the state that screens and background tasks share. Runs without a React tree. */
export function initializeState(adapters: Adapters): void {
  hydrateStores(adapters.storage);
  initializeI18n(usePreferencesStore.getState().language);
  onlineManager.setEventListener((setOnline) => adapters.connectivity.subscribe(setOnline));
  connectAlarm(adapters);
}
