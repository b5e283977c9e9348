import { create } from "zustand";
import { i18n } from "@/lib/i18n";
import type { PlaybackOptions, PlaybackResult } from "@/lib/platform/playback";
import { showToast } from "./toast";

export type PlaySound = (options: Omit<PlaybackOptions, "rate">) => Promise<PlaybackResult>;

interface ActiveSound {
  id: string;
  /** Identifies the component that started the sound. */
  ownerId: string;
  controller: AbortController;
}

interface PlaybackState {
  sound: ActiveSound | null;
  /** The played fraction of `sound`, from 0 to 1. */
  progress: number;
  /** Settles when the latest sound has released the audio output. */
  completion: Promise<unknown>;
}

export const usePlaybackStore = create<PlaybackState>(() => ({
  sound: null,
  progress: 0,
  completion: Promise.resolve(),
}));

export function stopPlayback(): void {
  usePlaybackStore.getState().sound?.controller.abort();
}

export function stopOwnedPlayback(ownerId: string): void {
  if (usePlaybackStore.getState().sound?.ownerId === ownerId) stopPlayback();
}

/** Resolves when the latest sound has released the audio output. */
export async function waitForPlaybackEnd(): Promise<void> {
  await usePlaybackStore.getState().completion;
}

function setProgress(progress: number): void {
  usePlaybackStore.setState({ progress });
}

/** Replaces the current sound with `playSound`. Never rejects; a failure shows a toast. */
export async function startPlayback(
  id: string,
  ownerId: string,
  playSound: PlaySound,
): Promise<PlaybackResult> {
  stopPlayback();
  const sound = { id, ownerId, controller: new AbortController() };
  const { signal } = sound.controller;
  // Stopping speech silences every utterance, so the previous sound must finish stopping first.
  const completion = waitForPlaybackEnd()
    .then(() => playSound({ signal, onProgress: setProgress }))
    .catch(() => "failed" as const);
  usePlaybackStore.setState({ sound, progress: 0, completion });

  const result = await completion;
  if (usePlaybackStore.getState().sound === sound) {
    usePlaybackStore.setState({ sound: null, progress: 0 });
  }
  if (signal.aborted) return "stopped";
  if (result === "failed") showToast({ message: i18n.t("audio.playbackFailed") });
  return result;
}
