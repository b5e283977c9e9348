import { SIGNATURE_ROUTES, THEMES } from "@/dev/api/fixtures/collections";
import { listBundledRoutes, listBundledThemes } from "@/lib/collections/bundled";
import { getThemeCover } from "@/lib/collections/covers";
import { groupRoutesByRegion, groupThemesBySeason } from "@/lib/collections/groups";
import { getSeason } from "@/lib/collections/seasons";
import { isCoverMotif } from "@/lib/covers/motifs";
import { createTextLookup } from "@/lib/i18n/content-text";

const bundledThemes = listBundledThemes(createTextLookup("themes", "en"));
const bundledRoutes = listBundledRoutes(createTextLookup("routes", "en"));

test.each([
  ["2027-02-28", "winter"],
  ["2027-03-01", "spring"],
  ["2027-06-01", "summer"],
  ["2027-11-30", "autumn"],
  ["2027-12-01", "winter"],
])("%s is in %s", (date, expectedSeason) => {
  expect(getSeason(date)).toBe(expectedSeason);
});

test("theme groups start with the current season and wrap around the year", () => {
  const groups = groupThemesBySeason(bundledThemes, "autumn");

  expect(groups.map((group) => group.season)).toEqual([
    "autumn",
    null,
    "winter",
    "spring",
    "summer",
  ]);
});

test("route groups start with the selected region and omit regions without routes", () => {
  const groups = groupRoutesByRegion(SIGNATURE_ROUTES, "gangneung");

  expect(groups.map((group) => group.region)).toEqual(["gangneung", "seoul"]);
});

test("every bundled collection has a motif that the app can draw", () => {
  const motifs = [...bundledThemes, ...bundledRoutes].map(({ motif }) => motif);

  expect(motifs.filter((motif) => !isCoverMotif(motif))).toEqual([]);
});

test("a theme's palette overrides that of its season", () => {
  expect(getThemeCover({ ...THEMES[0], palette: "night" }).palette).toBe("night");
});

test("an unknown palette falls back to that of the season", () => {
  expect(getThemeCover({ ...THEMES[0], season: "winter", palette: "neon" }).palette).toBe("winter");
});
