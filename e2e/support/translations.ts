import { createInstance } from "i18next";
import { readLocale } from "../../scripts/locales/locale-files";

export function createTranslator(language: string) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: "en",
    initAsync: false,
    interpolation: { escapeValue: false },
    resources: {
      en: { translation: readLocale("en") },
      [language]: { translation: readLocale(language) },
    },
  });
  return i18n.t;
}
