import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { CoverTile, CoverTilesSkeleton } from "@/components/places/cover-tile";
import { Carousel } from "@/components/ui/carousel";
import { ErrorNotice } from "@/components/ui/error-notice";
import { Section } from "@/components/ui/section";
import { useTopPlaces } from "@/hooks/useTopPlaces";
import { attachPlaceCovers } from "@/lib/places/covers";
import { getPlaceCaption } from "@/lib/places/facts";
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
      {data && (
        <Carousel key={region}>
          {attachPlaceCovers(data.items).map(({ place, art }) => (
            <CoverTile
              key={place.id}
              art={art}
              photoUrl={place.coverPhotoUrl}
              title={place.name}
              caption={getPlaceCaption(place, t)}
              captionLanguage="ko"
              onPress={() => router.push(`/places/${place.id}`)}
            />
          ))}
        </Carousel>
      )}
    </Section>
  );
}
