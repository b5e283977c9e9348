import type { LinksAdapter } from "@/lib/platform/links";

export function createFakeLinks(): LinksAdapter {
  return {};
}
