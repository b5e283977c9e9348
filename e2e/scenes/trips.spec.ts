import { installSession } from "../support/account";
import { expect, test } from "../support/fixtures";
import {
  closeSheet,
  getDayTab,
  getStops,
  movePointerTo,
  readStopNames,
  requestPlan,
  selectCalendarDays,
  selectTripOption,
  setKoreaTime,
  startStopDrag,
} from "../support/trips";

const HONGDAE = { latitude: 37.5563, longitude: 126.9236 };

test.beforeEach(({ page }) => setKoreaTime(page, "09:30"));

test("plan form", async ({ app, page, context }) => {
  await app.open("/trips");
  await expect(app.getText(app.t("trips.list.emptyTitle"))).toBeVisible();
  await app.capture("trips-empty");
  await app.tap(app.t("trips.list.plan"));
  await app.capture("plan-form");
  await selectCalendarDays(page, 15, 24);
  await app.tap(app.t("plans.form.submit"));
  await app.capture("plan-form-too-long");
  await selectCalendarDays(page, 16);
  await context.setOffline(true);
  await app.tap(app.t("plans.form.submit"));
  await app.getText(app.t("plans.budgets.high")).scrollIntoViewIfNeeded();
  await app.capture("plan-form-offline");
  await app.tap(app.t("plans.form.manual"));
  await app.capture("itinerary-empty-day");
  await app.tap(app.t("trips.add.stop"));
  await app.capture("itinerary-add-offline");
  await context.setOffline(false);
  await page
    .getByRole("checkbox", { name: /경복궁/ })
    .first()
    .click();
  await app.capture("itinerary-add");
  await app.tap(app.t("places.bookmarks.title"), "checkbox");
  await app.capture("itinerary-add-no-bookmarks");
});

test("itinerary", async ({ app, page }) => {
  await app.open("/plan/new");
  await requestPlan(app, page, "seoul", 3);
  await app.capture("itinerary");
  await app.getText(app.t("plans.tryAnother")).scrollIntoViewIfNeeded();
  await app.capture("itinerary-end");
  await getStops(page).first().click();
  await app.capture("itinerary-stop-sheet");
  await app.tap(app.t("trips.swap.title"));
  await expect(page.getByRole("progressbar")).toBeHidden();
  await app.capture("itinerary-swap-sheet");
  await closeSheet(app, page);
  await startStopDrag(page, 0);
  await movePointerTo(page, getDayTab(app, page, 2));
  await app.capture("itinerary-drag");
  await page.mouse.up();
  await expect(getDayTab(app, page, 2)).toHaveAttribute("aria-selected", "true");
  await app.getText(app.t("trips.add.stop")).scrollIntoViewIfNeeded();
  await app.capture("itinerary-conflict");
  await app.tap(app.t("trips.map.show"));
  await app.capture("itinerary-map");
});

test("trip options", async ({ app, page, context }) => {
  await app.open("/plan/new");
  const plan = await requestPlan(app, page, "busan", 7);
  await app.tap(app.t("trips.menu.title"));
  await app.capture("itinerary-menu");
  await app.tap(app.t("trips.menu.rename"));
  await app.capture("itinerary-rename");
  await closeSheet(app, page);
  await selectTripOption(app, app.t("trips.dates.title"));
  await app.waitForControl(page.getByRole("checkbox"));
  await selectCalendarDays(page, 17, 22);
  await app.capture("itinerary-dates");
  await closeSheet(app, page);
  await app.tap(app.t("trips.startTime.action", { time: plan.days[0].startTime }));
  await app.capture("itinerary-start-time");
  await closeSheet(app, page);
  await context.setOffline(true);
  await getStops(page).first().click();
  await app.tap(app.t("trips.stop.moveLater"));
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.capture("itinerary-offline");
  await getStops(page).first().click();
  await app.tap(app.t("trips.swap.title"));
  await expect(app.getText(app.t("common.retry"))).toBeVisible();
  await app.capture("itinerary-swap-offline");
});

test("saved trips", async ({ app, page }) => {
  await installSession(page);
  await app.open("/plan/new");
  await requestPlan(app, page, "gangneung", 3);
  await app.tap(app.t("trips.save"));
  await app.capture("itinerary-saved");
  await page.goto("/places/gyeongbokgung");
  await app.tap(app.t("trips.add.toTrip"));
  await app.capture("trips-add-sheet");
  await app.tap(app.t("trips.add.newTrip"));
  await expect(getStops(page)).toHaveCount(1);
  await page.goto("/trips");
  await expect(app.getText(app.t("trips.list.groups.upcoming"))).toBeVisible();
  await app.capture("trips");
  await app.tap(app.t("trips.list.plan"));
  await app.tap(app.t("plans.form.submit"));
  await app.capture("plan-replace-sheet");
  await closeSheet(app, page);
  await app.tap(app.t("common.back"));
  await app.tap(app.t("common.tabs.home"), "tab");
  await app.tap(app.t("home.planDay"));
  await app.capture("plan-today-replace");
  await page.goto("/trips/unknown");
  await expect(app.getText(app.t("trips.missing.title"))).toBeVisible();
  await app.capture("itinerary-missing");
});

test("plan from now", async ({ app, page, context }) => {
  await app.open();
  await page.route("**/plans", () => {});
  await app.tap(app.t("home.planDay"));
  await app.capture("plan-today-loading");
  await app.tap(app.t("common.back"));
  await page.unroute("**/plans");
  await context.setOffline(true);
  await app.tap(app.t("home.planDay"));
  await expect(app.getText(app.t("common.retry"))).toBeVisible();
  await app.capture("plan-today-offline");
  await context.setOffline(false);
  await app.tap(app.t("common.retry"));
  await expect(getStops(page).first()).toBeVisible();
  await app.capture("plan-today");
  await context.grantPermissions([]);
  await app.getText(app.t("plans.location.title")).click();
  await app.capture("plan-today-location-denied");
});

test("plan from now with nothing open", async ({ app, page }) => {
  const json = { code: "no_open_places", message: "No place is open", field: "region" };
  await page.route("**/plans", (route) => route.fulfill({ status: 422, json }));
  await app.open("/plan/today");
  await expect(app.getText(app.t("plans.today.nothingOpen"))).toBeVisible();
  await app.capture("plan-today-nothing-open");
});

test("late plan from the user's position", async ({ app, page, context }) => {
  await context.grantPermissions(["geolocation"]);
  await context.setGeolocation(HONGDAE);
  await setKoreaTime(page, "22:00");
  await app.open("/plan/today");
  await expect(app.getText(app.t("trips.travel.start"))).toBeVisible();
  await app.capture("plan-today-late");
  await app.tap(app.t("trips.add.stop"));
  await page
    .getByRole("checkbox", { name: /경복궁/ })
    .first()
    .click();
  await app.capture("itinerary-add-conflict");
  await app.tap(app.t("common.done"));
  await expect(getStops(page).first()).toBeVisible();
  const name = (await readStopNames(page)).at(-1);
  await page.getByRole("button", { name: `${app.t("trips.travel.title", { name })},` }).click();
  await expect(app.getText(app.t("trips.travel.board")).first()).toBeVisible();
  await app.capture("itinerary-journey-sheet");
});
