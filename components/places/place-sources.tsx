import { useTranslation } from "react-i18next";
import { Text } from "@/components/ui/text";
import type { PlaceDetail } from "@/lib/places/types";

interface PlaceSourcesProps {
  sources: PlaceDetail["sources"];
}

export function PlaceSources({ sources }: PlaceSourcesProps) {
  const { t } = useTranslation();
  const credits = new Set(
    sources.map(({ name, date }) => `${t(`places.sourceNames.${name}`)} (${date})`),
  );
  return (
    <Text size={12} className="text-muted-foreground">
      {t("places.sources", { sources: [...credits].join(", ") })}
    </Text>
  );
}
