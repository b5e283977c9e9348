import type { Page } from "@playwright/test";
import letters from "../../content/lessons/letters.json";
import { getKoreaTime } from "../../lib/dates/korea-time";
import { expect, test } from "../support/fixtures";
import {
  answerRieulQuestion,
  answerRieulQuestions,
  guessAnswer,
  traceStroke,
} from "../support/hangul";

const LETTER_PATH = "/hangul/letters/letter-rieul";
const DAY_MS = 86_400_000;

async function seedProgress(page: Page) {
  const getDate = (daysAgo: number) => getKoreaTime(Date.now() - daysAgo * DAY_MS).date;
  const progress = letters.slice(0, 13).map(({ id }, index) => [
    id,
    {
      kind: "lesson",
      completed: true,
      bestScore: 83,
      updatedAt: new Date().toISOString(),
      review: { level: 1, dueDate: getDate(5 - index) },
    },
  ]);
  const practiceDates = Array.from({ length: 90 }, (_, daysAgo) => daysAgo)
    .filter((daysAgo) => daysAgo % 9 !== 4 && daysAgo % 5 !== 4)
    .map((daysAgo) => [
      getDate(daysAgo),
      { resultCount: 1 + ((daysAgo * 5) % 11), utcOffsetMinutes: 540 },
    ]);
  await page.addInitScript(
    (stores) => {
      for (const [name, data] of Object.entries(stores))
        localStorage.setItem(`account/${name}`, JSON.stringify({ version: 1, data }));
    },
    {
      progress: { progress: Object.fromEntries(progress) },
      "practice-dates": { practiceDates: Object.fromEntries(practiceDates) },
    },
  );
}

test("first visit", async ({ app }) => {
  await app.open("/learn");
  await expect(app.getText(app.t("learn.start"))).toBeVisible();
  await app.capture("learn-empty");
  await app.getText(app.t("learn.progress.title")).scrollIntoViewIfNeeded();
  await app.capture("learn-signs");
});

test("hub and overview", async ({ app, page }) => {
  await seedProgress(page);
  await app.open("/learn");
  await expect(app.getText(app.t("learn.review.title"))).toBeVisible();
  await app.capture("learn");
  await app.getText(app.t("learn.activity.totalDays")).scrollIntoViewIfNeeded();
  await app.capture("learn-activity");
  await app.getText(app.t("learn.areas.hangul.summary")).click();
  await app.capture("hangul-letters");
  await app.tap(app.t("hangul.tracks.reading"), "radio");
  await app.capture("hangul-reading");
  await app.getText(app.t("hangul.builder.title")).click();
  await app.capture("hangul-builder");
  await app.tap(app.t("hangul.builder.positions.vowel"), "radio");
  await app.tap("ㅘ", "radio");
  await app.tap(app.t("hangul.builder.positions.final"), "radio");
  await app.capture("hangul-builder-final");
});

test("letter and tracing", async ({ app, page }) => {
  await app.open(LETTER_PATH);
  await app.tap(app.t("hangul.letter.replay"));
  await app.capture("hangul-letter");
  await app
    .getText(app.t("hangul.letter.neighbors.next", { letter: "ㅁ" }))
    .scrollIntoViewIfNeeded();
  await app.capture("hangul-letter-end");
  await app.tap(app.t("hangul.letter.trace"));
  await app.capture("hangul-trace");
  await traceStroke(app, page, [25, 23], [75, 23], [75, 50]);
  await traceStroke(app, page, [75, 50], [25, 50]);
  await expect(app.getText(app.t("hangul.trace.statuses.wrongDirection"))).toBeVisible();
  await app.capture("hangul-trace-error");
  await traceStroke(app, page, [25, 50], [75, 50]);
  await traceStroke(app, page, [25, 50], [25, 77], [77, 77]);
  await expect(app.getText(app.t("hangul.trace.statuses.complete"))).toBeVisible();
  await app.capture("hangul-trace-complete");
});

test("letter with reduced motion, offline", async ({ app, page, context }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.open("/hangul/letters/letter-wae");
  await expect(app.getText(app.t("hangul.takeQuiz"))).toBeVisible();
  await context.setOffline(true);
  await app.capture("hangul-letter-still");
});

test("result with reduced motion", async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await app.open(`${LETTER_PATH}/quiz`);
  await answerRieulQuestions(app, page, 6);
  await app.capture("hangul-result-still");
});

test("letter quiz", async ({ app, page }) => {
  await app.open(`${LETTER_PATH}/quiz`);
  await expect(page.getByRole("radio")).toHaveCount(4);
  await app.capture("hangul-quiz");
  for (let index = 0; index < 6; index++) {
    await answerRieulQuestion(app, page, index);
    await app.capture(`hangul-quiz-answer-${index + 1}`);
    await app.tap(app.t("common.continue"));
  }
  await app.capture("hangul-result");
});

test("reading lesson", async ({ app, page }) => {
  await app.open("/hangul/reading/reading-nasalization");
  await expect(app.getText("[감사함니다]")).toBeVisible();
  await app.capture("hangul-reading-step");
  await app.tap(app.t("common.next"));
  await app.tap(app.t("common.next"));
  await app.capture("hangul-reading-last-step");
  await app.tap(app.t("hangul.takeQuiz"));
  await app.capture("hangul-reading-quiz");
  for (let index = 0; index < 6; index++) {
    await guessAnswer(app, page);
    await app.tap(app.t("common.continue"));
  }
  await app.capture("hangul-result-guessed");
});

test("syllable block lesson", async ({ app }) => {
  await app.open("/hangul/reading/reading-syllable-blocks");
  await app.tap(app.t("common.next"));
  await app.capture("hangul-reading-blocks");
});

test("word list", async ({ app }) => {
  await app.open("/hangul/games/game-signs");
  await expect(app.getText(app.t("hangul.words.hint"))).toBeVisible();
  await app.capture("hangul-words");
  await app.tap(/^화장실/);
  await app.capture("hangul-word");
});

test("syllable question", async ({ app, page }) => {
  await app.open(`${LETTER_PATH}/quiz`);
  await answerRieulQuestions(app, page, 5);
  await app.capture("hangul-quiz-build");
  await guessAnswer(app, page);
  await app.capture("hangul-quiz-build-guessed");
});

for (const groupId of ["game-stations", "game-signs", "game-menu"]) {
  test(groupId, async ({ app, page }) => {
    await app.open(`/hangul/games/${groupId}/quiz`);
    await guessAnswer(app, page);
    await app.capture(`hangul-${groupId}`);
  });
}
