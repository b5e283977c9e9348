import { usePlaybackStore } from "@/stores/playback";

/** Returns the played fraction of the clip `id`, or 0 while it is not playing. */
export function usePlaybackProgress(id: string): number {
  return usePlaybackStore(({ sound, progress }) => (sound?.id === id ? progress : 0));
}
