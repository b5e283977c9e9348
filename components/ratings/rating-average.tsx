import Star from "lucide-react-native/icons/star";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";

interface RatingAverageProps {
  ratingAvg: number | null;
  ratingCount: number;
}

export function RatingAverage({ ratingAvg, ratingCount }: RatingAverageProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (ratingAvg === null) {
    return (
      <Text variant="caption" className="text-muted-foreground">
        {t("ratings.none")}
      </Text>
    );
  }
  const average = formatNumber(ratingAvg, 1);
  return (
    <View
      accessible
      role="img"
      aria-label={t("ratings.summary", { average, count: ratingCount })}
      className="flex-row items-center gap-1"
    >
      <Icon icon={Star} color="star" size={14} isFilled />
      <Text variant="caption" weight="semibold">
        {average}
      </Text>
      <Text
        variant="caption"
        className="text-muted-foreground"
      >{`(${formatNumber(ratingCount)})`}</Text>
    </View>
  );
}
