import type { Page } from "@playwright/test";
import { type AppDriver, expect } from "./fixtures";

export const PALACE_POSITION = { latitude: 37.576, longitude: 126.9767 };

export function getMapCenter(page: Page) {
  const { width, height } = page.viewportSize();
  return { x: width / 2, y: height / 2 };
}

/** Opens the map at street level on the simulated device position. */
export async function openMapAt(app: AppDriver, page: Page, position: typeof PALACE_POSITION) {
  await page.context().grantPermissions(["geolocation"]);
  await page.context().setGeolocation(position);
  await app.open("/map");
  await app.tap(app.t("map.myLocation"));
  await expect(page.getByTestId("user-position")).toHaveAttribute(
    "cy",
    String(getMapCenter(page).y),
  );
}

export async function longPressMapCenter(page: Page) {
  const { x, y } = getMapCenter(page);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.mouse.up();
}
