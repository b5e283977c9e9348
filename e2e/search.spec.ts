import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ app }) => {
  await app.open("/explore");
});

test("a question becomes chips and matching places", async ({ page }) => {
  await page.getByRole("searchbox").fill("Where can I go on a rainy day in Busan?");

  await expect(page.getByRole("button", { name: /^Remove filter/ })).toHaveText([
    "Indoor",
    "Busan",
  ]);
  await expect(page.getByRole("button", { name: /Jagalchi Market/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /Haeundae Beach/ })).toBeHidden();
});

test("removing a chip widens the results", async ({ app, page }) => {
  await page.getByRole("searchbox").fill("beaches in Daejeon");
  await expect(app.getText("No places found")).toBeVisible();

  await app.tap("Remove filter: Daejeon");

  await expect(page.getByRole("button", { name: /^Remove filter/ })).toHaveText(["Beaches"]);
  await expect(page.getByRole("button", { name: /Haeundae Beach/ })).toBeVisible();
});

test("nonsense shows suggestions that find places", async ({ app, page }) => {
  await page.getByRole("searchbox").fill("qzxqzx");
  await expect(app.getText("No places found")).toBeVisible();

  await app.tap("Night views");

  await expect(page.getByRole("button", { name: "Remove filter: Night views" })).toBeVisible();
  await expect(page.getByRole("button", { name: /N Seoul Tower/ })).toBeVisible();
});
