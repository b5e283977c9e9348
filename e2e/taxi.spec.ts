import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";

test("acceptance check 3: a saved taxi card opens after a restart without a connection", async ({
  app,
  page,
  context,
}) => {
  await app.open("/places/gyeongbokgung");
  await app.tap("Taxi");
  await app.tap("Save");

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/");
  await app.tap("Taxi card");
  await context.setOffline(true);
  await app.tap(/^Gyeongbokgung Palace/);

  for (const text of ["경복궁", "광화문 앞", "서울특별시 종로구 사직로 161"])
    await expect(app.getText(text)).toBeVisible();
});

test("a visitor who has never reached the server pins a hotel and opens it from Home", async ({
  app,
  page,
}) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.goto("/");
  await app.tap("Continue as guest");
  await app.tap("Taxi card");
  await app.tap("Add an address");
  await app.waitForControl(page.getByRole("textbox"));
  await page.getByRole("textbox", { name: "Address in Korean" }).fill("서울 중구 예시로 1");
  await app.tap("Save card");
  await expect(app.getText("Unpin My stay")).toBeVisible();

  await page.goto("/");
  await app.tap(/^My stay/);

  await expect(app.getText("기사님, 여기로 가 주세요.")).toBeVisible();
  await expect(app.getText("서울 중구 예시로 1")).toBeVisible();
});

test("an allergy card is composed offline and shown in Korean", async ({ app, page, context }) => {
  await app.open();
  await app.tap("Help and emergencies");
  await context.setOffline(true);

  await app.tap(/^Allergy and diet card/);
  await app.tap("Peanuts", "checkbox");
  await app.tap("Show the card");

  await expect(page.getByRole("dialog")).toContainText("땅콩");
});
