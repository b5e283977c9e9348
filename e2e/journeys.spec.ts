import { CITY_HALL } from "./support/alarm";
import { expect, test } from "./support/fixtures";

test.describe("a K-drama fan who reads Thai", () => {
  test.use({ language: "th", locale: "th-TH" });

  test.beforeEach(async ({ app, page }) => {
    await page.goto("/");
    await app.tap(app.t("onboarding.continueAsGuest"));
  });

  test("finds a filming location by the show's Thai title", async ({ app, page }) => {
    await app.tap(app.t("common.tabs.explore"), "tab");
    await page.getByRole("searchbox").fill("ก็อบลิน คังนึง");

    await app.tap(/주문진.*방[사파]제/);

    await expect(page).toHaveURL(/\/places\/jumunjin-breakwater$/);
  });

  test("looks up a sign without finishing a lesson", async ({ app }) => {
    await app.tap(app.t("common.tabs.learn"), "tab");
    await app.tap("ป้าย");

    await app.tap(/^출구/);

    await expect(app.getText("chulgu")).toBeVisible();
  });
});

test.describe("a resident who reads Nepali", () => {
  test.use({
    language: "ne",
    permissions: ["geolocation", "notifications"],
    geolocation: CITY_HALL,
  });

  test("repeats a bus ride's alarm in two taps from Home", async ({ app, page }) => {
    await app.open("/alarm");
    await app.tap(app.t("alarm.modes.bus"), "radio");
    await app.getText(app.t("alarm.routes.busName", { name: "400" })).click();
    await page
      .getByRole("radio", { name: app.t("alarm.stopCount", { count: 4 }) })
      .first()
      .click();
    await app.tap(app.t("alarm.start"));
    await app.tap(app.t("alarm.cancel"));
    await page.goto("/");

    await app.tap(app.t("home.stopAlarm"));
    await app.tap(new RegExp(`^${app.t("alarm.recent.repeat", { from: ".+", to: ".+" })}$`));

    await expect(app.getText(app.t("alarm.ride.onBoard"))).toBeVisible();
  });
});
