import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import {
  LOAD_TIMEOUT_MS,
  nativeAudioPlayer,
  STALL_TIMEOUT_MS,
} from "@/lib/platform/native/audio-player";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

async function startClip(play = jest.fn()) {
  const player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    setPlaybackRate: jest.fn(),
    play,
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = nativeAudioPlayer.play(
    { id: "clip", assetId: 7 },
    { rate: 0.75, signal: controller.signal, onProgress },
  );
  await jest.advanceTimersByTimeAsync(0);
  return {
    player,
    controller,
    onProgress,
    result,
    emitStatus: player.addListener.mock.lastCall[1],
  };
}

test("a clip plays in silent mode, with recording turned off", async () => {
  await startClip();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  );
});

test("a player that cannot start is released", async () => {
  const { player } = await startClip(
    jest.fn(() => {
      throw new Error("Session activation failed");
    }),
  );

  expect(player.release).toHaveBeenCalledTimes(1);
});

test("the rate is set with pitch correction", async () => {
  const { player } = await startClip();

  expect(player.setPlaybackRate).toHaveBeenCalledWith(0.75, "high");
});

test("progress is the played fraction", async () => {
  const { emitStatus, onProgress } = await startClip();

  emitStatus({ playing: true, currentTime: 0.5, duration: 2 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test.each([
  ["the end", "ended", ({ emitStatus }) => emitStatus({ didJustFinish: true })],
  ["an error", "failed", ({ emitStatus }) => emitStatus({ error: "Source error" })],
  ["an abort", "stopped", ({ controller }) => controller.abort()],
  ["a load timeout", "failed", () => jest.advanceTimersByTime(LOAD_TIMEOUT_MS)],
])("%s resolves to %s and releases the player", async (_name, expectedResult, causeEvent) => {
  const playback = await startClip();

  causeEvent(playback);

  expect(await playback.result).toBe(expectedResult);
  expect(playback.player.release).toHaveBeenCalledTimes(1);
});

test("a clip that the system pauses resolves to stopped", async () => {
  const { emitStatus, result } = await startClip();

  emitStatus({ playing: true, currentTime: 0.5, duration: 2 });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  expect(await result).toBe("stopped");
});
