import { screen } from "@testing-library/react-native";
import { defineRoute } from "@/dev/api/define-route";
import { advanceTime, pressControl, renderApp } from "@/tests/support/render-app";
import {
  buildSentence,
  createSlowScoreRoute,
  getProgressRecord,
  listPlayedIds,
  pickAnswer,
  recordForDuration,
  SLOW_SCORE_DELAY_MS,
} from "@/tests/support/speaking";

const url = "/practice/role-play/food";

test("the hub leads to a role-play, in which the other person speaks first", async () => {
  const { adapters } = await renderApp({ url: "/practice" });

  await pressControl(/^Role-play/);
  await pressControl(/^Lunch for two/);

  expect(listPlayedIds(adapters)).toEqual(["dialogue-food-party"]);
});

test("a wrong reply shows why it fails", async () => {
  await renderApp({ url });

  await pressControl(/^계산해/, "radio");

  expect(screen.getByText(/You haven’t eaten yet\./)).toBeOnTheScreen();
});

test.each([
  [/^비빔밥/, "비빔밥은 조금 매운데 괜찮으세요?"],
  [/^삼겹살/, "마실 것도 드릴까요?"],
])("the reply %s takes its own branch", async (reply, expectedLine) => {
  await renderApp({ url });
  await pickAnswer(/^두 명/);

  await pickAnswer(reply);

  expect(screen.getByText(expectedLine)).toBeOnTheScreen();
});

test("the result counts the turns without a mistake", async () => {
  await renderApp({ url });
  await pressControl(/^계산해/, "radio");
  await pressControl("Try again");

  for (const reply of [/^두 명/, /^비빔밥/, /^안 맵게/, /^반찬/, /^계산해/])
    await pickAnswer(reply);

  expect(screen.getByText("4 of 5 correct")).toBeOnTheScreen();
  expect(getProgressRecord("role-play-food").bestScore).toBe(80);
});

test.each([
  [["두", "명이에요"], /^Correct!$/],
  [["계산해", "주세요"], /You haven’t eaten yet\./],
  [["명이에요", "두"], /One that works: 두 명이에요\./],
])("the built reply %j gets its feedback", async (words, expectedFeedback) => {
  await renderApp({ url });
  await pressControl("Build", "radio");

  await buildSentence(...words);

  expect(screen.getByText(expectedFeedback)).toBeOnTheScreen();
});

test("a spoken reply that matches nothing asks for another recording", async () => {
  const route = defineRoute("post", "/score", () => ({ score: 5, referenceKind: "synthetic" }));
  await renderApp({ url, routes: [route] });
  await pressControl("Say", "radio");

  await recordForDuration(1_000);

  expect(await screen.findByText(/didn’t sound like any of the replies/)).toBeOnTheScreen();
});

test("a score that arrives after a change of mode selects no reply", async () => {
  await renderApp({ url, routes: [createSlowScoreRoute()] });
  await pressControl("Say", "radio");
  await recordForDuration(1_000);

  await pressControl("Pick", "radio");
  await advanceTime(SLOW_SCORE_DELAY_MS);

  expect(screen.queryByText(/^You said:/)).not.toBeOnTheScreen();
});

test("offline, a spoken reply suggests the other modes", async () => {
  await renderApp({ url, isOnline: false });
  await pressControl("Say", "radio");

  await recordForDuration(1_000);

  expect(await screen.findByText(/Pick or build yours instead/)).toBeOnTheScreen();
});
