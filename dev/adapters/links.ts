import { setStringAsync } from "expo-clipboard";
import { IS_BROWSER } from "@/dev/environment";
import type { LinksAdapter } from "@/lib/platform/links";
import { nativeLinks } from "@/lib/platform/native/links";
import { showToast } from "@/stores/toast";

/** Behaves like a device that has a web browser and no other app. */
const browserLinks: LinksAdapter = {
  async openUrl(url) {
    const isWebUrl = /^https?:/.test(url);
    if (isWebUrl) window.open(url, "_blank", "noopener");
    return isWebUrl;
  },

  async openSettings() {
    showToast({ message: "Change permissions in the browser’s site settings." });
  },

  async shareText(text) {
    await setStringAsync(text);
    showToast({ message: "The browser has no share sheet, so the text was copied." });
  },
};

export const devLinks = IS_BROWSER ? browserLinks : nativeLinks;
