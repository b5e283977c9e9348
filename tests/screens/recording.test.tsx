import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { FAKE_SOUND_DURATION_MS } from "@/dev/fakes/sound-output";
import { recordResult, useProgressStore } from "@/stores/progress";
import { advanceTime, pressControl, renderApp } from "@/tests/support/render-app";
import { emitAppState, listPlayedIds, recordForDuration } from "@/tests/support/speaking";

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

  test("a recording shows a level meter and stops itself before 10 s", async () => {
    const { adapters } = await renderApp({ url });
    await pressControl("Record");
    expect(await screen.findByLabelText("Microphone level")).toBeOnTheScreen();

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

  test("no file remains after Next", async () => {
    const { adapters } = await renderApp({ url });
    await recordForDuration(1_000);
    await recordForDuration(1_000);
    expect(adapters.recorder.fileUris.size).toBe(1);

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
  test("a denial disables recording and offers Settings", async () => {
    const { adapters } = await renderApp({ url, arrange: denyMicrophone });
    await pressControl("Record");

    await pressControl("Open Settings");

    expect(screen.getByRole("button", { name: "Record" })).toBeDisabled();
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

    expect(useProgressStore.getState().progress[PHRASE_ID]).toMatchObject({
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
