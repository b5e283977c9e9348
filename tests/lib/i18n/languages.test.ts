import { LANGUAGES, suggestLanguage } from "@/lib/i18n/languages";
import { CATEGORIES } from "@/lib/places/categories";
import { REGIONS } from "@/lib/places/regions";
import openApi from "@/server/openapi.json";

test.each([
  [["zh-TW"], "zh-Hant"],
  [["zh-HK"], "zh-Hant"],
  [["zh-Hant-US"], "zh-Hant"],
  [["zh-Hans-HK"], "zh-Hans"],
  [["zh-CN"], "zh-Hans"],
  [["mn-Cyrl-MN"], "mn"],
  [["pt-BR", "es-MX"], "es"],
  [["pt-BR"], "en"],
  [[], "en"],
])("device languages %j suggest %s", (languageTags, expected) => {
  expect(suggestLanguage(languageTags)).toBe(expected);
});

test.each([
  ["Language", LANGUAGES],
  ["Region", REGIONS],
  ["Category", CATEGORIES],
])("the app lists every %s of the API", (name, values) => {
  expect(values).toEqual(openApi.components.schemas[name].enum);
});
