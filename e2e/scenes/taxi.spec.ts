import { expect, test } from "../support/fixtures";

test("taxi card", async ({ app }) => {
  await app.open("/taxi/new?placeId=gyeongbokgung");
  await app.tap(app.t("common.save"));
  await expect(app.getText(app.t("taxi.saved"))).toBeVisible();
  await app.capture("taxi-card");
  await app.tap(app.t("taxi.fullScreen"));
  await app.capture("taxi-full-screen");
  await app.tap(app.t("common.close"));
  await app.getText(app.t("taxi.pin")).click();
  await app.tap(app.t("common.back"));
  await app.tap(app.t("home.taxiCard"));
  await app.capture("taxi-list");
});

test("new taxi card", async ({ app, page }) => {
  await app.open("/taxi");
  await expect(app.getText(app.t("taxi.emptyTitle"))).toBeVisible();
  await app.capture("taxi-empty");
  await app.tap(app.t("taxi.addAddress"));
  await app.waitForControl(page.getByRole("textbox"));
  await page.getByRole("textbox").first().fill("161 Sajik-ro, Jongno-gu, Seoul");
  await app.capture("taxi-form");
  await app.tap(app.t("taxi.form.save"));
  await expect(app.getText(app.t("taxi.saved"))).toBeVisible();
  await app.capture("taxi-card-no-hangul");
});

test("help", async ({ app }) => {
  await app.open("/help");
  await expect(app.getText("119")).toBeVisible();
  await app.capture("help");
  await app.tap(/구급차를/);
  await app.capture("help-emergency-card");
  await app.tap(app.t("common.close"));
  await app.capture("help-end");
});

test("diet card", async ({ app, page }) => {
  await app.open("/help/diet");
  for (const index of [0, 2, 16]) await page.getByRole("checkbox").nth(index).click();
  await expect(app.getText("땅콩").last()).toBeVisible();
  await app.capture("help-diet");
  await app.tap(app.t("help.diet.show"));
  await app.capture("help-diet-card");
});

test("first-day guide", async ({ app }) => {
  await app.open("/help/guides/guide-airport");
  await expect(app.getText("1")).toBeVisible();
  await app.capture("help-guide");
});
