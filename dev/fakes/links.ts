import type { LinksAdapter } from "@/lib/platform/links";

interface FakeLinks extends LinksAdapter {
  openedUrls: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
  /** Simulates a device on which no app handles `scheme`, such as "nmap" or "tel". */
  rejectScheme(scheme: string): void;
}

export function createFakeLinks(): FakeLinks {
  const rejectedSchemes: string[] = [];
  const links: FakeLinks = {
    openedUrls: [],
    sharedTexts: [],
    settingsOpenCount: 0,
    rejectScheme: (scheme) => rejectedSchemes.push(scheme),
    async openUrl(url) {
      if (rejectedSchemes.some((scheme) => url.startsWith(`${scheme}:`))) return false;
      links.openedUrls.push(url);
      return true;
    },
    async openSettings() {
      links.settingsOpenCount += 1;
    },
    async shareText(text) {
      links.sharedTexts.push(text);
    },
  };
  return links;
}
