import fc from "fast-check";
import { fitFontSize, measureEms } from "@/lib/i18n/fit-text";
import { cardFormSchema } from "@/lib/taxi/card-form";
import { buildSpokenRequest, EMPTY_DESTINATION, findStayCard } from "@/lib/taxi/taxi-card";

test("a pasted address with line breaks and decomposed Hangul reads like a clean one", () => {
  const addressKo = " 서울특별시 종로구\r\n사직로\u00a0161\n".normalize("NFD");

  expect(cardFormSchema.parse({ addressKo, nameKo: "", dropOff: "" }).addressKo).toBe(
    "서울특별시 종로구 사직로 161",
  );
});

test("the latest pin is My stay", () => {
  const cards = [
    { id: "first", pinnedAt: "2027-03-01T00:00:00.000Z" },
    { id: "second", pinnedAt: "2027-03-02T00:00:00.000Z" },
    { id: "third", pinnedAt: null },
  ];

  expect(findStayCard(cards).id).toBe("second");
});

test("the spoken request leaves out empty fields", () => {
  expect(buildSpokenRequest({ ...EMPTY_DESTINATION, addressKo: "사직로 161" })).toBe(
    "기사님, 여기로 가 주세요. 주소는 사직로 161입니다.",
  );
});

test("every word fits the width at the fitted size", () => {
  const word = fc.string({
    unit: fc.constantFrom("경", "복", "1", "N"),
    minLength: 1,
    maxLength: 11,
  });
  fc.assert(
    fc.property(
      fc.array(word, { minLength: 1 }),
      fc.integer({ min: 244, max: 400 }),
      (words, width) => {
        const size = fitFontSize(words.join(" "), {
          width,
          minSize: 22,
          maxSize: 104,
          lineCount: 2,
        });
        expect(Math.max(...words.map(measureEms)) * size).toBeLessThanOrEqual(width);
      },
    ),
    { seed: 1 },
  );
});
