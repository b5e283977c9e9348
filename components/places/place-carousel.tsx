import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Carousel } from "@/components/ui/carousel";
import { useFormatters } from "@/hooks/useFormatters";
import { attachPlaceCovers } from "@/lib/places/covers";
import type { PlaceSummary } from "@/lib/places/types";
import { CoverTile } from "./cover-tile";

interface PlaceCarouselProps {
  places: (PlaceSummary & { distanceMeters?: number })[];
}

export function PlaceCarousel({ places }: PlaceCarouselProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const router = useRouter();
  return (
    <Carousel>
      {attachPlaceCovers(places).map(({ place, art }) => {
        const isTranslated = place.name !== place.nameKo;
        return (
          <CoverTile
            key={place.id}
            art={art}
            photoUrl={place.coverPhotoUrl}
            title={place.name}
            caption={isTranslated ? place.nameKo : t(`places.categories.${place.category}`)}
            captionLanguage={isTranslated ? "ko" : undefined}
            badge={
              place.distanceMeters === undefined ? undefined : formatDistance(place.distanceMeters)
            }
            onPress={() => router.push(`/places/${place.id}`)}
          />
        );
      })}
    </Carousel>
  );
}
