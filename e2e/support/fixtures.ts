import { readdirSync } from "node:fs";
import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import { API_URL } from "./addresses";
import { createTranslator } from "./translations";

const SCREENSHOT_DIRECTORY = path.join(__dirname, "../../screenshots");
const ANIMATION_DURATION_MS = 600;
const SERIOUS_IMPACTS = ["serious", "critical"];

/** Keeps the browser on loopback. Photos come from PHOTO_DIRECTORY when it is set. */
async function blockExternalRequests(context: BrowserContext) {
  const directory = process.env.PHOTO_DIRECTORY;
  const photoNames = directory
    ? readdirSync(directory).filter((name) => /\.(jpg|webp)$/.test(name))
    : [];
  let requestCount = 0;
  await context.route(/^https?:\/\/(?!localhost[:/]|127\.0\.0\.1[:/])/, (route) => {
    if (!directory || route.request().resourceType() !== "image") return route.abort();
    requestCount += 1;
    return route.fulfill({
      path: path.join(directory, photoNames[requestCount % photoNames.length]),
    });
  });
}

async function skipOnboarding(page: Page, preferences: object) {
  const data = {
    hasOnboarded: true,
    colorTheme: "celadon",
    colorMode: "system",
    region: "seoul",
    ...preferences,
  };
  await page.addInitScript(
    (record) => {
      if (!localStorage.getItem("device/preferences"))
        localStorage.setItem("device/preferences", record);
    },
    JSON.stringify({ version: 1, data }),
  );
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "")}`),
    );
}

/** Drives one device. Call it with a page of a new context for a second device. */
export async function createAppDriver(page: Page, language = "en") {
  await blockExternalRequests(page.context());
  // Against a running Metro server, a hot reload would restart the app in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.addInitScript((url) => {
    globalThis.nadeuriApiUrl = url;
  }, API_URL);

  /** A sheet mounts below the viewport, where Playwright could scroll to it before it opens. */
  async function waitForControl(control: Locator) {
    await control.first().waitFor();
    const sheetTitle = page
      .getByRole("dialog")
      .filter({ has: control })
      .getByRole("heading")
      .first();
    if ((await sheetTitle.count()) === 0) return;
    await expect(sheetTitle).toBeInViewport({ ratio: 1 });
    // hover waits until the title has stopped moving.
    await sheetTitle.hover();
  }

  return {
    t: createTranslator(language),
    waitForControl,

    /** Opens `url` as a guest who has finished onboarding. */
    async open(url = "/", preferences = {}) {
      await skipOnboarding(page, { language, ...preferences });
      await page.goto(url);
    },

    async tap(name: string | RegExp, role: Parameters<Page["getByRole"]>[0] = "button") {
      const control = page.getByRole(role, { name, exact: true });
      await waitForControl(control);
      await control.click();
    },

    /** Finds text on the visible screen only; screens lower in the stack stay in the DOM. */
    getText: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),

    /** Saves a screenshot under `npm run screenshots`; otherwise checks the screen with axe. */
    async capture(name: string) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const variant = base.info().project.name;
      if (variant)
        await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`) });
      else expect.soft(await findSeriousViolations(page), `axe findings on ${name}`).toEqual([]);
    },
  };
}

export type AppDriver = Awaited<ReturnType<typeof createAppDriver>>;

export const test = base.extend<{ language: string; fontScale?: number; app: AppDriver }>({
  language: ["en", { option: true }],
  fontScale: [undefined, { option: true }],
  app: async ({ page, language, fontScale }, use) => {
    await page.addInitScript((scale) => {
      globalThis.nadeuriFontScale = scale;
    }, fontScale);
    const uncaughtErrors: string[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.message));
    await use(await createAppDriver(page, language));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
