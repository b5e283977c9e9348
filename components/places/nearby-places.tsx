import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { Carousel } from "@/components/ui/carousel";
import { Section } from "@/components/ui/section";
import { useFormatters } from "@/hooks/useFormatters";
import { attachPlaceCovers } from "@/lib/places/covers";
import { getPlaceCaption } from "@/lib/places/facts";
import type { PlaceDetail } from "@/lib/places/types";
import { CoverTile } from "./cover-tile";

interface NearbyPlacesProps {
  places: PlaceDetail["nearby"];
}

export function NearbyPlaces({ places }: NearbyPlacesProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const router = useRouter();
  if (places.length === 0) return null;
  return (
    <Section title={t("places.nearby")}>
      <Carousel>
        {attachPlaceCovers(places).map(({ place, art }) => (
          <CoverTile
            key={place.id}
            art={art}
            photoUrl={place.coverPhotoUrl}
            title={place.name}
            caption={`${getPlaceCaption(place, t)}\n${formatDistance(place.distanceMeters)}`}
            onPress={() => router.push(`/places/${place.id}`)}
          />
        ))}
      </Carousel>
    </Section>
  );
}
