import Constants from "expo-constants";
import type { HttpAdapter } from "@/lib/platform/http";

export const LOCAL_API_PORT = 8000;

/** Returns `API_URL` from build time, else the API on the computer that serves the bundle. */
export function getApiUrl(): string {
  const configuredUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
  return `http://${bundlerHost}:${LOCAL_API_PORT}`;
}

export function createNativeHttp(baseUrl: string): HttpAdapter {
  return { baseUrl, fetch: (request, init) => fetch(request, init) };
}
