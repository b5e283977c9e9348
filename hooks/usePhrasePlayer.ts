import { useCallback, useEffect, useEffectEvent, useState } from "react";
import type { SpokenItem } from "@/lib/learning/content";
import { useScreenExit } from "./useScreenExit";
import { useSpokenAudio } from "./useSpokenAudio";

interface PlayerOptions {
  rate: number;
  /** Repeats the current phrase instead of advancing. */
  isLooping: boolean;
  /** The silence after each phrase. */
  gapMs: number;
  onGapEnd?: () => void;
}

interface PlayerState {
  index: number;
  phase: "paused" | "playing" | "gap" | "finished";
}

export interface PhrasePlayer extends PlayerState {
  isRunning: boolean;
  togglePlayback: () => void;
  pausePlayback: () => void;
  /** Keeps a paused player paused. */
  seekTo: (index: number) => void;
}

function pauseGap(state: PlayerState): PlayerState {
  return state.phase === "gap" ? { ...state, phase: "paused" } : state;
}

/** Plays `phrases` in order, with a gap after each. Pauses when the screen or the app is left. */
export function usePhrasePlayer(
  phrases: SpokenItem[],
  { rate, isLooping, gapMs, onGapEnd }: PlayerOptions,
): PhrasePlayer {
  const { playItem, stopPlayback, playingId } = useSpokenAudio();
  const [state, setState] = useState<PlayerState>({ index: 0, phase: "paused" });
  const isRunning = state.phase === "playing" || state.phase === "gap";

  // The gap's timer is suspended in the background, and would start a phrase on return.
  useScreenExit(useCallback(() => setState(pauseGap), []));

  async function playPhrase(index: number): Promise<void> {
    const phrase = phrases[index];
    if (!phrase) return setState({ index: phrases.length - 1, phase: "finished" });
    const playingState: PlayerState = { index, phase: "playing" };
    setState(playingState);
    const phase = (await playItem(phrase, { rate })) === "ended" ? "gap" : "paused";
    // A seek or a pause may have replaced playingState while the phrase played.
    setState((current) => (current === playingState ? { index, phase } : current));
  }

  function pauseAt(index: number): void {
    setState({ index, phase: "paused" });
    stopPlayback();
  }

  function togglePlayback(): void {
    if (isRunning) pauseAt(state.index);
    else playPhrase(state.phase === "finished" ? 0 : state.index);
  }

  const endGap = useEffectEvent(() => {
    onGapEnd?.();
    playPhrase(isLooping ? state.index : state.index + 1);
  });

  useEffect(() => {
    if (state.phase !== "gap") return;
    // The next phrase would interrupt a sound that the user started during the gap.
    if (playingId !== null) return setState(pauseGap);
    const timeout = setTimeout(() => endGap(), gapMs);
    return () => clearTimeout(timeout);
  }, [gapMs, playingId, state]);

  return {
    ...state,
    isRunning,
    togglePlayback,
    pausePlayback: () => pauseAt(state.index),
    seekTo: isRunning ? playPhrase : pauseAt,
  };
}
