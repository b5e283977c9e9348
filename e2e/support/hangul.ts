import type { Page } from "@playwright/test";
import { type AppDriver, expect } from "./fixtures";

/** Drags through `points`, which are percentages of the tracing pad's size. */
export async function traceStroke(app: AppDriver, page: Page, ...points: [number, number][]) {
  const pad = page.getByRole("img", { name: app.t("hangul.trace.pad") });
  const { x, y, width } = await pad.boundingBox();
  for (const [index, [percentX, percentY]] of points.entries()) {
    await page.mouse.move(x + (width * percentX) / 100, y + (width * percentY) / 100, { steps: 6 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Selects the first option of every group, which is correct only by chance. */
export async function guessAnswer(app: AppDriver, page: Page) {
  const groups = page.getByRole("radiogroup");
  await expect(groups.first()).toBeVisible();
  for (const group of await groups.all()) await group.getByRole("radio").first().click();
  const checkButton = app.getText(app.t("hangul.quiz.check"));
  if (await checkButton.isVisible()) await checkButton.click();
}

/** Answers one question of the quiz on ㄹ. */
export async function answerRieulQuestion(app: AppDriver, page: Page, questionIndex: number) {
  const answers = ["r / l", "ㄹ", /^(라|울|름)$/, "ㄷ", "라면"];
  if (questionIndex < answers.length) return app.tap(answers[questionIndex], "radio");

  for (const [romanization, jamos] of Object.entries({ ra: "ㄹㅏ", ul: "ㅜㄹ", reum: "ㄹㅡ" })) {
    const instruction = app.t("hangul.quiz.instructions.buildSyllable", { romanization });
    if (!(await app.getText(instruction).isVisible())) continue;
    for (const [index, name] of [...jamos].entries())
      await page.getByRole("radiogroup").nth(index).getByRole("radio", { name }).click();
  }
  await app.tap(app.t("hangul.quiz.check"));
}

/** Answers the first `questionCount` questions of the quiz on ㄹ, and continues after each. */
export async function answerRieulQuestions(app: AppDriver, page: Page, questionCount: number) {
  for (let index = 0; index < questionCount; index++) {
    await answerRieulQuestion(app, page, index);
    await app.tap(app.t("common.continue"));
  }
}
