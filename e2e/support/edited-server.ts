import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { test as base, expect } from "./fixtures";

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const START_TIMEOUT_MS = 90_000;
const COPIED_PATHS = [
  "release.json",
  "audio",
  ...["lessons", "phrases", "dialogues"].flatMap((domain) => [domain, `text/en/${domain}.json`]),
];

interface EditedServer {
  contentDirectory: string;
  runCommand(...commandArguments: string[]): void;
  /** Imports `contentDirectory`, serves it and points the page's next load at it. */
  start(): Promise<void>;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

/** Adds an API server of the test's own, so that its edits reach no other test. */
export const test = base.extend<{ editedServer: EditedServer }>({
  editedServer: async ({ page, app: _app }, use) => {
    const contentDirectory = mkdtempSync(path.join(tmpdir(), "nadeuri-content-"));
    for (const name of COPIED_PATHS) {
      const source = path.join(PROJECT_DIRECTORY, "content", name);
      cpSync(source, path.join(contentDirectory, name), { recursive: true });
    }
    const options = {
      cwd: path.join(PROJECT_DIRECTORY, "server"),
      env: { ...process.env, CONTENT_DIRECTORY: contentDirectory },
    };
    let server: ReturnType<typeof spawn> | undefined;

    await use({
      contentDirectory,
      runCommand: (...commandArguments) =>
        execFileSync(".venv/bin/nadeuri", commandArguments, options),
      async start() {
        const port = await findFreePort();
        const apiUrl = `http://localhost:${port}`;
        const flags = ["-m", "dev", "--port", `${port}`, "--no-reload", "--temporary-database"];
        server = spawn(".venv/bin/python", flags, { ...options, stdio: "ignore" });
        await expect(() => fetch(`${apiUrl}/health`)).toPass({ timeout: START_TIMEOUT_MS });
        // Runs after the `app` fixture's script, which sets the shared server's address.
        await page.addInitScript((url) => {
          globalThis.nadeuriApiUrl = url;
        }, apiUrl);
      },
    });

    if (server?.kill("SIGINT")) await once(server, "exit");
    rmSync(contentDirectory, { recursive: true });
  },
});
