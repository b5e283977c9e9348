import * as Speech from "expo-speech";
import { runPlayback } from "@/lib/platform/playback";
import type { SpeechAdapter } from "@/lib/platform/speech";
import { applyTimeout } from "@/lib/timeout";

// A speech engine that fails to initialize, or lacks a listed voice's data, reports nothing.
export const ENGINE_TIMEOUT_MS = 3_000;

function isOfflineKoreanVoice({ language, identifier }: Speech.Voice): boolean {
  // The separator excludes Konkani (kok). Android's online voices have ids that end in "-network".
  return /^ko([-_]|$)/i.test(language) && !identifier.endsWith("-network");
}

function getVoiceRank({ identifier, quality }: Speech.Voice): number {
  // iOS lists its robotic Eloquence voices with the same quality as the standard voice.
  if (identifier.includes(".eloquence.")) return 2;
  return quality === Speech.VoiceQuality.Enhanced ? 0 : 1;
}

function listVoices(): Promise<Speech.Voice[]> {
  return applyTimeout(Speech.getAvailableVoicesAsync(), ENGINE_TIMEOUT_MS).catch(() => []);
}

export const nativeSpeech: SpeechAdapter = {
  async findKoreanVoice() {
    const voices = (await listVoices()).filter(isOfflineKoreanVoice);
    voices.sort((first, second) => getVoiceRank(first) - getVoiceRank(second));
    return voices[0]?.identifier ?? null;
  },

  speak: ({ text, voiceId }, { rate, signal }) =>
    runPlayback(signal, (finish) => {
      const timeout = setTimeout(() => finish("failed"), ENGINE_TIMEOUT_MS);
      Speech.speak(text, {
        // Android passes this to Locale(language), which does not parse a region.
        language: "ko",
        voice: voiceId,
        rate,
        // The silent switch mutes the app's default session, but not the synthesizer's own.
        useApplicationAudioSession: false,
        onStart: () => clearTimeout(timeout),
        onDone: () => finish("ended"),
        onStopped: () => finish("stopped"),
        onError: () => finish("failed"),
      });
      return () => {
        clearTimeout(timeout);
        Speech.stop();
      };
    }),
};
