import { useTranslation } from "react-i18next";
import { KoreanText, Text, type TextProps } from "@/components/ui/text";
import type { PlaceSummary } from "@/lib/places/types";

interface PlaceSubtitleProps extends Pick<TextProps, "variant" | "numberOfLines"> {
  place: Pick<PlaceSummary, "name" | "nameKo" | "region" | "category">;
  hasCategory?: boolean;
}

/** Shows the Korean name, which is what the signs say, unless it is already the title. */
export function PlaceSubtitle({
  place,
  hasCategory = false,
  variant = "caption",
  numberOfLines,
}: PlaceSubtitleProps) {
  const { t } = useTranslation();
  const isTranslated = place.name !== place.nameKo;
  const region = t(`places.regions.${place.region}`);
  const category = t(`places.categories.${place.category}`);
  return (
    <Text variant={variant} numberOfLines={numberOfLines} className="shrink text-muted-foreground">
      {isTranslated && (
        <KoreanText
          variant={variant}
          className="text-muted-foreground"
        >{`${place.nameKo} · `}</KoreanText>
      )}
      {hasCategory || !isTranslated ? `${category} · ${region}` : region}
    </Text>
  );
}
