import { IS_BROWSER } from "@/dev/environment";
import type { ConnectivityAdapter } from "@/lib/platform/connectivity";
import { nativeConnectivity } from "@/lib/platform/native/connectivity";

// In Chromium, NetInfo misses the offline switch of DevTools and Playwright.
const browserConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

export const devConnectivity = IS_BROWSER ? browserConnectivity : nativeConnectivity;
