import type { Page } from "@playwright/test";
import type { AppDriver } from "./fixtures";

export const CITY_HALL = { latitude: 37.56353, longitude: 126.97527, accuracy: 20 };
export const CHUNGJEONGNO = { latitude: 37.55974, longitude: 126.96446, accuracy: 20 };
export const EWHA = { latitude: 37.55673, longitude: 126.9459, accuracy: 20 };
export const LINE_2_URL = "/alarm/stops?routeId=seoul-line-2";

/** Selects Hongik University once location has filled in the boarding stop. */
export async function selectDestination(app: AppDriver, page: Page) {
  await page.getByRole("searchbox", { name: app.t("alarm.stops.search.destination") }).fill("홍대");
  await app.tap(/홍대입구/, "radio");
}
