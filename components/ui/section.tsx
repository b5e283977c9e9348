import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "./button";
import { Text } from "./text";

interface SectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function Section({ title, onSeeAll, children }: SectionProps) {
  const { t } = useTranslation();
  return (
    <View className="mt-1 gap-3">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="section" className="flex-1">
          {title}
        </Text>
        {onSeeAll && (
          <Button
            variant="ghost"
            size="small"
            label={t("common.seeAll")}
            aria-label={`${t("common.seeAll")}: ${title}`}
            layoutClassName="-my-2 -mr-3"
            onPress={onSeeAll}
          />
        )}
      </View>
      {children}
    </View>
  );
}
