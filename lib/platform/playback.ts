export type PlaybackResult = "ended" | "stopped" | "failed";

export interface PlaybackOptions {
  /** The speed, where 1 is normal. Pitch is preserved. */
  rate: number;
  /** Aborting stops the sound. */
  signal: AbortSignal;
  /** Receives the played fraction of a clip, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/**
 * Runs one sound until it calls `finish` or `signal` aborts. `startSound` returns the function
 * that silences the sound and releases its resources.
 */
export async function runPlayback(
  signal: AbortSignal,
  startSound: (finish: (result: PlaybackResult) => void) => () => void,
): Promise<PlaybackResult> {
  if (signal.aborted) return "stopped";
  let releaseSound: (() => void) | undefined;
  try {
    return await new Promise<PlaybackResult>((resolve) => {
      signal.addEventListener("abort", () => resolve("stopped"));
      releaseSound = startSound(resolve);
    });
  } finally {
    releaseSound?.();
  }
}
