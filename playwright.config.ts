import { execSync } from "node:child_process";
import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { API_PORT, API_URL, APP_PORT, APP_URL } from "./e2e/support/addresses";

// The headless shell, where it is installed, needs much less CPU than the full browser.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium-headless-shell || command -v chromium", {
    encoding: "utf8",
  }).trim();

const apiServer = {
  command: `.venv/bin/python -m dev --port ${API_PORT} --no-reload --temporary-database`,
  cwd: `${__dirname}/server`,
  url: `${API_URL}/health`,
  timeout: 300_000,
  gracefulShutdown: { signal: "SIGINT", timeout: 15_000 },
} as const;

const appServer = {
  command: `npx sirv dev/dist --single --quiet --port ${APP_PORT}`,
  cwd: __dirname,
  url: APP_URL,
};

export default defineConfig({
  testDir: `${__dirname}/e2e`,
  outputDir: `${__dirname}/test-results`,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Math.min(3, availableParallelism()),
  forbidOnly: true,
  reporter: "list",
  webServer: [
    ...(process.env.E2E_API_URL ? [] : [apiServer]),
    ...(process.env.E2E_APP_URL ? [] : [appServer]),
  ],
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Seoul",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        "--disable-gpu",
        "--use-fake-device-for-media-stream",
        "--autoplay-policy=no-user-gesture-required",
      ],
    },
  },
});
