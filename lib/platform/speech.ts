import type { PlaybackOptions, PlaybackResult } from "./playback";

export interface Utterance {
  text: string;
  voiceId: string;
}

export interface SpeechAdapter {
  /** Resolves to the id of the best Korean voice that works offline, or to null without one. */
  findKoreanVoice(): Promise<string | null>;
  speak(utterance: Utterance, options: PlaybackOptions): Promise<PlaybackResult>;
}
