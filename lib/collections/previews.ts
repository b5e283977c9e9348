import type { TFunction } from "i18next";
import { type CoverArt, getCollectionCover } from "@/lib/covers/cover-art";
import { separateHues } from "@/lib/covers/list-covers";
import { getThemeCover } from "./covers";
import type { SignatureRoute, Theme } from "./types";

/** What a tile or a list row shows of a theme, a TV trip or a route. */
export interface CollectionPreview {
  href: `/collections/${string}` | `/routes/${string}`;
  art: CoverArt;
  title: string;
  caption: string;
  guide: string;
}

export function buildThemePreview(theme: Theme, t: TFunction): CollectionPreview {
  const count = theme.placeIds.length;
  return {
    href: `/collections/${theme.id}`,
    art: getThemeCover(theme),
    title: theme.title,
    caption:
      theme.kind === "tv"
        ? t("collections.locationCount", { count })
        : t("collections.placeCount", { count }),
    guide: theme.guide,
  };
}

export function buildRoutePreview(route: SignatureRoute, t: TFunction): CollectionPreview {
  return {
    href: `/routes/${route.id}`,
    art: getCollectionCover(route),
    title: route.title,
    caption: t("collections.routeCaption", {
      region: t(`places.regions.${route.region}`),
      count: route.orderedPlaceIds.length,
    }),
    guide: route.guide,
  };
}

export function buildRoutePreviews(routes: SignatureRoute[], t: TFunction): CollectionPreview[] {
  return separateHues(routes.map((route) => buildRoutePreview(route, t)));
}
