import { findTranslationProblems } from "@/scripts/locales/translation-checks";
import { findUnusedKeys } from "@/scripts/locales/unused-keys";

function checkTranslation(english, strings, language = "de") {
  return findTranslationProblems(english, { language, strings, sharedWords: ["taxi"] });
}

test("a missing key is reported", () => {
  expect(checkTranslation({ "a.back": "Back" }, {})).toEqual(["a.back: missing"]);
});

test("a key that English lacks is reported", () => {
  expect(checkTranslation({}, { "a.back": "Zurück" })).toEqual(["a.back: unexpected key"]);
});

test("a renamed placeholder is reported", () => {
  expect(
    checkTranslation({ "a.opens": "Opens {{time}}" }, { "a.opens": "Öffnet {{zeit}}" }),
  ).toEqual(['a.opens: placeholders differ from "Opens {{time}}"']);
});

test("English left in another language is reported, except for a shared word", () => {
  const english = { "a.back": "Back", "a.taxi": "Taxi" };

  expect(checkTranslation(english, english)).toEqual(['a.back: "Back" is still English']);
});

test("Russian needs its own plural forms", () => {
  const english = { "a.days_one": "{{count}} day", "a.days_other": "{{count}} days" };
  const russian = { "a.days_one": "{{count}} день", "a.days_other": "{{count}} дня" };

  expect(checkTranslation(english, russian, "ru").sort()).toEqual([
    "a.days_few: missing",
    "a.days_many: missing",
  ]);
});

test("a key is used when a literal or a template produces it", () => {
  const source = `t("a.days"); t(\`a.regions.\${region}\`);`;

  expect(findUnusedKeys(["a.days_one", "a.regions.seoul", "a.back"], source)).toEqual(["a.back"]);
});
