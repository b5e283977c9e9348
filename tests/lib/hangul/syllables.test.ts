import fc from "fast-check";
import {
  composeSyllable,
  decomposeSyllable,
  findChangedSyllables,
  findOccurrences,
  listJamos,
  romanizeSyllable,
} from "@/lib/hangul/syllables";

test("composing the parts of any syllable restores it", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0xac00, max: 0xd7a3 }), (codePoint) => {
      const syllable = String.fromCodePoint(codePoint);

      expect(composeSyllable(decomposeSyllable(syllable))).toBe(syllable);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("parts without a vowel compose no syllable", () => {
  expect(composeSyllable({ initial: "ㄱ", vowel: "", final: "ㄴ" })).toBe("");
});

test.each([
  ["한", "han"],
  ["꽃", "kkot"],
  ["좋", "jot"],
  ["랄", "ral"],
  ["왜", "wae"],
])("%s is romanized as %s", (syllable, expected) => {
  expect(romanizeSyllable(decomposeSyllable(syllable))).toBe(expected);
});

test.each([
  ["과", "ㄱㅘ"],
  ["볶", "ㅂㅗㄲ"],
  ["닭", "ㄷㅏㄹㄱ"],
])("the letters of %s are %s", (syllable, expected) => {
  expect(listJamos(syllable)).toEqual([...expected]);
});

test("a letter is found as a final", () => {
  expect(findOccurrences("서울", "ㄹ")).toMatchObject([{ syllableIndex: 1, position: "final" }]);
});

test("a compound vowel does not count as its components", () => {
  expect(findOccurrences("사과", "ㅏ")).toMatchObject([{ syllableIndex: 0 }]);
});

test("changed syllables are those pronounced differently from their spelling", () => {
  expect(findChangedSyllables({ ko: "감사합니다", pronounced: "감사함니다" })).toEqual([2]);
});
