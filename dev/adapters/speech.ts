import { IS_BROWSER } from "@/dev/environment";
import { nativeSpeech } from "@/lib/platform/native/speech";
import type { SpeechAdapter } from "@/lib/platform/speech";

export const devSpeech: SpeechAdapter = {
  ...nativeSpeech,
  // In a browser without voices, expo-speech waits for a list that never arrives.
  findKoreanVoice: async () =>
    IS_BROWSER && speechSynthesis.getVoices().length === 0 ? null : nativeSpeech.findKoreanVoice(),
};
