import { usePrefetchQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { listItemClips } from "@/lib/audio/clips";
import { playWithFallback, rankVoices } from "@/lib/audio/voices";
import type { SpokenItem } from "@/lib/learning/content";
import type { PlaybackResult } from "@/lib/platform/playback";
import { selectActivePack, useContentPackStore } from "@/stores/content-pack";
import { stopPlayback, usePlaybackStore } from "@/stores/playback";
import { useAdapters } from "./useAdapters";
import { getDeviceVoiceOptions } from "./useDeviceVoice";
import { usePlayback } from "./usePlayback";

interface SpokenAudio {
  playItem(item: SpokenItem, options?: { rate?: number }): Promise<PlaybackResult>;
  playFile(file: { id: string; uri: string }): Promise<PlaybackResult>;
  /** Stops the current sound, whichever component started it. */
  stopPlayback(): void;
  playingId: string | null;
}

export function useSpokenAudio(): SpokenAudio {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const startSound = usePlayback();
  const playingId = usePlaybackStore(({ sound }) => sound?.id ?? null);
  usePrefetchQuery(getDeviceVoiceOptions(adapters.speech));

  const playItem = useCallback<SpokenAudio["playItem"]>(
    (item, { rate = 1 } = {}) =>
      startSound(item.id, async (options) => {
        const voiceId = await queryClient.ensureQueryData(getDeviceVoiceOptions(adapters.speech));
        const clips = listItemClips(item, selectActivePack(useContentPackStore.getState())?.clips);
        return playWithFallback(adapters, item, rankVoices(clips, voiceId), { ...options, rate });
      }),
    [adapters, queryClient, startSound],
  );

  const playFile = useCallback<SpokenAudio["playFile"]>(
    (file) =>
      startSound(file.id, (options) => adapters.audioPlayer.play(file, { ...options, rate: 1 })),
    [adapters, startSound],
  );

  return { playItem, playFile, stopPlayback, playingId };
}
