import { expect, test } from "./support/fixtures";

test("region and category filters narrow Explore to real places", async ({ app }) => {
  await app.open("/explore");

  await app.tap("All regions");
  await app.tap("Gangneung", "radio");
  await app.tap("Category");
  await app.tap("Beach", "radio");

  await expect(app.getText("Gyeongpo Beach")).toBeVisible();
  await expect(app.getText("Gyeongbokgung Palace")).toBeHidden();
});

test("Retry loads the results after a Wi-Fi login page", async ({ app, page }) => {
  await page.route("**/places?*", (route) =>
    route.fulfill({ contentType: "text/html", body: "<html>Log in</html>" }),
  );
  await app.open("/explore");
  await expect(app.getText("No connection")).toBeVisible();
  await page.unroute("**/places?*");

  await app.tap("Retry");

  await expect(app.getText("Gyeongbokgung Palace")).toBeVisible();
});

test("a bookmarked place opens offline", async ({ app, context }) => {
  await app.open("/places/gyeongbokgung");
  await app.tap("Bookmark this place");
  await app.tap("Back");
  await context.setOffline(true);

  await app.tap("Profile", "tab");
  await app.tap(/^Bookmarks/);
  await app.tap(/^Gyeongbokgung Palace/);

  await expect(app.getText("You’re offline. Check your internet.")).toBeVisible();
  await expect(app.getText("Every Tuesday")).toBeVisible();
});

test("the color theme recolors Home and survives a restart", async ({ app, page }) => {
  await app.open("/profile");

  await app.tap("Persimmon", "radio");
  await page.goto("/");

  await expect(app.getText("Stop alarm")).toHaveCSS("color", "rgb(194, 65, 12)");
});

test("changing the language renames the places that are already loaded", async ({ app }) => {
  await app.open("/explore");
  await expect(app.getText("Gyeongbokgung Palace")).toBeVisible();

  await app.tap("Profile", "tab");
  await app.tap(/^Language/);
  await app.tap("한국어", "radio");
  await app.tap("둘러보기", "tab");

  await expect(app.getText("경복궁")).toBeVisible();
});

test("changing a filter scrolls the results to the top", async ({ app, page }) => {
  await app.open("/explore");
  const firstRow = page.getByRole("button", { name: /^Gyeongbokgung Palace/ });
  await firstRow.hover();
  await page.mouse.wheel(0, 1200);
  await expect(firstRow).not.toBeInViewport();

  await app.tap("All regions");
  await app.tap("Seoul", "radio");

  await expect(firstRow).toBeInViewport();
});
