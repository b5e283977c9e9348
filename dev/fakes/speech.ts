import type { SpeechAdapter, Utterance } from "@/lib/platform/speech";
import { createFakeSoundOutput, type FakeSoundOutput } from "./sound-output";

interface FakeSpeech extends SpeechAdapter, Omit<FakeSoundOutput<Utterance>, "play"> {
  installKoreanVoice(): void;
}

/** Has no Korean voice until `installKoreanVoice` is called. */
export function createFakeSpeech(): FakeSpeech {
  const { play, ...controls } = createFakeSoundOutput<Utterance>();
  let voiceId: string | null = null;
  return {
    ...controls,
    speak: play,
    findKoreanVoice: async () => voiceId,
    installKoreanVoice() {
      voiceId = "fake-korean-voice";
    },
  };
}
