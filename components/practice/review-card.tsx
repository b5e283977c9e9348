import { useRouter } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useDueItems } from "@/hooks/useDueItems";
import { useHeroColors } from "@/hooks/useHeroColors";
import { useLayoutSize } from "@/hooks/useLayoutSize";

export function ReviewCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { backgroundColor, color, colorToken } = useHeroColors();
  const dueCount = useDueItems().length;
  const { isCompact } = useLayoutSize();
  return (
    <Touchable onPress={() => router.push("/practice/review")}>
      <View className="flex-row items-center gap-3.5 rounded-hero p-4" style={{ backgroundColor }}>
        {!isCompact && (
          <View className="h-16 w-16 items-center justify-center rounded-button bg-card">
            <Icon icon={CalendarCheck} color="primary" size={32} />
          </View>
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="section" style={{ color }}>
            {t("learn.review.title")}
          </Text>
          <Text style={{ color }}>
            {dueCount > 0
              ? t("learn.review.due", { count: dueCount })
              : t("practice.review.emptyTitle")}
          </Text>
        </View>
        <Icon icon={ArrowRight} color={colorToken} size={22} />
      </View>
    </Touchable>
  );
}
