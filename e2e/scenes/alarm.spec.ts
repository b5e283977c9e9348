import { CHUNGJEONGNO, CITY_HALL, EWHA, LINE_2_URL, selectDestination } from "../support/alarm";
import { expect, test } from "../support/fixtures";

const SERVER_ERROR = { status: 500, json: { code: "internal_error", message: "" } };

async function startRide(app, page) {
  await app.open(LINE_2_URL);
  await page.addStyleTag({ content: "#ride-simulator { display: none }" });
  await selectDestination(app, page);
  await app.tap(app.t("alarm.start"));
}

test.describe("with permissions", () => {
  test.use({ permissions: ["geolocation", "notifications"], geolocation: CITY_HALL });

  test("choosing a ride", async ({ app, page }) => {
    await app.open("/alarm");
    await expect(app.getText("2")).toBeVisible();
    await app.capture("alarm-lines");
    await app.tap(app.t("alarm.modes.bus"), "radio");
    await expect(page.getByRole("progressbar")).toBeHidden();
    await app.capture("alarm-buses");
    await page.getByRole("searchbox").fill("zzz");
    await expect(app.getText(app.t("alarm.routes.emptyTitle"))).toBeVisible();
    await app.capture("alarm-no-lines");
    await app.tap(app.t("common.clear"));
    await app.tap(app.t("alarm.modes.subway"), "radio");
    await app.getText("2").click();
    await expect(page.getByRole("tab", { name: /시청/ })).toBeVisible();
    await app.capture("alarm-stops");
    await selectDestination(app, page);
    await app.capture("alarm-stop-selected");
    await app.tap(app.t("alarm.stops.change"));
    await app.capture("alarm-directions");
  });

  test("riding", async ({ app, page, context }) => {
    await startRide(app, page);
    await expect(app.getText(app.t("alarm.ride.onBoard"))).toBeVisible();
    await app.capture("alarm-waiting");
    await context.setGeolocation(CHUNGJEONGNO);
    await expect(app.getText(app.t("alarm.timeline.tags.here"))).toBeVisible();
    await app.capture("alarm-riding");
    await context.setGeolocation({ ...EWHA, accuracy: 5 });
    await expect(app.getText(app.t("alarm.phases.getReady"))).toBeVisible();
    await app.capture("alarm-fired");
    await context.setGeolocation({ latitude: 37.55675, longitude: 126.92364, accuracy: 5 });
    await expect(app.getText(app.t("alarm.ride.arrived"))).toBeVisible();
    await app.capture("alarm-arrived");
    await context.setOffline(true);
    await app.tap(app.t("common.done"));
    await expect(app.getText(app.t("common.errors.offline.title"))).toBeVisible();
    await app.capture("alarm-recent-offline");
    await app.tap(app.t("alarm.options"));
    await app.capture("alarm-options");
  });

  test("going the wrong way", async ({ app, page, context }) => {
    await startRide(app, page);
    await app.tap(app.t("alarm.ride.onBoard"));
    let { longitude } = CITY_HALL;
    await expect(async () => {
      longitude += 0.01;
      await context.setGeolocation({ ...CITY_HALL, longitude });
      await expect(app.getText(app.t("alarm.wrongWay.title"))).toBeVisible({ timeout: 500 });
    }).toPass();
    await app.capture("alarm-wrong-way");
  });

  test("loading and errors", async ({ app, page }) => {
    await page.route("**/transit/routes?*", () => {});
    await app.open("/alarm");
    await expect(page.getByRole("progressbar")).toBeVisible();
    await app.capture("alarm-lines-loading");

    await page.route("**/transit/routes/*", () => {});
    await page.goto(LINE_2_URL);
    await expect(page.getByRole("progressbar")).toBeVisible();
    await app.capture("alarm-stops-loading");
    await page.route("**/transit/routes/*", (route) => route.fulfill(SERVER_ERROR));
    await page.reload();
    await expect(app.getText(app.t("common.errors.server.title"))).toBeVisible();
    await app.capture("alarm-stops-error");

    await page.unroute("**/transit/routes/*");
    await app.tap(app.t("common.retry"));
    await page
      .getByRole("searchbox", { name: app.t("alarm.stops.search.destination") })
      .fill("zzz");
    await expect(app.getText(app.t("alarm.stops.emptyTitle"))).toBeVisible();
    await app.capture("alarm-no-stops");
  });

  test("without a signal", async ({ app, page }) => {
    await page.clock.install();
    await startRide(app, page);
    await app.tap(app.t("alarm.ride.onBoard"));
    await page.clock.fastForward("02:05");
    await expect(app.getText(app.t("alarm.timeline.tags.estimated"))).toBeVisible();
    await page.clock.fastForward("00:15");
    await app.capture("alarm-lost");
    await app.tap(app.t("common.back"));
    await expect(app.getText(app.t("home.stopAlarm"))).toBeVisible();
    await app.capture("alarm-banner");
  });
});

test.describe("without permissions", () => {
  test.use({ permissions: [] });

  test("from a place", async ({ app, page }) => {
    await app.open("/places/gyeongbokgung");
    const card = page.getByRole("button", { name: app.t("alarm.set") });
    await card.evaluate((element) => element.scrollIntoView({ block: "center" }));
    await app.capture("alarm-nearest-stop");
    await card.click();
    await expect(page.getByRole("tab", { name: /경복궁/ })).toBeVisible();
    await app.capture("alarm-boarding-stops");
    await page.getByRole("searchbox").fill("신사");
    await app.tap(/신사/, "radio");
    await app.tap(app.t("alarm.start"));
    await expect(app.getText(app.t("alarm.access.notifications.denied"))).toBeVisible();
    await app.capture("alarm-permissions");
    await app.tap(app.t("alarm.start"));
    await expect(app.getText(app.t("alarm.access.location.denied"))).toBeVisible();
    await app.capture("alarm-denied");
  });
});
