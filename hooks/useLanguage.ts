import type { Language } from "@/lib/i18n/languages";
import { usePreferencesStore } from "@/stores/preferences";

export function useLanguage(): Language {
  return usePreferencesStore((state) => state.language);
}
