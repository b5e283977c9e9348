import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const DISPLAYS = {
  regular: { viewport: REGULAR_VIEWPORT },
  small: { viewport: SMALL_VIEWPORT },
  regular200: { viewport: REGULAR_VIEWPORT, fontScale: 2 },
  small200: { viewport: SMALL_VIEWPORT, fontScale: 2 },
};

const DEFAULT_VARIANTS = [
  ...["en", "de", "ru", "th", "ne", "ja"].flatMap((language) =>
    ["regular", "small"].flatMap((display) =>
      ["light", "dark"].map((scheme) => `${language}_${display}_${scheme}`),
    ),
  ),
  ...["en", "de", "th"].map((language) => `${language}_regular200_light`),
  "en_small200_light",
];

/** VARIANTS selects others, for example `VARIANTS=mn_small_dark,fr_regular200_light`. */
const variants = process.env.VARIANTS?.split(",") ?? DEFAULT_VARIANTS;

export default defineConfig({
  ...baseConfig,
  testDir: `${__dirname}/scenes`,
  projects: variants.map((name) => {
    const [language, display, colorScheme] = name.split("_");
    return { name, use: { language, locale: language, colorScheme, ...DISPLAYS[display] } };
  }),
});
