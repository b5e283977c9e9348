import type { Schemas } from "@/lib/api/types";
import { indexById, type SpokenItem } from "@/lib/learning/content";
import type { ClipSource } from "@/lib/platform/audio-player";
import type { FileCacheAdapter } from "@/lib/platform/file-cache";

export type Clip = Schemas["Clip"];

const MAX_PEAK_LEVEL = 15;

const audioFiles = require.context("../../content/audio", true, /^\.\/clips(\.json|\/.+\.mp3)$/);

let bundledClips: ReadonlyMap<string, Clip> | undefined;

export function getBundledClips(): ReadonlyMap<string, Clip> {
  bundledClips ??= indexById(audioFiles<Clip[]>("./clips.json"));
  return bundledClips;
}

export function isClipBundled({ id, checksum }: Clip): boolean {
  return getBundledClips().get(id)?.checksum === checksum;
}

export function getCacheFileName({ checksum }: Clip): string {
  return `${checksum}.mp3`;
}

/** Lists the clips that say the current text of `item`, the downloaded one first. */
export function listItemClips(item: SpokenItem, downloadedClips: Clip[] = []): Clip[] {
  const clips = [downloadedClips.find(({ id }) => id === item.id), getBundledClips().get(item.id)];
  return clips.filter((clip): clip is Clip => clip?.pronounced === item.pronounced);
}

export async function getClipSource(clip: Clip, fileCache: FileCacheAdapter): Promise<ClipSource> {
  return isClipBundled(clip)
    ? { id: clip.id, assetId: audioFiles<number>(`./clips/${clip.id}.mp3`) }
    : { id: clip.id, uri: await fileCache.getUri(getCacheFileName(clip)) };
}

/** Converts `peaks`, one hexadecimal digit per bar, to amplitudes from 0 to 1. */
export function decodePeaks(peaks: string): number[] {
  return Array.from(peaks, (digit) => Number.parseInt(digit, 16) / MAX_PEAK_LEVEL);
}
