import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Cover } from "@/components/covers/cover";
import { Text } from "@/components/ui/text";
import { getRegionCover } from "@/lib/covers/cover-art";

export function WelcomeHeader() {
  const { t } = useTranslation();
  return (
    <View className="gap-1 pt-2">
      <View className="mb-3 h-40 overflow-hidden rounded-hero">
        <Cover art={getRegionCover("seoul")} />
      </View>
      <Text role="heading" variant="title">
        {t("onboarding.title")}
      </Text>
      <Text className="text-muted-foreground">{t("onboarding.tagline")}</Text>
    </View>
  );
}
