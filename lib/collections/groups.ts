import { REGIONS, type Region } from "@/lib/places/regions";
import { listSeasonsFrom } from "./seasons";
import type { Season, SignatureRoute, Theme } from "./types";

export interface SeasonGroup {
  /** `null` groups the themes that suit the whole year. */
  season: Season | null;
  themes: Theme[];
}

export interface RegionGroup {
  region: Region;
  routes: SignatureRoute[];
}

/** Orders the non-empty groups: `currentSeason`, the whole year, then the seasons that follow. */
export function groupThemesBySeason(themes: Theme[], currentSeason: Season): SeasonGroup[] {
  return [currentSeason, null, ...listSeasonsFrom(currentSeason).slice(1)]
    .map((season) => ({ season, themes: themes.filter((theme) => theme.season === season) }))
    .filter((group) => group.themes.length > 0);
}

export function groupRoutesByRegion(routes: SignatureRoute[], firstRegion: Region): RegionGroup[] {
  return [...new Set([firstRegion, ...REGIONS])]
    .map((region) => ({ region, routes: routes.filter((route) => route.region === region) }))
    .filter((group) => group.routes.length > 0);
}
