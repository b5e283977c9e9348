import { useFocusEffect } from "expo-router";
import { useCallback, useId, useRef } from "react";
import { AppState } from "react-native";
import type { PlaybackResult } from "@/lib/platform/playback";
import { type PlaySound, startPlayback, stopOwnedPlayback } from "@/stores/playback";

/** Returns a function that starts a sound, which lasts only while the caller's screen is visible. */
export function usePlayback(): (id: string, playSound: PlaySound) => Promise<PlaybackResult> {
  const ownerId = useId();
  const isBlurred = useRef(false);

  useFocusEffect(
    useCallback(() => {
      isBlurred.current = false;
      const subscription = AppState.addEventListener("change", (state) => {
        if (state === "background") stopOwnedPlayback(ownerId);
      });
      return () => {
        isBlurred.current = true;
        subscription.remove();
        stopOwnedPlayback(ownerId);
      };
    }, [ownerId]),
  );

  return useCallback(
    async (id, playSound) =>
      isBlurred.current || AppState.currentState === "background"
        ? "stopped"
        : startPlayback(id, ownerId, playSound),
    [ownerId],
  );
}
