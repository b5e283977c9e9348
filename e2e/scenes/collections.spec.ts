import { expect, test } from "../support/fixtures";
import { scrollToCenter } from "../support/scrolling";

const LISTS = { themes: "/collections", "tv-trips": "/collections/tv-trips", routes: "/routes" };

test("collection lists", async ({ app, page }) => {
  for (const [name, url] of Object.entries(LISTS)) {
    await app.open(url);
    await expect(page.getByRole("heading").nth(1)).toBeVisible();
    await app.capture(name);
  }
  await page.route("**/signature-routes?*", (route) =>
    route.fulfill({ json: { items: [], totalCount: 0 } }),
  );
  await page.reload();
  await expect(app.getText(app.t("collections.emptyTitle"))).toBeVisible();
  await app.capture("routes-empty");
});

test("theme and TV trip", async ({ app, page }) => {
  await app.open("/collections/city-lights");
  await expect(page.getByRole("button", { name: /남산서울타워/ })).toBeVisible();
  await app.capture("theme");
  await app.open("/collections/goblin");
  await page.getByRole("button", { name: /주문진 방파제/ }).scrollIntoViewIfNeeded();
  await app.capture("tv-trip");
  await page.getByRole("button", { name: /주문진 방파제/ }).click();
  await scrollToCenter(app.getText(app.t("collections.filmedHere")));
  await app.capture("filming-location");
});

test("signature route", async ({ app, context }) => {
  await app.open("/routes/royal-seoul");
  const stopsHeading = app.getText(app.t("collections.stops"));
  await expect(stopsHeading).toBeVisible();
  await app.capture("route");
  await scrollToCenter(stopsHeading);
  await app.capture("route-stops");
  await context.setOffline(true);
  await expect(app.getText(app.t("map.stopsOffline"))).toBeVisible();
  await app.capture("route-offline");
});

test("collection loading and error", async ({ app, page }) => {
  await page.route("**/themes/temples?*", () => {});
  await app.open("/collections/temples");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.capture("theme-loading");
  await page.route("**/themes/temples?*", (route) =>
    route.fulfill({ status: 502, body: "Bad Gateway" }),
  );
  await page.reload();
  await expect(app.getText(app.t("common.errors.server.title"))).toBeVisible();
  await app.capture("theme-error");
});

test("question with chips", async ({ app, page }) => {
  await app.open("/explore");
  await page.getByRole("searchbox").fill("food near Myeongdong, no markets");
  await expect(page.getByRole("button", { name: /명동교자/ })).toBeVisible();
  await app.capture("explore-question");
});

test("collections on Home", async ({ app }) => {
  await app.open();
  await scrollToCenter(app.getText(app.t("collections.routes")));
  await app.capture("home-collections");
});
