import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { defineRoute } from "@/dev/api/define-route";
import type { FakeAdapters } from "@/dev/fakes";
import { useProgressStore } from "@/stores/progress";
import { advanceTime, pressControl } from "./render-app";

// The recorder notices Stop at its next level reading.
const STOP_LATENCY_MS = 50;
// userEvent holds each press for this long.
const PRESS_DURATION_MS = 130;

export const SLOW_SCORE_DELAY_MS = 5_000;

export function createSlowScoreRoute() {
  return defineRoute("post", "/score", async () => {
    await new Promise((resolve) => setTimeout(resolve, SLOW_SCORE_DELAY_MS));
    return { score: 86, referenceKind: "synthetic" };
  });
}

export function getProgressRecord(itemId: string) {
  return useProgressStore.getState().progress[itemId];
}

export async function pickAnswer(name: string | RegExp) {
  await pressControl(name, "radio");
  await pressControl("Continue");
}

export async function buildSentence(...words: string[]) {
  for (const word of words) await pressControl(word);
  await pressControl("Check");
}

export async function recordForDuration(durationMs: number) {
  await pressControl(/^(Record|Try again)$/);
  await advanceTime(durationMs - PRESS_DURATION_MS);
  await pressControl("Stop recording");
  await advanceTime(STOP_LATENCY_MS);
}

export function listPlayedIds({ audioPlayer }: FakeAdapters) {
  return audioPlayer.getPlays().map(({ source }) => source.id);
}

export async function emitAppState(state: "active" | "background") {
  await act(async () => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  });
  await advanceTime(STOP_LATENCY_MS);
}
