import type { Locator } from "@playwright/test";

export function scrollToCenter(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: "center" }));
}
