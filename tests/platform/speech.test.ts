import * as Speech from "expo-speech";
import { ENGINE_TIMEOUT_MS, nativeSpeech } from "@/lib/platform/native/speech";

jest.mock("expo-speech", () => ({
  VoiceQuality: { Default: "Default", Enhanced: "Enhanced" },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));
jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function findVoiceAmong(...voices) {
  jest
    .mocked(Speech.getAvailableVoicesAsync)
    .mockResolvedValue(
      voices.map((voice) => ({ language: "ko-KR", quality: "Default", ...voice })),
    );
  return nativeSpeech.findKoreanVoice();
}

function speakGreeting(signal = new AbortController().signal) {
  return nativeSpeech.speak({ text: "안녕하세요", voiceId: "yuna" }, { rate: 0.75, signal });
}

test("voices of other languages and online voices are not used", async () => {
  const voiceId = await findVoiceAmong(
    { identifier: "samantha", language: "en-US" },
    { identifier: "konkani", language: "kok-IN" },
    { identifier: "ko-kr-x-ism-network" },
  );

  expect(voiceId).toBeNull();
});

test.each([
  [{ identifier: "com.apple.eloquence.ko-KR.Eddy" }, { identifier: "compact" }],
  [{ identifier: "compact" }, { identifier: "enhanced", quality: "Enhanced" }],
])("%j ranks below %j", async (worseVoice, betterVoice) => {
  expect(await findVoiceAmong(worseVoice, betterVoice)).toBe(betterVoice.identifier);
});

test("an engine that never lists its voices has no Korean voice", async () => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(Promise.race([]));

  const voiceId = nativeSpeech.findKoreanVoice();
  jest.advanceTimersByTime(ENGINE_TIMEOUT_MS);

  expect(await voiceId).toBeNull();
});

test("speech uses the chosen voice in its own audio session", () => {
  speakGreeting();

  expect(Speech.speak).toHaveBeenCalledWith(
    "안녕하세요",
    expect.objectContaining({
      language: "ko",
      voice: "yuna",
      rate: 0.75,
      useApplicationAudioSession: false,
    }),
  );
});

test("speech that never starts fails", async () => {
  const result = speakGreeting();

  jest.advanceTimersByTime(ENGINE_TIMEOUT_MS);

  expect(await result).toBe("failed");
});

test("speech that has started may outlast the timeout", async () => {
  const result = speakGreeting();
  const { onStart, onDone } = jest.mocked(Speech.speak).mock.lastCall[1];

  onStart();
  jest.advanceTimersByTime(ENGINE_TIMEOUT_MS);
  onDone();

  expect(await result).toBe("ended");
});

test("an abort stops the engine", async () => {
  const controller = new AbortController();
  const result = speakGreeting(controller.signal);

  controller.abort();

  expect(await result).toBe("stopped");
  expect(Speech.stop).toHaveBeenCalled();
});
