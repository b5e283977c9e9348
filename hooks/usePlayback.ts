import { useCallback, useId } from "react";
import { AppState } from "react-native";
import type { PlaybackResult } from "@/lib/platform/playback";
import { type PlaySound, startPlayback, stopOwnedPlayback } from "@/stores/playback";
import { useScreenExit } from "./useScreenExit";

/** Returns a function that starts a sound, which lasts only while the caller's screen is visible. */
export function usePlayback(): (id: string, playSound: PlaySound) => Promise<PlaybackResult> {
  const ownerId = useId();
  const isBlurredRef = useScreenExit(useCallback(() => stopOwnedPlayback(ownerId), [ownerId]));

  return useCallback(
    async (id, playSound) =>
      isBlurredRef.current || AppState.currentState === "background"
        ? "stopped"
        : startPlayback(id, ownerId, playSound),
    [isBlurredRef, ownerId],
  );
}
