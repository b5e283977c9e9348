import { getMaxFontScale } from "@/lib/i18n/typography";

test.each([11, 13, 15])("%i pt text can double", (fontSize) => {
  expect(getMaxFontScale(fontSize)).toBe(2);
});

test("the type scale keeps its order at the largest text size", () => {
  const scaledSizes = [13, 15, 17, 19, 28].map((size) => Math.round(size * getMaxFontScale(size)));

  expect(scaledSizes).toEqual([...scaledSizes].sort((first, second) => first - second));
});
