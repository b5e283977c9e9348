import { useEffect } from "react";
import type { SpokenItem } from "@/lib/learning/content";
import { useSpokenAudio } from "./useSpokenAudio";

/** Plays `item` when the component mounts. */
export function useAutoplay(item: SpokenItem): void {
  const { playItem } = useSpokenAudio();
  useEffect(() => {
    playItem(item);
  }, [item, playItem]);
}
