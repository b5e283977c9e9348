import TrainFront from "lucide-react-native/icons/train-front";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RatingAverage } from "@/components/ratings/rating-average";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { PlaceSummary } from "@/lib/places/types";

interface PlaceRatingsProps {
  place: PlaceSummary;
}

export function PlaceRatings({
  place: { ratingAvg, ratingCount, transitRating },
}: PlaceRatingsProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <RatingAverage ratingAvg={ratingAvg} ratingCount={ratingCount} />
      {transitRating !== null && (
        <View
          accessible
          role="img"
          aria-label={t("places.transitRating", { rating: transitRating })}
          className="flex-row items-center gap-1"
        >
          <Icon icon={TrainFront} color="mutedForeground" size={14} />
          <Text variant="caption" className="text-muted-foreground">{`${transitRating}/5`}</Text>
        </View>
      )}
    </View>
  );
}
