import { useRouter } from "expo-router";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PlaceImage } from "@/components/places/place-image";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { getRegionCover } from "@/lib/covers/cover-art";
import { usePreferencesStore } from "@/stores/preferences";

export function PlanDayCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const region = usePreferencesStore((state) => state.region);
  const { isSingleColumn } = useLayoutSize();
  return (
    <Touchable
      aria-label={t("home.planDay")}
      haptic="impact"
      className="overflow-hidden rounded-hero"
      onPress={() => router.push("/plan/today")}
    >
      <PlaceImage
        art={getRegionCover(region)}
        className="rounded-none"
        style={{ height: isSingleColumn ? 120 : 168 }}
      />
      <View className="flex-row items-center gap-3 bg-primary px-4 py-3.5">
        <View className="flex-1">
          <Text variant="header" className="text-primary-foreground">
            {t("home.planDay")}
          </Text>
          <Text variant="caption" className="text-primary-foreground">
            {t("home.planDayCaption")}
          </Text>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-primary-foreground">
          <Icon icon={ArrowRight} color="primary" />
        </View>
      </View>
    </Touchable>
  );
}
