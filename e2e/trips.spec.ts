import type { Page } from "@playwright/test";
import { callApi, completeSignIn, createEmail, installSession } from "./support/account";
import { API_URL } from "./support/addresses";
import { type AppDriver, createAppDriver, expect, test } from "./support/fixtures";
import {
  getDayTab,
  getStops,
  readStopLabels,
  readStopNames,
  requestPlan,
  setKoreaTime,
  waitForReply,
} from "./support/trips";

const GANGNEUNG_STATION = { latitude: 37.7641, longitude: 128.8996 };

async function expectOpenStopsOnThreeDays(app: AppDriver, page: Page, plan) {
  await expect(page.getByRole("tab")).toHaveCount(3);
  for (const { index, date, stops } of plan.days) {
    await getDayTab(app, page, index + 1).click();
    expect([4, 5]).toContain(stops.length);
    await expect
      .poll(() => readStopLabels(page))
      .toEqual(
        stops.map(({ arrivalTime, place }) => ({
          time: arrivalTime,
          name: place.name.split(", ")[0],
        })),
      );
    for (const { placeId } of stops) {
      const response = await fetch(`${API_URL}/places/${placeId}/schedule?from=${date}&to=${date}`);
      expect(response.status).toBe(200);
      expect((await response.json()).items[0].status).not.toBe("closed");
    }
  }
}

test.beforeEach(({ page }) => setKoreaTime(page, "09:30"));

test("a fresh install leads through onboarding, Home and a plan to a place", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await page.getByRole("radio", { name: /^English/ }).click();
  await app.tap("Continue as guest");

  await app.tap("Plan my day from now");
  await expect(getStops(page).nth(3)).toBeAttached();
  const [firstName] = await readStopNames(page);
  await getStops(page).first().click();
  await app.tap("About this place");

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("heading", { name: firstName })).toBeVisible();
  await expect(app.getText("Hours today")).toBeVisible();
});

test("acceptance check 5: a guest gets 3 days of 4 to 5 open stops in Gangneung", async ({
  app,
  page,
}) => {
  await app.open("/plan/new");

  const plan = await requestPlan(app, page, "gangneung", 3);

  await expectOpenStopsOnThreeDays(app, page, plan);
});

test("acceptance check 5: a signed-in user gets that plan and saves it", async ({ app, page }) => {
  const session = await installSession(page);
  await app.open("/plan/new");

  const plan = await requestPlan(app, page, "gangneung", 3);
  await app.tap("Save trip");

  await expectOpenStopsOnThreeDays(app, page, plan);
  const days = plan.days.map(({ stops }) => ({ stops: stops.map(({ placeId }) => ({ placeId })) }));
  await expect
    .poll(async () => (await (await callApi(session, "GET", "/trips")).json()).items)
    .toMatchObject([{ region: "gangneung", source: "ai", days }]);
});

test("Plan my day takes the region from the user's position", async ({ app, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation(GANGNEUNG_STATION);
  await app.open();

  await app.tap("Plan my day from now");

  await expect(app.getText("1 day in Gangneung")).toBeVisible();
  await expect(app.getText("From your location")).toBeVisible();
});

test("at 22:00 Plan my day offers tomorrow's plan", async ({ app, page }) => {
  await setKoreaTime(page, "22:00");
  await app.open("/plan/today");

  await app.tap("Plan tomorrow");

  await expect(getDayTab(app, page, 2)).toHaveAttribute("aria-selected", "true");
  await expect(getStops(page).nth(2)).toBeAttached();
});

test.describe("west of UTC", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("a trip keeps the selected dates", async ({ app, page }) => {
    await app.open("/plan/new");

    const plan = await requestPlan(app, page, "seoul", 2);

    expect(plan.days.map(({ date }) => date)).toEqual(["2027-03-15", "2027-03-16"]);
    await expect(getDayTab(app, page, 1)).toContainText("Mon 15");
  });
});

test("a trip saved on another device opens offline with its places and taxi cards", async ({
  app,
  page,
  browser,
}) => {
  const email = createEmail();
  await app.open("/plan/new");
  const { place, arrivalTime } = (await requestPlan(app, page, "seoul", 2)).days[1].stops[1];
  await app.tap("Save trip");
  await app.waitForControl(page.getByRole("textbox"));
  await completeSignIn(app, page, email);
  const otherPage = await (await browser.newContext()).newPage();
  const otherApp = await createAppDriver(otherPage);
  await setKoreaTime(otherPage, "09:30");
  await installSession(otherPage, email);
  const placeDownload = waitForReply(otherPage, `/places/${place.id}?lang=en`);
  await otherApp.open("/trips");
  await placeDownload;
  await expect
    .poll(() => otherPage.evaluate(() => localStorage.getItem("account/trip-details")))
    .toContain(`"${place.id}/`);

  await otherPage.context().setOffline(true);
  await otherApp.tap(/^2 days in Seoul/);
  await getDayTab(otherApp, otherPage, 2).click();
  await otherPage.getByRole("button", { name: `${arrivalTime}, ${place.name}` }).click();
  await otherApp.tap("About this place");
  await expect(otherApp.getText("Foreign cards")).toBeVisible();
  await otherApp.tap("Taxi");

  await expect(otherApp.getText(place.dropOff)).toBeVisible();
  await expect(otherApp.getText(place.addressKo)).toBeVisible();
  await otherPage.context().close();
});
