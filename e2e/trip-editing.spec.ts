import type { Page } from "@playwright/test";
import { API_URL } from "./support/addresses";
import { type AppDriver, expect, test } from "./support/fixtures";
import {
  dragStop,
  getDayTab,
  getStops,
  movePointerTo,
  readStopNames,
  selectCalendarDays,
  setKoreaTime,
  startStopDrag,
} from "./support/trips";

const PALACE = { id: "gyeongbokgung", name: "Gyeongbokgung Palace" };
const TOWER = { id: "n-seoul-tower", name: "N Seoul Tower" };
const STREET = { id: "insadong", name: "Insa-dong" };
const MARKET = { id: "gwangjang-market", name: "Gwangjang Market" };

async function addStops(app: AppDriver, page: Page, places) {
  await app.tap("Add a stop");
  for (const { name } of places) {
    await page.getByRole("searchbox").fill(name);
    await page
      .getByRole("checkbox")
      .filter({ has: page.getByText(name, { exact: true }) })
      .click();
  }
  await app.tap("Done");
  await expect(getStops(page)).toHaveCount(places.length);
  await expect(app.getText(/≈/)).toHaveCount(0);
}

async function createManualTrip(app: AppDriver, page: Page, dayCount: number) {
  await setKoreaTime(page, "09:30");
  await app.open("/plan/new");
  await selectCalendarDays(page, 17, 16 + dayCount);
  await app.tap(app.t("plans.form.manual"));
  await addStops(app, page, [PALACE, TOWER, STREET]);
}

async function expectStops(page: Page, places) {
  await expect.poll(() => readStopNames(page)).toEqual(places.map(({ name }) => name));
}

async function expectRoutedTravelTime(app: AppDriver, origin, destination) {
  const response = await fetch(`${API_URL}/route?from=${origin.id}&to=${destination.id}`);
  const { durationMinutes } = await response.json();
  await expect(app.getText(`${durationMinutes} min travel`)).toBeVisible();
}

test("acceptance check 6: dragging stop 3 to Day 2 moves it and recomputes travel times", async ({
  app,
  page,
}) => {
  await createManualTrip(app, page, 2);
  await getDayTab(app, page, 2).click();
  await addStops(app, page, [MARKET]);
  await getDayTab(app, page, 1).click();
  await expectStops(page, [PALACE, TOWER, STREET]);

  await dragStop(page, 2, getDayTab(app, page, 2));

  await expectStops(page, [MARKET, STREET]);
  await expectRoutedTravelTime(app, MARKET, STREET);
  await getDayTab(app, page, 1).click();
  await expectStops(page, [PALACE, TOWER]);
  await expectRoutedTravelTime(app, PALACE, TOWER);
});

test("dragging reorders a day, and Undo restores it", async ({ app, page }) => {
  await createManualTrip(app, page, 1);

  await dragStop(page, 2, page.getByTestId("drag-handle").first());
  await expectStops(page, [STREET, PALACE, TOWER]);
  await app.tap("Undo");

  await expectStops(page, [PALACE, TOWER, STREET]);
});

test("holding a stop at the edge of the tabs scrolls to the last day", async ({ app, page }) => {
  await createManualTrip(app, page, 7);
  const { y, height } = await getDayTab(app, page, 1).boundingBox();

  await startStopDrag(page, 0);
  await movePointerTo(page, getDayTab(app, page, 4));
  await page.mouse.move(page.viewportSize().width - 24, y + height / 2, { steps: 10 });
  await expect(getDayTab(app, page, 7)).toBeInViewport({ ratio: 1 });
  await page.mouse.up();

  await expect(getDayTab(app, page, 7)).toHaveAttribute("aria-selected", "true");
  await expectStops(page, [PALACE]);
});

test("Best order puts the neighboring stops together", async ({ app, page }) => {
  await createManualTrip(app, page, 1);

  await app.tap("Best order");

  await expect(app.getText(/^Reordered: \d+ min less travel$/)).toBeVisible();
  expect((await readStopNames(page))[1]).not.toBe(TOWER.name);
});
