import type { Page } from "@playwright/test";
import { API_URL } from "./support/addresses";
import { observeAudio } from "./support/audio";
import { expect, test } from "./support/fixtures";
import {
  installMicrophone,
  recordForDuration,
  recordPhrase,
  startRecording,
} from "./support/speaking";

const PHRASE_ID = "shopping-how-much";
const PHRASE_PATH = `/phrases/shopping/${PHRASE_ID}`;
const SAMPLE_RATE_HZ = 16_000;

function getScoreRing(page: Page) {
  return page.getByRole("img", { name: /^Score: / });
}

async function readScore(page: Page) {
  return Number(await getScoreRing(page).innerText());
}

/** Returns a tone as 16-bit mono PCM. */
function createWav(durationSeconds: number) {
  const samples = Int16Array.from(
    { length: durationSeconds * SAMPLE_RATE_HZ },
    (_, index) => 8000 * Math.sin(index / 10),
  );
  const encodeIntegers = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from("RIFF"),
    encodeIntegers(36 + samples.byteLength),
    Buffer.from("WAVEfmt "),
    encodeIntegers(16, 0x0001_0001, SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * 2, 0x0010_0002),
    Buffer.from("data"),
    encodeIntegers(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}

test.beforeEach(({ page }) => installMicrophone(page));

test("acceptance check 10: the app rejects a 0.3 s recording with a retry message and no score", async ({
  app,
  page,
}) => {
  await app.open(PHRASE_PATH);

  await recordForDuration(app, page, 300);

  await expect(app.getText(/^That was too short\. Try again/)).toBeVisible();
  await expect(getScoreRing(page)).toHaveCount(0);
});

test("acceptance check 10: the scorer rejects a 0.3 s upload with no score", async ({
  request,
}) => {
  const audio = { name: "short.wav", mimeType: "audio/wav", buffer: createWav(0.3) };

  const response = await request.post(`${API_URL}/score`, {
    multipart: { phraseId: PHRASE_ID, audio },
  });

  expect(response.status()).toBe(422);
  expect(await response.json()).toMatchObject({ code: "recording_too_short" });
});

test("a recording of the phrase passes, and its best score survives a reload", async ({
  app,
  page,
}) => {
  await app.open(PHRASE_PATH);

  await recordPhrase(app, page, PHRASE_ID);

  const score = await readScore(page);
  expect(score).toBeGreaterThanOrEqual(60);
  await page.goto("/phrases/shopping");
  await expect(app.getText(`Best score: ${score}`)).toBeVisible();
});

test("a recording of another phrase does not pass", async ({ app, page }) => {
  await app.open(PHRASE_PATH);

  await recordPhrase(app, page, "greetings-thank-you");

  expect(await readScore(page)).toBeLessThan(60);
});

test("a silent recording stops itself and gets a retry message", async ({ app, page }) => {
  await app.open(PHRASE_PATH);

  await startRecording(app, page);

  await expect(app.getText(/^We couldn’t hear you\. Try again/)).toBeVisible();
});

test("offline, the original and the attempt play in turn", async ({ app, page, context }) => {
  const audio = await observeAudio(page);
  await app.open(PHRASE_PATH);
  await expect(app.getText("How much is this?")).toBeVisible();
  await context.setOffline(true);
  await recordPhrase(app, page, PHRASE_ID);

  await app.tap("Play both in turn");

  await expect
    .poll(audio.getEndedUrls)
    .toEqual([expect.stringContaining(PHRASE_ID), expect.stringMatching(/^blob:/)]);
});

test("a role-play tells a wrong spoken reply from a correct one", async ({ app, page }) => {
  await app.open("/practice/role-play/food");
  await app.tap("Say", "radio");

  await recordPhrase(app, page, "food-bill");
  await expect(app.getText(/You haven’t eaten yet\./)).toBeVisible();
  await app.tap("Try again");
  await recordPhrase(app, page, "food-two-people");

  await expect(app.getText("Correct!")).toBeVisible();
});
