import bundledRelease from "@/content/release.json";
import type { Schemas } from "@/lib/api/types";

export type ContentManifest = Schemas["ContentManifest"];
export type ContentPack = Schemas["ContentPack"];

export const BUNDLED_MANIFEST: ContentManifest = bundledRelease;

/**
 * The bundle is exactly the content that was stamped with its version, so the same version with
 * another digest is content that was edited afterwards.
 */
export function isNewerThanBundle({ version, digest }: ContentManifest): boolean {
  return version >= BUNDLED_MANIFEST.version && digest !== BUNDLED_MANIFEST.digest;
}
