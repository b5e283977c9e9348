import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { Button } from "./button";
import { Text } from "./text";

interface SectionProps {
  title: string;
  onSeeAll?: () => void;
  children: ReactNode;
}

export function Section({ title, onSeeAll, children }: SectionProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useLayoutSize();
  return (
    <View className="mt-1 gap-3">
      <View className={isSingleColumn ? "items-start gap-2" : "flex-row items-center gap-5"}>
        <Text role="heading" variant="section" className={isSingleColumn ? "w-full" : "flex-1"}>
          {title}
        </Text>
        {onSeeAll && (
          <Button
            variant="ghost"
            size="small"
            label={t("common.seeAll")}
            aria-label={`${t("common.seeAll")}: ${title}`}
            layoutClassName="-mx-3 -my-2"
            onPress={onSeeAll}
          />
        )}
      </View>
      {children}
    </View>
  );
}
