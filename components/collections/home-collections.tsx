import { type Href, useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CoverTile } from "@/components/places/cover-tile";
import { Carousel } from "@/components/ui/carousel";
import { Section } from "@/components/ui/section";
import { useRouteGroups, useThemeGroups } from "@/hooks/useCollections";
import {
  buildRoutePreviews,
  buildThemePreview,
  type CollectionPreview,
} from "@/lib/collections/previews";

const MAX_TILE_COUNT = 8;

interface CollectionCarouselProps {
  title: string;
  listHref: Href;
  previews: CollectionPreview[];
}

function CollectionCarousel({ title, listHref, previews }: CollectionCarouselProps) {
  const router = useRouter();
  const [firstPreview] = previews;
  if (!firstPreview) return null;
  return (
    <Section title={title} onSeeAll={() => router.push(listHref)}>
      {/* A new order starts scrolled to its first tile. */}
      <Carousel key={firstPreview.href}>
        {previews.slice(0, MAX_TILE_COUNT).map(({ href, art, title, caption }) => (
          <CoverTile
            key={href}
            art={art}
            title={title}
            caption={caption}
            onPress={() => router.push(href)}
          />
        ))}
      </Carousel>
    </Section>
  );
}

export function SeasonalThemes() {
  const { t } = useTranslation();
  const { currentSeason, themeGroups } = useThemeGroups();
  const themes = themeGroups
    .filter(({ season }) => season === currentSeason || season === null)
    .flatMap((group) => group.themes);
  return (
    <CollectionCarousel
      title={t(`collections.bestIn.${currentSeason}`)}
      listHref="/collections"
      previews={themes.map((theme) => buildThemePreview(theme, t))}
    />
  );
}

export function TvTrips() {
  const { t } = useTranslation();
  const tvTrips = useThemeGroups().tvTripGroups.flatMap((group) => group.themes);
  return (
    <CollectionCarousel
      title={t("collections.tvTrips")}
      listHref="/collections/tv-trips"
      previews={tvTrips.map((theme) => buildThemePreview(theme, t))}
    />
  );
}

export function SignatureRoutes() {
  const { t } = useTranslation();
  const routes = useRouteGroups().routeGroups.flatMap((group) => group.routes);
  return (
    <CollectionCarousel
      title={t("collections.routes")}
      listHref="/routes"
      previews={buildRoutePreviews(routes, t)}
    />
  );
}
