import { expect, test } from "../support/fixtures";
import { scrollToCenter } from "../support/scrolling";

test("onboarding", async ({ app, page }) => {
  await app.open("/", { hasOnboarded: false });
  await expect(page.getByRole("radio")).toHaveCount(13);
  await app.capture("onboarding");
});

test("home", async ({ app, page }) => {
  await app.open();
  const palaceTile = page.getByRole("button", { name: /경복궁/ }).first();
  await expect(palaceTile).toBeVisible();
  await app.capture("home");
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await app.capture("home-end");
  await app.tap(app.t("home.changeRegion", { region: app.t("places.regions.seoul") }));
  await app.capture("home-region-sheet");
});

test("explore", async ({ app, page, context }) => {
  await app.open("/explore");
  await expect(page.getByRole("button", { name: /경복궁/ })).toBeVisible();
  await app.capture("explore");
  await app.tap(app.t("places.explore.category"));
  await app.capture("explore-category-sheet");
  await app.tap(app.t("common.close"));
  await page.getByRole("searchbox").fill("qzxqzx");
  await expect(app.getText(app.t("places.explore.emptyTitle"))).toBeVisible();
  await app.capture("explore-empty");
  await context.setOffline(true);
  await app.capture("explore-offline");
});

test("loading and server error", async ({ app, page }) => {
  await page.route("**/places?*", () => {});
  await app.open("/explore");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.capture("explore-loading");
  await page.route("**/places?*", (route) => route.fulfill({ status: 502, body: "Bad Gateway" }));
  await app.tap(app.t("places.explore.free"), "checkbox");
  await expect(app.getText(app.t("common.errors.server.title"))).toBeVisible();
  await app.capture("explore-error");
});

test("place", async ({ app, page }) => {
  await app.open("/places/gyeongbokgung");
  await app.tap(app.t("places.bookmarks.add"));
  await app.capture("place");
  await scrollToCenter(app.getText(app.t("places.facts.closedDays")));
  await app.capture("place-facts");
  await scrollToCenter(page.getByRole("button", { name: app.t("places.showOnMap") }));
  await app.capture("place-address");
  await scrollToCenter(app.getText(app.t("places.week.title")));
  await app.capture("place-hours");
  await app.getText(app.t("places.nearby")).scrollIntoViewIfNeeded();
  await app.capture("place-end");
  await page.goto("/bookmarks");
  await expect(page.getByRole("button", { name: /경복궁/ })).toBeVisible();
  await app.capture("bookmarks");
});

test("empty bookmarks", async ({ app }) => {
  await app.open("/bookmarks");
  await expect(app.getText(app.t("places.bookmarks.emptyTitle"))).toBeVisible();
  await app.capture("bookmarks-empty");
});

test("not found", async ({ app }) => {
  await app.open("/places/no-such-place");
  await expect(app.getText(app.t("common.errors.notFound.title"))).toBeVisible();
  await app.capture("not-found");
});

test("about", async ({ app }) => {
  await app.open("/about");
  await expect(app.getText(app.t("profile.about.credits"))).toBeVisible();
  await app.capture("about");
});

test("profile", async ({ app }) => {
  await app.open("/profile");
  await expect(app.getText(app.t("profile.appearance"))).toBeVisible();
  await app.capture("profile");
  await app.tap(new RegExp(`^${app.t("profile.language")}`));
  await app.capture("profile-language-sheet");
});
