import type { ApiClient } from "@/lib/api/client";
import { fetchClipData } from "@/lib/api/learning";
import type { FileCacheAdapter } from "@/lib/platform/file-cache";
import { type Clip, getCacheFileName, isClipBundled } from "./clips";

/** Caches each of `clips` that is neither bundled nor cached, so an interrupted run resumes. */
export async function downloadMissingClips(
  api: ApiClient,
  fileCache: FileCacheAdapter,
  clips: Clip[],
  signal: AbortSignal,
): Promise<void> {
  const cachedNames = new Set(await fileCache.listNames());
  for (const clip of clips) {
    if (signal.aborted) return;
    const name = getCacheFileName(clip);
    if (isClipBundled(clip) || cachedNames.has(name)) continue;
    const data = await fetchClipData(api, clip.checksum);
    if (data.byteLength !== clip.byteCount) {
      throw new Error(
        `Clip id=${clip.id} has byteLength=${data.byteLength}, expected ${clip.byteCount}`,
      );
    }
    await fileCache.writeFile(name, data);
    cachedNames.add(name);
  }
}

export async function removeUnusedClips(
  fileCache: FileCacheAdapter,
  usedClips: Clip[],
): Promise<void> {
  const usedNames = new Set(usedClips.map(getCacheFileName));
  for (const name of await fileCache.listNames()) {
    if (!usedNames.has(name)) await fileCache.removeFile(name);
  }
}
