import { useTranslation } from "react-i18next";
import { Section } from "@/components/ui/section";
import type { PlaceDetail } from "@/lib/places/types";
import { PlaceCarousel } from "./place-carousel";

interface NearbyPlacesProps {
  places: PlaceDetail["nearby"];
}

export function NearbyPlaces({ places }: NearbyPlacesProps) {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <Section title={t("places.nearby")}>
      <PlaceCarousel places={places} />
    </Section>
  );
}
