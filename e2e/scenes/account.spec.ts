import { randomUUID } from "node:crypto";
import {
  callApi,
  completeSignIn,
  createEmail,
  getCodeInput,
  installSession,
  submitEmail,
} from "../support/account";
import { expect, test } from "../support/fixtures";

test("sign-in", async ({ app, page, context }) => {
  await app.open("/profile");
  await expect(app.getText(app.t("account.guest.title"))).toBeVisible();
  await app.capture("account-guest");
  await app.tap(app.t("account.signIn.action"));
  await app.capture("account-email");
  await submitEmail(app, page, "mina@example");
  await app.capture("account-email-invalid");
  await context.setOffline(true);
  await submitEmail(app, page, createEmail());
  await app.capture("account-email-offline");
  await context.setOffline(false);
  await app.tap(app.t("common.retry"));
  await getCodeInput(app, page).pressSequentially("482");
  await app.capture("account-code");
  await getCodeInput(app, page).pressSequentially("915");
  await expect(app.getText(app.t("account.signIn.wrongCode"))).toBeVisible();
  await app.capture("account-code-wrong");
});

test("rating", async ({ app, page }) => {
  await app.open("/places/jongmyo");
  await page.getByRole("radiogroup").scrollIntoViewIfNeeded();
  await app.capture("account-rating-empty");
  await app.tap(app.t("ratings.stars", { count: 4 }), "radio");
  await completeSignIn(app, page);
  await expect(page.getByRole("radio", { checked: true })).toBeVisible();
  await app.capture("account-rating");
});

test("signed in", async ({ app, page, context }) => {
  await installSession(page);
  await app.open("/profile");
  await expect(app.getText(app.t("account.sync.phases.synced"))).toBeVisible();
  await app.capture("account-synced");
  await app.tap(app.t("account.delete.action"));
  await app.capture("account-delete");
  await context.setOffline(true);
  await app.tap(app.t("account.delete.confirm"));
  await app.capture("account-delete-offline");
  await context.setOffline(false);
  await app.tap(app.t("account.delete.confirm"));
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.capture("account-deleted");
});

test("unsent changes", async ({ app, page }) => {
  const session = await installSession(page);
  const json = { code: "quota_exceeded", message: "" };
  await page.route("**/bookmarks/*", (route) => route.fulfill({ status: 409, json }));
  await app.open("/places/gyeongbokgung");
  await app.tap(app.t("places.bookmarks.add"));
  await page.goto("/profile");
  await expect(app.getText(app.t("account.sync.full"))).toBeVisible();
  await app.capture("account-full");
  await callApi(session, "POST", "/auth/sign-out");
  await app.tap(app.t("common.retry"));
  await expect(app.getText(app.t("account.expired.action"))).toBeVisible();
  await app.capture("account-expired");
  await expect(app.getText(app.t("account.expired.toast"))).toBeHidden();
  await app.tap(app.t("account.expired.action"));
  await app.capture("account-renewal");
  await app.tap(app.t("common.close"));
  await app.tap(app.t("account.signOut.action"));
  await app.capture("account-sign-out-unsent");
});

test("conflict", async ({ app, page }) => {
  const session = await installSession(page);
  const tripId = randomUUID();
  const date = "2027-03-10";
  const trip = {
    region: "seoul",
    startDate: date,
    endDate: date,
    budget: "mid",
    pace: "normal",
    source: "manual",
    days: [{ date, startTime: "10:00", stops: [], notes: [] }],
  };
  for (const title of ["Palaces", "Palaces and markets"]) {
    const origin = `clientId=${randomUUID()}&sequence=1&baseRevision=0`;
    await callApi(session, "PUT", `/trips/${tripId}?${origin}`, { ...trip, title });
  }
  await app.open("/profile");
  const notice = app.getText(app.t("account.conflict.messages.trips"));
  await expect(notice).toBeVisible();
  await expect(app.getText(app.t("account.saved.count", { count: 2 }))).toBeVisible();
  await app.capture("account-conflict");
  await app.tap(app.t("account.conflict.acknowledge"));
  await expect(notice).toBeHidden();
});

test("appearance", async ({ app }) => {
  await app.open("/profile");
  await app.tap(app.t("profile.colorThemes.blossom"), "radio");
  await app.getText(app.t("profile.about.subtitle")).scrollIntoViewIfNeeded();
  await app.capture("profile-appearance");
  await app.tap(new RegExp(`^${app.t("profile.about.title")}`));
  await app.getText(/^Nadeuri [\d.]*$/).scrollIntoViewIfNeeded();
  await app.capture("about-end");
});

test("offline banner", async ({ app, context }) => {
  await app.open("/profile");
  await expect(app.getText(app.t("account.guest.title"))).toBeVisible();
  await context.setOffline(true);
  await expect(app.getText(app.t("common.offlineBanner"))).toBeVisible();
  await app.capture("offline-banner");
});

test("crash", async ({ app, page }) => {
  const json = { items: [], totalCount: 0, chips: [null] };
  await page.route("**/places?*", (route) => route.fulfill({ json }));
  await app.open("/explore");
  await expect(app.getText(app.t("common.errors.unexpected.title"))).toBeVisible();
  await app.capture("crash");
});
