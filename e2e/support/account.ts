import { randomUUID } from "node:crypto";
import { expect, type Page } from "@playwright/test";
import { API_URL } from "./addresses";
import type { AppDriver } from "./fixtures";

export const createEmail = () => `mina.${randomUUID().slice(0, 6)}@example.com`;

/** Starts a session through the development entry's test login. */
export async function createSession(email = createEmail()) {
  const response = await fetch(`${API_URL}/dev/sessions?email=${email}`, { method: "POST" });
  return response.json();
}

/** Call before `app.open` to start signed in. */
export async function installSession(page: Page, email = createEmail()) {
  const grant = await createSession(email);
  await page.addInitScript(({ token, userId, email }) => {
    // The script runs on every navigation, and must not undo a sign-out.
    if (sessionStorage.getItem("session-installed")) return;
    sessionStorage.setItem("session-installed", "true");
    const data = { account: { userId, email, isExpired: false } };
    localStorage.setItem("account/session", JSON.stringify({ version: 1, data }));
    localStorage.setItem("secure/session-token", token);
  }, grant);
  return grant;
}

/** Sends a request as another device of the session's user. */
export function callApi({ token }: { token: string }, method: string, path: string, body?: object) {
  const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/json" };
  return fetch(`${API_URL}${path}`, { method, headers, body: JSON.stringify(body) });
}

export const getCodeInput = (app: AppDriver, page: Page) =>
  page.getByRole("textbox", { name: app.t("account.signIn.code") });

export async function submitEmail(app: AppDriver, page: Page, email: string) {
  await page.getByRole("textbox", { name: app.t("account.signIn.email") }).fill(email);
  await app.tap(app.t("account.signIn.sendCode"));
}

/** Fills in the sign-in sheet, which must be open, with the code that the server mailed. */
export async function completeSignIn(app: AppDriver, page: Page, email = createEmail()) {
  await submitEmail(app, page, email);
  await expect(getCodeInput(app, page)).toBeVisible();
  const response = await fetch(`${API_URL}/dev/sign-in-code?${new URLSearchParams({ email })}`);
  await getCodeInput(app, page).fill((await response.json()).code);
  await expect(getCodeInput(app, page)).toBeHidden();
}
