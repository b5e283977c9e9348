import {
  callApi,
  completeSignIn,
  createEmail,
  createSession,
  installSession,
} from "./support/account";
import { createAppDriver, expect, test } from "./support/fixtures";

async function ratePlace(targetId: string, stars: number) {
  const session = await createSession();
  await callApi(session, "POST", "/ratings", { targetType: "place", targetId, stars });
  return session;
}

test("acceptance check 8: rating 3 after 4 and 5 shows 4.0 from 3 ratings", async ({
  app,
  page,
}) => {
  const sessions = [
    await ratePlace("deoksugung", 4),
    await ratePlace("deoksugung", 5),
    await installSession(page),
  ];
  await app.open("/places/deoksugung");

  await app.tap("3 stars", "radio");

  await expect(page.getByLabel("4.0 out of 5, from 3 ratings")).toHaveText("4.0(3)");
  for (const session of sessions) await callApi(session, "DELETE", "/account");
});

test("an open place page follows other users' ratings", async ({ app, page }) => {
  await app.open("/places/changgyeonggung");
  await expect(page.getByRole("radiogroup")).toBeVisible();
  const average = page.getByLabel("2.0 out of 5, from 1 rating");

  const session = await ratePlace("changgyeonggung", 2);
  await expect(average).toBeVisible();

  await callApi(session, "DELETE", "/account");
  await expect(average).toBeHidden();
});

test("a guest's bookmark reaches a second device, and so does its removal", async ({
  app,
  page,
  browser,
}) => {
  const email = createEmail();
  const secondPage = await (await browser.newContext()).newPage();
  const secondApp = await createAppDriver(secondPage);
  await installSession(secondPage, email);
  await secondApp.open("/places/gyeongbokgung");
  await app.open("/places/gyeongbokgung");
  await app.tap("Bookmark this place");

  await page.goto("/profile");
  await app.tap("Sign in");
  await completeSignIn(app, page, ` ${email.toUpperCase()} `);
  await expect(app.getText("1 saved")).toBeVisible();
  await secondApp.tap("Remove bookmark");

  await expect(app.getText("1 saved")).toBeHidden();
  await secondPage.context().close();
});

test("the next account on a device sees nothing of the previous one", async ({ app, page }) => {
  const session = await installSession(page);
  await callApi(session, "PUT", "/bookmarks/gyeongbokgung", { createdAt: new Date() });
  await app.open("/profile");
  await expect(app.getText("1 saved")).toBeVisible();

  await app.tap("Sign out");
  await app.tap("Yes, sign out");
  await app.tap("Sign in");
  await completeSignIn(app, page);

  await expect(app.getText("Everything is synced")).toBeVisible();
  await expect(app.getText("1 saved")).toBeHidden();
  expect((await callApi(session, "GET", "/sync/changes")).status).toBe(401);
});
