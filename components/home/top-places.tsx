import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CoverTilesSkeleton } from "@/components/places/cover-tile";
import { PlaceCarousel } from "@/components/places/place-carousel";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Section } from "@/components/ui/section";
import { useTopPlaces } from "@/hooks/useTopPlaces";
import { replaceExploreFilters } from "@/stores/explore-filters";
import { usePreferencesStore } from "@/stores/preferences";

export function TopPlaces() {
  const { t } = useTranslation();
  const router = useRouter();
  const region = usePreferencesStore((state) => state.region);
  const { data, error, isPending, refetch } = useTopPlaces(region);

  function exploreRegion(): void {
    replaceExploreFilters({ region });
    router.navigate("/explore");
  }

  return (
    <Section
      title={t("home.topPlaces", { region: t(`places.regions.${region}`) })}
      onSeeAll={exploreRegion}
    >
      {isPending && <CoverTilesSkeleton />}
      {error && !data && <ErrorNotice error={error} onRetry={refetch} />}
      {data && <PlaceCarousel key={region} places={data.items} />}
    </Section>
  );
}
