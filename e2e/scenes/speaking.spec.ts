import type { Page, Route } from "@playwright/test";
import { API_URL } from "../support/addresses";
import { type AppDriver, expect, test } from "../support/fixtures";
import {
  installMicrophone,
  playIntoMicrophone,
  recordForDuration,
  recordPhrase,
  startRecording,
} from "../support/speaking";

const PHRASE_ID = "shopping-how-much";
const PHRASE_PATH = `/phrases/shopping/${PHRASE_ID}`;

async function seedDueItems(page: Page) {
  const record = {
    kind: "phrase",
    completed: true,
    bestScore: 83,
    updatedAt: "2026-01-01T00:00:00.000Z",
    review: { level: 1, dueDate: "2026-01-03" },
  };
  const progress = { [PHRASE_ID]: record, "food-not-spicy": record };
  await page.addInitScript(
    (storedValue) => localStorage.setItem("account/progress", storedValue),
    JSON.stringify({ version: 1, data: { progress } }),
  );
}

async function pickReply(app: AppDriver, name: RegExp) {
  await app.tap(name, "radio");
  await app.tap(app.t("common.continue"));
}

test("phrase lists", async ({ app, page }) => {
  const text = "이거 얼마예요?";
  await app.open("/phrases/favorites");
  await expect(app.getText(app.t("phrases.favorites.emptyTitle"))).toBeVisible();
  await app.capture("phrases-no-favorites");
  await app.tap(app.t("phrases.browse"));
  await app.capture("phrases");
  await page.getByRole("searchbox").fill("zzzz");
  await app.capture("phrases-no-results");
  await page.getByRole("searchbox").fill("eolma");
  await app.tap(app.t("phrases.favorites.add", { text }));
  await app.capture("phrases-search");
  await app.tap(app.t("phrases.showLabel", { text }));
  await app.capture("phrases-show");
  await page.goto("/phrases/shopping");
  await expect(app.getText(text)).toBeVisible();
  await app.capture("phrases-situation");
});

test("recording and score", async ({ app, page, context }) => {
  await installMicrophone(page);
  await app.open(PHRASE_PATH);
  await expect(app.getText(app.t("phrases.recording.hint"))).toBeVisible();
  await app.capture("phrases-listen");
  await startRecording(app, page);
  await playIntoMicrophone(page, PHRASE_ID);
  await app.capture("phrases-recording");
  await expect(app.getText(app.t("phrases.score.references.synthetic"))).toBeVisible();
  await recordPhrase(app, page, PHRASE_ID);
  await expect(app.getText(app.t("phrases.score.references.synthetic"))).toBeVisible();
  await app.capture("phrases-score");
  const pendingRoutes: Route[] = [];
  await page.route(`${API_URL}/score`, (route) => pendingRoutes.push(route), { times: 1 });
  await recordPhrase(app, page, PHRASE_ID);
  await app.capture("phrases-scoring");
  await pendingRoutes[0].abort();
  await expect(app.getText(app.t("phrases.score.retry"))).toBeVisible();
  await app.capture("phrases-score-failed");
  await context.setOffline(true);
  await recordPhrase(app, page, PHRASE_ID);
  await expect(app.getText(app.t("phrases.score.offline"))).toBeVisible();
  await app.capture("phrases-offline");
  await context.setOffline(false);
  await recordForDuration(app, page, 300);
  await expect(app.getText(app.t("phrases.rejections.tooShort"))).toBeVisible();
  await app.capture("phrases-too-short");
});

test("long phrase", async ({ app }) => {
  await app.open("/phrases/directions/directions-bus-or-subway");
  await expect(app.getText(app.t("phrases.clips.original"))).toBeVisible();
  await app.capture("phrases-long");
});

test("microphone denied", async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.open("/phrases/greetings/greetings-thank-you");
  await expect(app.getText(app.t("phrases.recording.denied"))).toBeVisible();
  await app.capture("phrases-microphone-denied");
});

test("role-play", async ({ app, page }) => {
  await installMicrophone(page);
  await app.open("/practice");
  await expect(app.getText(app.t("practice.activitiesTitle"))).toBeVisible();
  await app.capture("practice");
  await app.getText(app.t("practice.activities.role-play.title")).click();
  await app.capture("practice-situations");
  await page.goto("/practice/role-play/food");
  await app.tap(/^삼겹살/, "radio");
  await app.capture("practice-role-play-wrong");
  await app.tap(app.t("learn.result.retry"));
  await pickReply(app, /^두 명/);
  for (const mode of ["build", "say", "pick"]) {
    await app.tap(app.t(`practice.rolePlay.modes.${mode}`), "radio");
    await app.capture(`practice-role-play-${mode}`);
  }
  for (const name of [/^비빔밥/, /^안 맵게/, /^반찬/, /^계산해/]) await pickReply(app, name);
  await app.capture("practice-role-play-result");
});

test("listening game", async ({ app, page }) => {
  await app.open("/practice/listening/cafes");
  await page.getByRole("radio").first().click();
  await app.capture("practice-listening");
});

test("sentence builder", async ({ app, page }) => {
  await app.open("/practice/sentences/favorites");
  await expect(app.getText(app.t("practice.sentences.emptyTitle"))).toBeVisible();
  await app.capture("practice-sentences-empty");
  await app.tap(app.t("phrases.browse"));
  await page.getByRole("searchbox").fill("an maepge");
  await app.tap(app.t("phrases.favorites.add", { text: "안 맵게 해 주세요." }));
  await page.goto("/practice/sentences/favorites");
  await app.tap("안");
  await app.tap("맵게");
  await app.capture("practice-sentences");
  for (const name of ["해", "주세요", app.t("hangul.quiz.check")]) await app.tap(name);
  await app.capture("practice-sentences-correct");
});

test("shadowing", async ({ app }) => {
  await app.open("/practice/shadowing/taxis");
  await expect(app.getText(app.t("practice.shadowing.phases.paused"))).toBeVisible();
  await app.capture("practice-shadowing");
  await app.tap(app.t("phrases.seconds", { seconds: 8 }), "radio");
  await app.tap(app.t("practice.shadowing.play"));
  await app.getText(app.t("practice.shadowing.phases.gap")).scrollIntoViewIfNeeded();
  await app.capture("practice-shadowing-gap");
});

test("daily review", async ({ app, page }) => {
  await seedDueItems(page);
  await app.open("/practice");
  await app.getText(app.t("learn.review.title")).click();
  await app.capture("practice-review");
  for (let index = 0; index < 2; index++) await pickReply(app, /^(이거 얼마예요|안 맵게)/);
  await app.capture("practice-review-result");
  await app.tap(app.t("common.done"));
  await app.getText(app.t("practice.review.emptyTitle")).click();
  await app.capture("practice-review-empty");
});
