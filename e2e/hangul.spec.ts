import { API_URL } from "./support/addresses";
import { observeAudio } from "./support/audio";
import { type AppDriver, expect, test } from "./support/fixtures";
import { answerRieulQuestions } from "./support/hangul";

async function playFirstLetterAsGuest(app: AppDriver) {
  await app.tap("Continue as guest");
  await app.getText("Learn").click();
  await app.tap(/^Start here/);
  await app.tap("Play 아");
}

test("acceptance check 1: a guest opens a letter and plays a phrase without a sign-in prompt", async ({
  app,
  page,
}) => {
  const audio = await observeAudio(page);
  await app.open("/", { hasOnboarded: false });

  await playFirstLetterAsGuest(app);
  await expect.poll(audio.getEndedUrls).toContainEqual(expect.stringContaining("syllable-a"));
  await app.tap("Back");
  await app.tap(/^Phrases/);
  await app.tap(/^Greetings/);
  await app.tap(/^Play 안녕하세요/);

  await expect.poll(audio.getEndedUrls).toContainEqual(expect.stringContaining("greetings-hello"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("acceptance check 2: a lesson plays on an install that never reached the server", async ({
  app,
  page,
  context,
}) => {
  const audio = await observeAudio(page);
  await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
  await app.open("/", { hasOnboarded: false });
  await expect(app.getText("Continue as guest")).toBeVisible();
  await context.setOffline(true);

  await playFirstLetterAsGuest(app);

  await expect(app.getText("A signpost")).toBeVisible();
  await expect.poll(audio.getEndedUrls).toContainEqual(expect.stringContaining("syllable-a"));
  await app.tap("Back");
  await app.getText("Explore").click();
  await expect(page.getByRole("searchbox")).toBeVisible();
  await expect(app.getText("You’re offline. Check your internet.")).toBeVisible();
});

test("a passed quiz moves the hub to the next letter, also after a reload", async ({
  app,
  page,
}) => {
  await app.open("/hangul/letters/letter-rieul");
  await app.tap("Take the quiz");
  await answerRieulQuestions(app, page, 6);
  await expect(app.getText("Perfect!")).toBeVisible();

  await page.goto("/learn");

  await expect(page.getByRole("button", { name: "Continue learning: ㅁ · m" })).toBeVisible();
  await expect(app.getText("1-day streak")).toBeVisible();
});
