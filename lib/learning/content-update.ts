import type { ApiClient } from "@/lib/api/client";
import { fetchContentManifest, fetchContentPack } from "@/lib/api/learning";
import type { Language } from "@/lib/i18n/languages";
import { type ContentPack, isNewerThanBundle } from "./content-release";

/** Resolves to the newest of the server's pack and `installedPack`, or to null for the bundle. */
export async function findNewestPack(
  api: ApiClient,
  language: Language,
  installedPack: ContentPack | null,
): Promise<ContentPack | null> {
  const manifest = await fetchContentManifest(api);
  // Also false for a foreign JSON reply, which has no version.
  const isServerCurrent = manifest.version >= (installedPack?.version ?? 0);
  if (!isServerCurrent) return installedPack;
  if (!isNewerThanBundle(manifest)) return null;
  if (installedPack?.digest === manifest.digest && installedPack.language === language) {
    return installedPack;
  }
  const pack = await fetchContentPack(api, language);
  return pack.digest === manifest.digest ? pack : installedPack;
}
