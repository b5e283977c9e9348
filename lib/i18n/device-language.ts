import { getLocales } from "expo-localization";
import { type Language, suggestLanguage } from "./languages";

export function getDeviceLanguage(): Language {
  return suggestLanguage(getLocales().map((locale) => locale.languageTag));
}
