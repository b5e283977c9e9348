import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Cover } from "@/components/covers/cover";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";
import { getRegionCover } from "@/lib/covers/cover-art";

export function WelcomeHeader() {
  const { t } = useTranslation();
  const { isCompact, isSingleColumn } = useLayoutSize();
  return (
    <View className="gap-1 pt-2">
      {!isSingleColumn && (
        <View
          className={mergeClasses("mb-3 overflow-hidden rounded-hero", isCompact ? "h-28" : "h-40")}
        >
          <Cover art={getRegionCover("seoul")} />
        </View>
      )}
      <Text role="heading" variant="title">
        {t("onboarding.title")}
      </Text>
      <Text className="text-muted-foreground">{t("onboarding.tagline")}</Text>
    </View>
  );
}
