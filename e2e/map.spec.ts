import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";
import { getMapCenter, longPressMapCenter, openMapAt, PALACE_POSITION } from "./support/map";

test.describe("in French", () => {
  test.use({ language: "fr" });

  test("acceptance check 4: a long press shows the name, address and type in French", async ({
    app,
    page,
    request,
  }) => {
    const palace = await (await request.get(`${API_URL}/places/gyeongbokgung`)).json();
    await openMapAt(app, page, PALACE_POSITION);

    await longPressMapCenter(page);

    const sheet = page.getByRole("dialog", { name: palace.names.fr });
    await expect(sheet).toContainText("161 Sajik-ro, arrondissement de Jongno, Séoul");
    await expect(sheet.getByText("Palais", { exact: true })).toBeVisible();
  });
});

test("dragging a marker pans the map and selects nothing", async ({ app, page }) => {
  await openMapAt(app, page, PALACE_POSITION);
  const marker = page.getByRole("button", { name: /^Gyeongbokgung Palace/ });
  const { x, y } = getMapCenter(page);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 200, { steps: 4 });
  await page.mouse.up();

  await expect.poll(async () => (await marker.boundingBox())?.y).toBeLessThan(y - 100);
  await expect(page.getByRole("button", { name: "Directions" })).toBeHidden();
});
