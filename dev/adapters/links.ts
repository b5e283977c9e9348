import type { LinksAdapter } from "@/lib/platform/links";

export const devLinks: LinksAdapter = {};
