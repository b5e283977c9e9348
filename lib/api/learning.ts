import type { Language } from "@/lib/i18n/languages";
import { type ApiClient, readReply } from "./client";
import type { Schemas } from "./types";

export function fetchContentManifest(api: ApiClient): Promise<Schemas["ContentManifest"]> {
  return readReply(api.GET("/content/manifest"));
}

export function fetchContentPack(api: ApiClient, lang: Language): Promise<Schemas["ContentPack"]> {
  return readReply(api.GET("/content/pack", { params: { query: { lang } } }));
}

export function fetchClipData(api: ApiClient, checksum: string): Promise<ArrayBuffer> {
  return readReply(
    api.GET("/audio/{checksum}.mp3", { params: { path: { checksum } }, parseAs: "arrayBuffer" }),
  );
}
