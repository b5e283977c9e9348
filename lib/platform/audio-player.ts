import type { PlaybackOptions, PlaybackResult } from "./playback";

/** A bundled asset or a file on the device. `id` identifies the sound in the app. */
export type ClipSource = { id: string; assetId: number } | { id: string; uri: string };

export interface AudioPlayerAdapter {
  play(source: ClipSource, options: PlaybackOptions): Promise<PlaybackResult>;
}
