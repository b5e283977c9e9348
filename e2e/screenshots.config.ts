import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

const ALL_VARIANTS = ["en", "de", "ru", "th", "ne", "ja"].flatMap((language) =>
  Object.keys(VIEWPORTS).flatMap((size) =>
    ["light", "dark"].map((scheme) => `${language}_${size}_${scheme}`),
  ),
);

/** VARIANTS selects others, for example `VARIANTS=mn_small_dark,fr_regular_light`. */
const variants = process.env.VARIANTS?.split(",") ?? ALL_VARIANTS;

export default defineConfig({
  ...baseConfig,
  testDir: `${__dirname}/scenes`,
  projects: variants.map((name) => {
    const [language, size, colorScheme] = name.split("_");
    return { name, use: { language, locale: language, viewport: VIEWPORTS[size], colorScheme } };
  }),
});
