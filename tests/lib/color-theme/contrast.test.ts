import { getContrastRatio } from "@/lib/color-theme/contrast";
import { COLOR_THEMES, PALETTES } from "@/lib/color-theme/tokens";

const SURFACES_BY_TEXT_COLOR = {
  foreground: ["background", "card", "muted", "soft", "successSoft", "warningSoft", "dangerSoft"],
  mutedForeground: ["background", "card", "muted", "soft"],
  primary: ["background", "card", "muted", "soft"],
  primaryForeground: ["primary"],
  success: ["background", "card", "successSoft"],
  warning: ["background", "card", "warningSoft"],
  danger: ["background", "card", "dangerSoft"],
  inverseForeground: ["inverse"],
  taxiForeground: ["taxi"],
};

test("black on white has the maximum ratio", () => {
  expect(getContrastRatio("#000000", "#ffffff")).toBeCloseTo(21);
});

test.each(
  COLOR_THEMES.flatMap((theme) => [
    [theme, "light"],
    [theme, "dark"],
  ]),
)("all text in %s %s has a contrast of 4.5:1", (theme, scheme) => {
  const colors = PALETTES[theme][scheme];

  const failingPairs = Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([text, surfaces]) =>
    surfaces
      .filter((surface) => getContrastRatio(colors[text], colors[surface]) < 4.5)
      .map((surface) => `${text} on ${surface}`),
  );

  expect(failingPairs).toEqual([]);
});
