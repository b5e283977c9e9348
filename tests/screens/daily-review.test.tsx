import { screen } from "@testing-library/react-native";
import { useProgressStore } from "@/stores/progress";
import { renderApp } from "@/tests/support/render-app";
import { getProgressRecord, pickAnswer } from "@/tests/support/speaking";

const PHRASE_ID = "food-not-spicy";
const TRANSLATION = "Please make it not spicy.";

function renderReview(itemId: string, kind: string, dueDate = "2026-01-02") {
  const updatedAt = "2026-01-01T00:00:00.000Z";
  const record = {
    kind,
    completed: true,
    bestScore: 70,
    updatedAt,
    review: { level: 0, dueDate },
  };
  const arrange = () => useProgressStore.setState({ progress: { [itemId]: record } });
  return renderApp({ url: "/practice/review", arrange });
}

test("a correct phrase moves up a level", async () => {
  await renderReview(PHRASE_ID, "phrase");

  await pickAnswer(TRANSLATION);

  expect(getProgressRecord(PHRASE_ID).review.level).toBe(1);
});

test("an answer starts the streak", async () => {
  await renderReview(PHRASE_ID, "phrase");

  await pickAnswer(TRANSLATION);

  expect(screen.getByText("1-day streak")).toBeOnTheScreen();
});

test("a correct letter moves up a level", async () => {
  await renderReview("letter-rieul", "lesson");

  await pickAnswer(/^(ㄹ|r \/ l)$/);

  expect(getProgressRecord("letter-rieul").review.level).toBe(1);
});

test("an item is not asked before its due date", async () => {
  await renderReview(PHRASE_ID, "phrase", "2099-01-01");

  expect(await screen.findByText("Nothing to review today")).toBeOnTheScreen();
});
