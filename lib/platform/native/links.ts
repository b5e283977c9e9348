import type { LinksAdapter } from "@/lib/platform/links";

export const nativeLinks: LinksAdapter = {};
