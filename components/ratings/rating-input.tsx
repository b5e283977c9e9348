import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { useRatingSummary } from "@/hooks/useRatingSummary";
import { useRequireSignIn } from "@/hooks/useRequireSignIn";
import { getRatingId, type RatingTarget } from "@/lib/api/ratings";
import { saveRating, useRatingsStore } from "@/stores/ratings";
import { RatingAverage } from "./rating-average";
import { StarPicker } from "./star-picker";

/** A place's heading already shows its average, so only a lesson's is shown here. */
export function RatingInput({ targetType, targetId }: RatingTarget) {
  const { t } = useTranslation();
  const target = { targetType, targetId };
  const requireSignIn = useRequireSignIn();
  const { data: summary } = useRatingSummary(target);
  const ownStars = useRatingsStore((state) => state.ratings[getRatingId(target)]?.stars ?? 0);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink">
        <Text variant="label">{t(`ratings.prompts.${targetType}`)}</Text>
        {targetType === "lesson" && summary && <RatingAverage {...summary} />}
      </View>
      <StarPicker
        label={t("ratings.yours")}
        selectedStars={ownStars}
        onSelect={(stars) => requireSignIn(() => saveRating({ ...target, stars }))}
      />
    </View>
  );
}
