import fc from "fast-check";
import { createTextLookup } from "@/lib/i18n/content-text";
import { getBundledContent } from "@/lib/learning/content-bundle";
import { listFavoritePhrases } from "@/lib/phrases/phrase-sets";
import { listPlacePhraseIds } from "@/lib/phrases/place-phrases";
import { buildPhraseIndex, searchPhrases } from "@/lib/phrases/search";
import openApi from "@/server/openapi.json";

const { phrases, phrasesById } = getBundledContent();
const pricePhrase = phrasesById.get("shopping-how-much");

describe("search", () => {
  const index = buildPhraseIndex(phrases, createTextLookup("phrases", "en"));

  test.each(["HOW much?", "much how", "얼마", "이거얼마", "얼ㅁ", "igeo eolma yeyo", "ｉｇｅｏ"])(
    "%s finds the phrase",
    (query) => {
      expect(searchPhrases(index, query)).toContain(pricePhrase);
    },
  );

  test.each([
    ["Ça coûte combien ?", "ca coute"],
    ["Ở đâu?", "o dau"],
    ["It’s fine.", "it's"],
    ["これはいくらですか？", "いくら"],
    ["อันนี้เท่าไหร่", "เท่าไหร่"],
    ["Сколько стоит?", "сколько"],
  ])("the translation %s matches %s", (translation, query) => {
    const translatedIndex = buildPhraseIndex([pricePhrase], () => translation);

    expect(searchPhrases(translatedIndex, query)).toEqual([pricePhrase]);
  });

  test("a whole word ranks before a prefix, and a prefix before a substring", () => {
    const expectedIds = ["cafes-no-ice", "cafes-iced-americano", "greetings-nice-day"];

    const ids = searchPhrases(index, "ice").map(({ id }) => id);

    expect(ids.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });

  test("another word never adds a result", () => {
    const results = searchPhrases(index, "please");
    fc.assert(
      fc.property(fc.string({ maxLength: 3 }), (word) =>
        searchPhrases(index, `please ${word}`).every((phrase) => results.includes(phrase)),
      ),
      { seed: 1 },
    );
  });
});

test("favorites list the latest first and skip unknown ids", () => {
  const favorites = {
    "food-bill": { createdAt: "2027-01-01T00:00:00Z" },
    withdrawn: { createdAt: "2027-01-03T00:00:00Z" },
    "food-menu": { createdAt: "2027-01-02T00:00:00Z" },
  };

  const ids = listFavoritePhrases(favorites, phrasesById).map(({ id }) => id);

  expect(ids).toEqual(["food-menu", "food-bill"]);
});

test("every phrase offered for a place exists", () => {
  const phraseIds = openApi.components.schemas.Category.enum.flatMap((category) =>
    [["kdrama"], ["kpop"], ["airport"]].flatMap((tags) => listPlacePhraseIds(category, tags)),
  );

  expect(phraseIds.filter((id) => !phrasesById.has(id))).toEqual([]);
});

test("an airport gets airport phrases, not a station's", () => {
  const [phraseId] = listPlacePhraseIds("transport", ["airport"]);

  expect(phrasesById.get(phraseId).situationId).toBe("airport");
});
