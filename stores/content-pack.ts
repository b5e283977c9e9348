import { z } from "zod";
import type { ApiClient } from "@/lib/api/client";
import { downloadMissingClips, removeUnusedClips } from "@/lib/audio/clip-downloads";
import type { Language } from "@/lib/i18n/languages";
import { type ContentPack, isNewerThanBundle } from "@/lib/learning/content-release";
import { findNewestPack } from "@/lib/learning/content-update";
import type { FileCacheAdapter } from "@/lib/platform/file-cache";
import { createPersistedStore } from "./persistence";

interface ContentUpdateOptions {
  api: ApiClient;
  fileCache: FileCacheAdapter;
  language: Language;
  signal: AbortSignal;
}

// The server validated the records. A release that changes their shape also has a higher content
// version, so it reads nothing but these two fields of an older pack.
const manifestSchema = z.object({ version: z.int(), digest: z.string() });
const contentPackSchema = z.object({
  pack: z.custom<ContentPack>((pack) => manifestSchema.safeParse(pack).success).nullable(),
});

export const useContentPackStore = createPersistedStore(
  { scope: "device", name: "content-pack", version: 1, schema: contentPackSchema },
  { pack: null },
);

/** Returns the downloaded pack, or null when an app update has brought newer content. */
export function selectActivePack({ pack }: { pack: ContentPack | null }): ContentPack | null {
  return pack && isNewerThanBundle(pack) ? pack : null;
}

/** Switches to the server's content in one write, after all of its clips are on the device. */
export async function updateContentPack(options: ContentUpdateOptions): Promise<void> {
  const { api, fileCache, language, signal } = options;
  const activePack = selectActivePack(useContentPackStore.getState());
  const pack = await findNewestPack(api, language, activePack);
  const clips = pack?.clips ?? [];
  await downloadMissingClips(api, fileCache, clips, signal);
  if (signal.aborted) return;
  if (pack !== useContentPackStore.getState().pack) useContentPackStore.setState({ pack });
  await removeUnusedClips(fileCache, clips);
}
