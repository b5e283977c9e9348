import { timeoutManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { FAKE_SOUND_DURATION_MS } from "@/dev/fakes/sound-output";
import { recordResult, useProgressStore } from "@/stores/progress";
import { advanceTime, pressControl, renderApp } from "@/tests/support/render-app";
import {
  createSlowScoreRoute,
  emitAppState,
  getProgressRecord,
  listPlayedIds,
  recordForDuration,
  SLOW_SCORE_DELAY_MS,
} from "@/tests/support/speaking";

const PHRASE_ID = "shopping-how-much";
const url = `/phrases/shopping/${PHRASE_ID}`;

function createErrorRoute(status: number, code: string) {
  return defineRoute("post", "/score", () => createErrorResponse(status, code));
}

function denyMicrophone({ recorder }) {
  recorder.isPermissionGranted = false;
}

function countWaveforms() {
  return screen.queryAllByTestId("waveform", { includeHiddenElements: true }).length;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe("recording", () => {
  test("acceptance check 10: a 0.3 s recording is rejected with a retry message and no score", async () => {
    const { adapters } = await renderApp({ url });

    await recordForDuration(300);

    expect(await screen.findByText(/^That was too short\. Try again/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Score:/)).not.toBeOnTheScreen();
    expect(adapters.http.getRequests("post", "/score")).toEqual([]);
    expect(adapters.recorder.fileUris.size).toBe(0);
  });

  test("the upload is disclosed before the microphone is requested", async () => {
    const { adapters } = await renderApp({ url });

    expect(await screen.findByText(/uploaded for scoring and isn’t kept/)).toBeOnTheScreen();
    expect(adapters.recorder.permissionRequestCount).toBe(0);
  });

  test("a recording shows a level meter", async () => {
    await renderApp({ url });

    await pressControl("Record");

    expect(await screen.findByLabelText("Microphone level")).toBeOnTheScreen();
  });

  test("two presses of Record before a render start one recorder", async () => {
    const { adapters } = await renderApp({ url });
    const startRecording = jest.spyOn(adapters.recorder, "startRecording");
    const button = await screen.findByRole("button", { name: "Record" });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  test("the recorder waits for a sound that is still starting", async () => {
    const { adapters } = await renderApp({ url });
    jest
      .spyOn(adapters.audioPlayer, "play")
      .mockReturnValue(new Promise((resolve) => setTimeout(resolve, 1_000, "stopped")));
    await pressControl("Play the original");

    await pressControl("Record");
    expect(adapters.recorder.isRecording).toBe(false);
    await advanceTime(1_000);

    expect(adapters.recorder.isRecording).toBe(true);
  });

  test("a recording stops itself before 10 s", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("Record");

    await advanceTime(9_500);

    expect(adapters.recorder.isRecording).toBe(false);
    expect(await screen.findByLabelText("Score: 86 out of 100")).toBeOnTheScreen();
  });

  test("nothing plays during a recording", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("Play the original");

    await pressControl("Record");

    expect(adapters.audioPlayer.isPlaying()).toBe(false);
    expect(screen.queryAllByRole("button", { name: /^Play/, disabled: false })).toHaveLength(0);
  });

  test.each([
    ["the screen", () => pressControl("Back")],
    ["the app", () => emitAppState("background")],
  ])("leaving %s discards the recording without an upload", async (_, leaveScreen) => {
    const { adapters } = await renderApp({ url });
    await pressControl("Record");
    await advanceTime(2_000);

    await leaveScreen();
    await advanceTime(100);

    expect(adapters.recorder).toMatchObject({ isRecording: false, fileUris: new Set() });
    expect(adapters.http.getRequests("post", "/score")).toEqual([]);
  });

  test("a second attempt deletes the first file", async () => {
    const { adapters } = await renderApp({ url });
    await recordForDuration(1_000);
    const [firstUri] = adapters.recorder.fileUris;

    await recordForDuration(1_000);

    expect(adapters.recorder.fileUris).not.toContain(firstUri);
  });

  test("no file remains after Next", async () => {
    const { adapters } = await renderApp({ url });
    await recordForDuration(1_000);

    await pressControl("Next");

    expect(adapters.recorder.fileUris.size).toBe(0);
  });

  test("a busy microphone gets a retry message", async () => {
    const { adapters } = await renderApp({ url });
    adapters.recorder.isMicrophoneBusy = true;

    await pressControl("Record");

    expect(await screen.findByText(/^The microphone isn’t available/)).toBeOnTheScreen();
  });
});

describe("permission", () => {
  test("a denial disables recording", async () => {
    await renderApp({ url, arrange: denyMicrophone });

    await pressControl("Record");

    expect(await screen.findByText(/allow the microphone in Settings/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Record" })).not.toBeOnTheScreen();
  });

  test("a denial offers Settings", async () => {
    const { adapters } = await renderApp({ url, arrange: denyMicrophone });
    await pressControl("Record");

    await pressControl("Open Settings");

    expect(adapters.links.settingsOpenCount).toBe(1);
  });

  test("a grant in Settings enables recording on return", async () => {
    const { adapters } = await renderApp({ url, arrange: denyMicrophone });
    await pressControl("Record");
    await pressControl("Open Settings");
    await emitAppState("background");

    adapters.recorder.isPermissionGranted = true;
    await emitAppState("active");

    expect(screen.getByRole("button", { name: "Record" })).toBeEnabled();
  });
});

describe("result", () => {
  test("a score is saved as progress", async () => {
    await renderApp({ url });

    await recordForDuration(1_000);

    expect(getProgressRecord(PHRASE_ID)).toMatchObject({
      kind: "phrase",
      bestScore: 86,
      completed: true,
    });
  });

  test("it shows the score, the best score and the kind of reference", async () => {
    const arrange = () => recordResult({ itemId: PHRASE_ID, kind: "phrase", score: 93 });
    await renderApp({ url, arrange });

    await recordForDuration(1_000);

    expect(await screen.findByLabelText("Score: 86 out of 100")).toBeOnTheScreen();
    expect(screen.getByText("Best score: 93")).toBeOnTheScreen();
    expect(screen.getByText(/the original, a synthetic voice/)).toBeOnTheScreen();
  });

  test("an attempt cannot be replaced while it is scored", async () => {
    await renderApp({ url, routes: [createSlowScoreRoute()] });

    await recordForDuration(1_000);

    expect(screen.getByRole("button", { name: "Try again" })).toBeDisabled();
  });

  test("a score that arrives after Next belongs to its own phrase", async () => {
    await renderApp({ url, routes: [createSlowScoreRoute()] });
    await recordForDuration(1_000);

    await pressControl("Next");
    await advanceTime(SLOW_SCORE_DELAY_MS);

    expect(Object.keys(useProgressStore.getState().progress)).toEqual([PHRASE_ID]);
    expect(screen.queryByLabelText(/^Score:/)).not.toBeOnTheScreen();
  });

  test("an upload that outlives its screen does not poll continuously", async () => {
    await renderApp({ url, routes: [createSlowScoreRoute()] });
    await recordForDuration(1_000);
    await pressControl("Next");
    const scheduleTimeout = jest.spyOn(timeoutManager, "setTimeout");

    await advanceTime(1_000);

    expect(scheduleTimeout.mock.calls.length).toBeLessThan(10);
  });

  test("Stop ends the comparison during the original", async () => {
    const { adapters } = await renderApp({ url });
    await recordForDuration(1_000);
    await pressControl("Play both in turn");

    await pressControl("Stop");
    await advanceTime(FAKE_SOUND_DURATION_MS);

    expect(listPlayedIds(adapters)).toEqual([PHRASE_ID]);
  });

  test("a rejected attempt removes the previous score", async () => {
    await renderApp({ url });
    await recordForDuration(1_000);

    await recordForDuration(300);

    expect(screen.queryByLabelText(/^Score:/)).not.toBeOnTheScreen();
  });

  test.each([
    ["a clip", 2, undefined],
    ["the device's voice", 1, ({ speech }) => speech.installKoreanVoice()],
  ])("with %s as the original, the waveform count is %i", async (_, expectedCount, arrange) => {
    await renderApp({ url, arrange });

    await recordForDuration(1_000);

    expect(countWaveforms()).toBe(expectedCount);
  });

  test("offline, the original and the attempt play in turn", async () => {
    const { adapters } = await renderApp({ url, isOnline: false });
    await recordForDuration(1_000);

    await pressControl("Play both in turn");
    await advanceTime(FAKE_SOUND_DURATION_MS);

    expect(screen.getByText(/compare by ear/)).toBeOnTheScreen();
    expect(listPlayedIds(adapters)).toEqual([PHRASE_ID, "attempt"]);
  });

  test("an offline recording can be scored after reconnecting", async () => {
    const { adapters } = await renderApp({ url, isOnline: false });
    await recordForDuration(1_000);
    await act(async () => adapters.connectivity.setOnline(true));

    await pressControl("Get my score");

    expect(await screen.findByLabelText("Score: 86 out of 100")).toBeOnTheScreen();
  });

  test.each([
    [422, "no_speech", /^We couldn’t hear you\. Try again/],
    [422, "too_noisy", /^There was too much noise\. Try again/],
    [429, "scoring_busy", /^Wait a little/],
  ])("status %i with code %s gets a message and no progress", async (status, code, message) => {
    await renderApp({ url, routes: [createErrorRoute(status, code)] });

    await recordForDuration(1_000);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(useProgressStore.getState().progress).toEqual({});
  });
});
