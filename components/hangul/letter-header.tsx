import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenHeader } from "@/components/ui/screen-header";
import { useHeroColors } from "@/hooks/useHeroColors";
import { useLearningContent } from "@/hooks/useLearningContent";
import type { Letter } from "@/lib/learning/content";

interface LetterHeaderProps {
  letter: Letter;
  onReplay?: () => void;
}

export function LetterHeader({ letter, onReplay }: LetterHeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { backgroundColor, colorToken } = useHeroColors();
  // The top inset is 0 while a banner, not this header, lies under the status bar.
  const isUnderStatusBar = useIsFocused() && insets.top > 0;
  const lettersOfKind = useLearningContent().letters.filter(({ kind }) => kind === letter.kind);
  return (
    <View style={{ backgroundColor, paddingTop: insets.top }}>
      {isUnderStatusBar && <StatusBar style="light" />}
      <ScreenHeader
        title={t(`hangul.letter.titles.${letter.kind}`, {
          number: lettersOfKind.findIndex(({ id }) => id === letter.id) + 1,
          total: lettersOfKind.length,
        })}
        color={colorToken}
        actions={
          onReplay && (
            <IconButton
              icon={RotateCcw}
              label={t("hangul.letter.replay")}
              color={colorToken}
              onPress={onReplay}
            />
          )
        }
      />
    </View>
  );
}
