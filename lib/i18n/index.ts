// Hermes has no Intl.PluralRules.
import "intl-pluralrules";
import { createInstance, type Resource, type ResourceLanguage } from "i18next";
import { initReactI18next } from "react-i18next";
import { FALLBACK_LANGUAGE, LANGUAGES, type Language } from "./languages";

const localeFiles = require.context("../../locales", true, /\.json$/);

/** Merges `locales/<language>/<feature>.json` into one object keyed by feature. */
function loadStrings(language: Language): ResourceLanguage {
  const prefix = `./${language}/`;
  const paths = localeFiles.keys().filter((path) => path.startsWith(prefix));
  return Object.fromEntries(
    paths.map((path) => [path.slice(prefix.length, -".json".length), localeFiles(path)]),
  );
}

/** Defers parsing until the first lookup, so start-up parses only the active language. */
function createLazyResource(language: Language): ResourceLanguage {
  let strings: ResourceLanguage | undefined;
  return {
    get translation() {
      strings ??= loadStrings(language);
      return strings;
    },
  };
}

const resources: Resource = Object.fromEntries(
  LANGUAGES.map((language) => [language, createLazyResource(language)]),
);

export const i18n = createInstance();

export function initializeI18n(language: Language): void {
  i18n.use(initReactI18next).init({
    resources,
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    load: "currentOnly",
    initAsync: false,
    returnEmptyString: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
}
