import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useId } from "react";
import type { PlaybackResult } from "@/lib/platform/playback";
import { stopPlayback, usePlaybackStore } from "@/stores/playback";
import { useAdapters } from "./useAdapters";
import { getDeviceVoiceOptions, useDeviceVoice } from "./useDeviceVoice";
import { usePlayback } from "./usePlayback";

interface KoreanSpeech {
  /** False on a device without a Korean voice. */
  isAvailable: boolean;
  isSpeaking: boolean;
  speakText(text: string): Promise<PlaybackResult | "unavailable">;
  stopPlayback(): void;
}

/** Speaks Korean text that has no clip, such as an address, in the device's voice. */
export function useKoreanSpeech(): KoreanSpeech {
  const { speech } = useAdapters();
  const queryClient = useQueryClient();
  const isAvailable = useDeviceVoice() !== null;
  const startSound = usePlayback();
  const soundId = useId();
  const isSpeaking = usePlaybackStore(({ sound }) => sound?.id === soundId);

  const speakText = useCallback<KoreanSpeech["speakText"]>(
    async (text) => {
      // A tap can precede the end of the voice lookup.
      const voiceId = await queryClient.ensureQueryData(getDeviceVoiceOptions(speech));
      if (!voiceId) return "unavailable";
      return startSound(soundId, (options) =>
        speech.speak({ text, voiceId }, { ...options, rate: 1 }),
      );
    },
    [queryClient, soundId, speech, startSound],
  );

  return { isAvailable, isSpeaking, speakText, stopPlayback };
}
