import { IS_BROWSER } from "@/dev/environment";
import { createNativeHttp, getApiUrl, LOCAL_API_PORT } from "@/lib/platform/native/http";

declare global {
  /** Set by the Playwright fixture before the bundle loads. */
  var nadeuriApiUrl: string | undefined;
}

function getBrowserApiUrl(): string {
  return globalThis.nadeuriApiUrl ?? `http://${window.location.hostname}:${LOCAL_API_PORT}`;
}

export const devHttp = createNativeHttp(IS_BROWSER ? getBrowserApiUrl() : getApiUrl());
