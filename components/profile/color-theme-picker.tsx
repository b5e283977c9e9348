import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { TileGrid } from "@/components/ui/tile-grid";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useResolvedColorScheme } from "@/hooks/useThemeColors";
import { COLOR_THEMES, PALETTES } from "@/lib/color-theme/tokens";
import { updatePreferences, usePreferencesStore } from "@/stores/preferences";

export function ColorThemePicker() {
  const { t } = useTranslation();
  const scheme = useResolvedColorScheme();
  const { isSingleColumn } = useLayoutSize();
  const selectedTheme = usePreferencesStore((state) => state.colorTheme);
  return (
    <TileGrid
      role="radiogroup"
      aria-label={t("profile.colorTheme")}
      columnCount={isSingleColumn ? 2 : COLOR_THEMES.length}
    >
      {COLOR_THEMES.map((colorTheme) => {
        const isSelected = colorTheme === selectedTheme;
        const { primary, soft } = PALETTES[colorTheme][scheme];
        return (
          <Touchable
            key={colorTheme}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            layoutClassName="-mx-1"
            className="items-center gap-1.5"
            onPress={() => updatePreferences({ colorTheme })}
          >
            <View
              className="h-[52px] w-[52px] items-center justify-center rounded-full border-[6px]"
              style={{ backgroundColor: primary, borderColor: soft }}
            >
              {isSelected && <Icon icon={Check} color="primaryForeground" />}
            </View>
            <Text size={12} weight={isSelected ? "semibold" : "regular"} className="text-center">
              {t(`profile.colorThemes.${colorTheme}`)}
            </Text>
          </Touchable>
        );
      })}
    </TileGrid>
  );
}
