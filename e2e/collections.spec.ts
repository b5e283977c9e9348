import { expect, test } from "./support/fixtures";

test("Home leads through a TV trip to a filming location", async ({ app, page }) => {
  // The list starts with the current season, and Goblin is a winter trip.
  await page.clock.setSystemTime("2027-01-09T12:00:00+09:00");
  await app.open();

  await app.tap("See all: Korean TV trips");
  await app.tap(/^Goblin/);
  await expect(app.getText("Eun-tak’s school.")).toBeVisible();
  await app.tap(/^Jumunjin Breakwater/);

  await expect(page).toHaveURL(/\/places\/jumunjin-breakwater$/);
});

test("a route's map opens a numbered stop", async ({ app, page }) => {
  await app.open("/routes/royal-seoul");

  await app.tap(app.t("map.stop", { number: 6, name: "Gwangjang Market" }));

  await expect(page).toHaveURL(/\/places\/gwangjang-market$/);
});
