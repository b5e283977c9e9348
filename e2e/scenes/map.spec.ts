import { expect, test } from "../support/fixtures";
import { longPressMapCenter, openMapAt, PALACE_POSITION } from "../support/map";

const POINTS = {
  place: PALACE_POSITION,
  near: { latitude: 37.5045, longitude: 127.052 },
  neighborhood: { latitude: 35.872, longitude: 128.63, zoomOutCount: 3 },
  sea: { latitude: 35.13, longitude: 129.18, zoomOutCount: 3 },
  abroad: { latitude: 34.6, longitude: 129.4, zoomOutCount: 7 },
};

test("map and filters", async ({ app }) => {
  await app.open("/map");
  await expect(app.getText(app.t("map.hint"))).toBeVisible();
  await app.capture("map");
  await app.tap(app.t("places.regions.seoul"));
  await app.tap(app.t("places.regions.busan"), "radio");
  await app.capture("map-busan");
  await app.tap(app.t("places.regions.busan"));
  await app.tap(app.t("places.regions.gangneung"), "radio");
  await app.capture("map-gangneung");
  await app.tap(app.t("places.explore.category"));
  await app.tap(app.t("places.categories.temple"), "radio");
  for (let step = 0; step < 4; step += 1) await app.tap(app.t("map.zoomOut"));
  await app.capture("map-country-filtered");
});

test("place preview and offline map", async ({ app, page, context }) => {
  await app.open("/map?placeId=gyeongbokgung");
  await expect(page.getByRole("button", { name: app.t("map.taxiCard") })).toBeVisible();
  await app.capture("map-preview");
  await context.setOffline(true);
  await expect(page.getByRole("button", { name: app.t("common.retry") })).toBeVisible();
  await app.capture("map-offline");
});

test("preview of a place with a long name", async ({ app, page }) => {
  await app.open("/map?placeId=mmca-seoul");
  await expect(page.getByRole("button", { name: app.t("map.taxiCard") })).toBeVisible();
  await app.capture("map-preview-long-name");
});

test("places at one position", async ({ app, page }) => {
  await page.route("**/places/markers?*", async (route) => {
    const { items } = await (await route.fetch()).json();
    const [{ lat, lng }] = items;
    const stackedItems = items.slice(0, 3).map((item) => ({ ...item, lat, lng, region: "seoul" }));
    await route.fulfill({ json: { items: stackedItems, totalCount: stackedItems.length } });
  });
  await app.open("/map");
  await app.getText("+2").click();
  await expect(app.getText(app.t("map.placesHere"))).toBeVisible();
  await app.capture("map-cluster-sheet");
});

for (const [name, { zoomOutCount = 1, ...position }] of Object.entries(POINTS)) {
  test(`long press: ${name}`, async ({ app, page }) => {
    await openMapAt(app, page, position);
    for (let step = 0; step < zoomOutCount; step += 1) await app.tap(app.t("map.zoomOut"));
    await longPressMapCenter(page);
    await expect(page.getByRole("progressbar")).toBeHidden();
    await app.capture(`map-point-${name}`);
  });
}

test("long press: loading and error", async ({ app, page }) => {
  const pendingRoutes = [];
  await page.route("**/geo/nearest?*", (route) => pendingRoutes.push(route));
  await app.open("/map");
  await app.tap(app.t("map.identifyCenter"));
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.capture("map-point-loading");
  await pendingRoutes[0].abort();
  await expect(page.getByRole("button", { name: app.t("common.retry") })).toBeVisible();
  await app.capture("map-point-error");
});

test("location denied", async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.open("/map", { region: "sokcho" });
  await app.tap(app.t("map.myLocation"));
  await expect(app.getText(app.t("map.location.deniedTitle"))).toBeVisible();
  await app.capture("map-location-denied");
});

test("map loading", async ({ app, page }) => {
  await page.route("**/places/markers?*", () => {});
  await app.open("/map");
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.capture("map-loading");
});

test("build without a map", async ({ app, page }) => {
  await page.addInitScript(() => {
    globalThis.nadeuriHasNoMap = true;
  });
  await app.open("/map");
  await expect(page.getByRole("button", { name: /경복궁/ })).toBeVisible();
  await app.capture("map-list");
});

test("stops map", async ({ app, page, context }) => {
  await app.open("/routes/royal-seoul");
  await page
    .getByTestId("map-frame")
    .evaluate((frame) => frame.scrollIntoView({ block: "center" }));
  await app.capture("map-stops");
  await context.setOffline(true);
  await expect(app.getText(app.t("map.stopsOffline"))).toBeVisible();
  await app.capture("map-stops-offline");
});

test("directions offline", async ({ app, page, context }) => {
  await app.open("/places/gyeongbokgung");
  await expect(page.getByRole("button", { name: app.t("map.directions.title") })).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText(app.t("common.offlineBanner"))).toBeVisible();
  await app.tap(app.t("map.directions.title"));
  await app.capture("map-directions-offline");
});

test("app for directions", async ({ app }) => {
  await app.open("/profile");
  await app.getText(app.t("map.directions.app")).click();
  await app.capture("map-app-sheet");
});
