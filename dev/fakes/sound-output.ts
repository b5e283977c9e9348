import { type PlaybackOptions, type PlaybackResult, runPlayback } from "@/lib/platform/playback";

export const FAKE_SOUND_DURATION_MS = 1_000;

export interface FakeSoundOutput<Source> {
  play(source: Source, options: PlaybackOptions): Promise<PlaybackResult>;
  /** Returns every sound that has started, oldest first. */
  getPlays(): { source: Source; rate: number }[];
  isPlaying(): boolean;
  setFailing(isFailing: boolean): void;
}

/** Each sound ends after FAKE_SOUND_DURATION_MS. */
export function createFakeSoundOutput<Source>(): FakeSoundOutput<Source> {
  const plays: { source: Source; rate: number }[] = [];
  let activeCount = 0;
  let isFailing = false;
  return {
    async play(source, { rate, signal }) {
      if (isFailing) return "failed";
      return runPlayback(signal, (finish) => {
        plays.push({ source, rate });
        activeCount += 1;
        const timeout = setTimeout(() => finish("ended"), FAKE_SOUND_DURATION_MS);
        return () => {
          clearTimeout(timeout);
          activeCount -= 1;
        };
      });
    },
    getPlays: () => [...plays],
    isPlaying: () => activeCount > 0,
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
