import { CITY_HALL, EWHA, LINE_2_URL, selectDestination } from "./support/alarm";
import { expect, test } from "./support/fixtures";

test.use({ permissions: ["geolocation", "notifications"], geolocation: CITY_HALL });

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    globalThis.notificationTitles = [];
    globalThis.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options);
        globalThis.notificationTitles.push(title);
      }
    };
  }),
);

const getNotificationTitles = (page) => page.evaluate(() => globalThis.notificationTitles);
const getAlarmState = (page) =>
  page.evaluate(() => JSON.parse(localStorage.getItem("device/alarm")).data.alarm.tracker.state);

test("acceptance check 9: a position 2 stops before the target fires a notification", async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await app.tap("Stop alarm");
  await app.tap(/Line 2.*City Hall/);
  await selectDestination(app, page);
  await app.tap("Start alarm");
  await expect(page.getByRole("heading", { name: "5 stops" })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading", { name: "5 stops" })).toBeVisible();
  expect(await getAlarmState(page)).toBe("armed");

  await context.setGeolocation(EWHA);

  await expect(app.getText("Get ready to get off")).toBeVisible();
  expect(await getNotificationTitles(page)).toEqual(["Get ready to get off"]);
  expect(await getAlarmState(page)).toBe("fired");
});

test("a simulated ride alerts twice, ends on arrival and is reversed offline", async ({
  app,
  page,
  context,
}) => {
  await app.open(LINE_2_URL);
  await selectDestination(app, page);
  await app.tap("Start alarm");

  await app.tap("Simulate ride");

  await expect(app.getText("You’re here")).toBeVisible({ timeout: 60_000 });
  expect(await getNotificationTitles(page)).toEqual([
    "Get ready to get off",
    "Get off at the next stop",
  ]);
  await context.setOffline(true);
  await app.tap("Done");
  await app.tap("Ride back from Hongik Univ. to City Hall");
  await expect(app.getText("To City Hall")).toBeVisible();
});
