import { Image } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { PlaceDetail } from "@/lib/places/types";

interface PhotoGalleryProps {
  place: PlaceDetail;
}

/** Shows each photo whole and uncovered, as KOGL Type 3 requires, with its credit underneath. */
export function PhotoGallery({ place }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const photos = place.photos.filter((photo) => !failedUrls.includes(photo.url));
  if (photos.length === 0) return null;
  return (
    <Section title={t("places.photos")}>
      {photos.map(({ url, credit, license }) => (
        <Card key={url} className="gap-2 p-3">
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
    </Section>
  );
}
