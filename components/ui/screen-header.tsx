import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGoBack } from "@/hooks/useGoBack";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { ColorToken } from "@/lib/color-theme/tokens";
import { IconButton, type IconButtonProps } from "./icon-button";
import { Text } from "./text";

export function BackButton(props: Pick<IconButtonProps, "variant" | "color">) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      iconSize={24}
      label={t("common.back")}
      onPress={useGoBack()}
      {...props}
    />
  );
}

interface ScreenHeaderProps {
  title?: string;
  actions?: ReactNode;
  color?: ColorToken;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, actions, color = "foreground" }: ScreenHeaderProps) {
  const colors = useThemeColors();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5 py-1">
      <BackButton color={color} />
      <Text
        role={title ? "heading" : undefined}
        variant="header"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        className="flex-1 text-center"
        style={{ color: colors[color] }}
      >
        {title}
      </Text>
      <View className="min-w-11 flex-row items-center justify-end">{actions}</View>
    </View>
  );
}

/** The header of a tab. */
export function TabHeader({ title, actions }: Omit<ScreenHeaderProps, "color">) {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 pb-1 pt-3">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}
