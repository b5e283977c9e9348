import { expect, type Locator, type Page } from "@playwright/test";
import type { AppDriver } from "./fixtures";

const DRAG_STEP_COUNT = 12;
const DRAG_START_TIMEOUT_MS = 3_000;

/** A stop's accessible name starts with its arrival time. */
export const getStops = (page: Page) => page.getByRole("button", { name: /^\d\d:\d\d, / });

export const getDayTab = (app: AppDriver, page: Page, number: number) =>
  page.getByRole("tab", { name: `${app.t("trips.day", { number })},` });

export async function readStopLabels(page: Page) {
  const labels = await getStops(page).evaluateAll((stops) => stops.map((stop) => stop.ariaLabel));
  return labels.map((label) => ({ time: label.slice(0, 5), name: label.split(", ")[1] }));
}

export async function readStopNames(page: Page) {
  return (await readStopLabels(page)).map(({ name }) => name);
}

/** Starts the browser's clock at `time` in Korea on Wednesday 10 March 2027. */
export function setKoreaTime(page: Page, time: string) {
  return page.clock.setSystemTime(new Date(`2027-03-10T${time}:00+09:00`));
}

export function waitForReply(page: Page, path: string) {
  return page
    .waitForResponse(
      (response) => response.url().endsWith(path) && response.request().method() !== "OPTIONS",
    )
    .then((response) => response.json());
}

export async function selectCalendarDays(page: Page, ...daysOfMonth: number[]) {
  for (const dayOfMonth of daysOfMonth) {
    await page
      .getByRole("checkbox")
      .filter({ hasText: new RegExp(`^${dayOfMonth}$`) })
      .click();
  }
}

/** Submits the open plan form for 15 March onward, and returns the server's plan. */
export async function requestPlan(app: AppDriver, page: Page, region: string, dayCount: number) {
  await app.tap(app.t("home.changeRegion", { region: app.t("places.regions.seoul") }));
  await app.tap(app.t(`places.regions.${region}`), "radio");
  await selectCalendarDays(page, 15, 14 + dayCount);
  const plan = waitForReply(page, "/plans");
  await app.tap(app.t("plans.form.submit"));
  await expect(getStops(page).first()).toBeVisible();
  return plan;
}

export async function movePointerTo(page: Page, target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2 + 4, { steps: DRAG_STEP_COUNT });
  // In a browser, gesture-handler drops a move that crosses the handle's edge, so end with short moves.
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });
}

/** Presses the stop's handle and waits until the drag starts, which adds a copy of the row to the portal. */
export async function startStopDrag(page: Page, stopIndex: number) {
  const handles = page.getByTestId("drag-handle");
  const handleCount = await handles.count();
  // The list ignores a press until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await expect(handles).toHaveCount(handleCount);
    await handles.nth(stopIndex).hover();
    await page.mouse.down();
    await expect(handles).toHaveCount(handleCount + 1, { timeout: DRAG_START_TIMEOUT_MS });
  }).toPass();
}

export async function dragStop(page: Page, stopIndex: number, target: Locator) {
  await startStopDrag(page, stopIndex);
  await movePointerTo(page, target);
  await page.mouse.up();
}

export async function closeSheet(app: AppDriver, page: Page) {
  await expect(page.getByRole("dialog")).toHaveCount(1);
  await app.tap(app.t("common.close"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

export async function selectTripOption(app: AppDriver, label: string) {
  await app.tap(app.t("trips.menu.title"));
  await app.tap(label);
}
