import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { Card } from "@/components/ui/card";
import { Carousel } from "@/components/ui/carousel";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { PlaceDetail } from "@/lib/places/types";

const GUTTER_WIDTH = 16;
// Leaves part of the next photo in view.
const NEXT_PHOTO_WIDTH = 32;

interface PhotoGalleryProps {
  place: PlaceDetail;
}

/** Shows each photo whole and uncovered, as KOGL Type 3 requires, with its credit underneath. */
export function PhotoGallery({ place }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const photos = place.photos.filter((photo) => !failedUrls.includes(photo.url));
  if (photos.length === 0) return null;
  const width = windowWidth - 2 * GUTTER_WIDTH - (photos.length > 1 ? NEXT_PHOTO_WIDTH : 0);
  return (
    <Section title={t("places.photos")}>
      <Carousel>
        {photos.map(({ url, credit, license }) => (
          <Card key={url} className="gap-2 p-3" style={{ width }}>
            <Image
              source={url}
              alt={place.name}
              contentFit="contain"
              style={{ width: "100%", aspectRatio: 3 / 2 }}
              onError={() => setFailedUrls((urls) => [...urls, url])}
            />
            <Text size={12} className="text-muted-foreground">
              {t("places.photoCredit", { credit, license })}
            </Text>
          </Card>
        ))}
      </Carousel>
    </Section>
  );
}
