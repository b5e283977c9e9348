import { IS_BROWSER } from "@/dev/environment";
import { createNativeHttp, getApiUrl } from "@/lib/platform/native/http";

declare global {
  /** Set by the Playwright fixture before the bundle loads. */
  var nadeuriApiUrl: string | undefined;
}

function getBrowserApiUrl(): string {
  return globalThis.nadeuriApiUrl ?? `http://${window.location.hostname}:8000`;
}

export const devHttp = createNativeHttp(IS_BROWSER ? getBrowserApiUrl() : getApiUrl());
