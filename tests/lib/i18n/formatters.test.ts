import { i18n, initializeI18n } from "@/lib/i18n";
import { createFormatters } from "@/lib/i18n/formatters";

function getFormatters(language) {
  initializeI18n(language);
  return createFormatters(language, i18n.t);
}

test.each(["th", "ne"])("%s dates use the Gregorian year in Latin digits", (language) => {
  expect(getFormatters(language).formatDate("2027-03-02", "monthYear")).toContain("2027");
});

test("French numbers use a decimal comma", () => {
  expect(getFormatters("fr").formatNumber(4, 1)).toBe("4,0");
});

test.each([
  [45, "45 min"],
  [120, "2 h"],
  [75, "1 h 15 min"],
  [59.7, "1 h"],
])("%d minutes read as %s", (minutes, expected) => {
  expect(getFormatters("en").formatDuration(minutes)).toBe(expected);
});

test.each([
  [338, "340\u00a0m"],
  [998, "1.0\u00a0km"],
  [23_400, "23\u00a0km"],
])("%d meters read as %s", (meters, expected) => {
  expect(getFormatters("en").formatDistance(meters)).toBe(expected);
});
