import { useCallback, useId } from "react";
import type { PlaybackResult } from "@/lib/platform/playback";
import { stopPlayback, usePlaybackStore } from "@/stores/playback";
import { useAdapters } from "./useAdapters";
import { useDeviceVoice } from "./useDeviceVoice";
import { usePlayback } from "./usePlayback";

interface KoreanSpeech {
  /** False on a device without a Korean voice. */
  isAvailable: boolean;
  isSpeaking: boolean;
  speak(text: string): Promise<PlaybackResult>;
  stop(): void;
}

/** Speaks Korean text that has no clip, such as an address, in the device's voice. */
export function useKoreanSpeech(): KoreanSpeech {
  const { speech } = useAdapters();
  const voiceId = useDeviceVoice();
  const startSound = usePlayback();
  const soundId = useId();
  const isSpeaking = usePlaybackStore(({ sound }) => sound?.id === soundId);

  const speak = useCallback(
    (text: string) =>
      startSound(soundId, async (options) =>
        voiceId ? speech.speak({ text, voiceId }, { ...options, rate: 1 }) : "failed",
      ),
    [soundId, speech, startSound, voiceId],
  );

  return { isAvailable: voiceId !== null, isSpeaking, speak, stop: stopPlayback };
}
