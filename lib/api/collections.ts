import type {
  SignatureRoute,
  SignatureRouteDetail,
  Theme,
  ThemeDetail,
} from "@/lib/collections/types";
import type { Language } from "@/lib/i18n/languages";
import { type ApiClient, readReply } from "./client";

export async function fetchThemes(api: ApiClient, lang: Language): Promise<Theme[]> {
  const page = await readReply(api.GET("/themes", { params: { query: { lang } } }));
  return page.items;
}

export function fetchTheme(api: ApiClient, themeId: string, lang: Language): Promise<ThemeDetail> {
  const params = { path: { theme_id: themeId }, query: { lang } };
  return readReply(api.GET("/themes/{theme_id}", { params }));
}

export async function fetchSignatureRoutes(
  api: ApiClient,
  lang: Language,
): Promise<SignatureRoute[]> {
  const page = await readReply(api.GET("/signature-routes", { params: { query: { lang } } }));
  return page.items;
}

export function fetchSignatureRoute(
  api: ApiClient,
  routeId: string,
  lang: Language,
): Promise<SignatureRouteDetail> {
  const params = { path: { route_id: routeId }, query: { lang } };
  return readReply(api.GET("/signature-routes/{route_id}", { params }));
}
