import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";
import { Chip } from "@/components/ui/chip";
import { Text, type TextProps } from "@/components/ui/text";
import { mergeClasses } from "@/lib/class-names";
import type { SpokenItem } from "@/lib/learning/content";
import { updatePhrasePreferences, usePhrasePreferencesStore } from "@/stores/phrase-preferences";

// Above this scale a long romanized word is wider than a card on a small phone.
const MAX_FONT_SCALE = 1.6;

interface RomanizationProps extends Pick<TextProps, "size" | "className"> {
  item: SpokenItem;
}

/** Renders nothing while romanization is switched off. */
export function Romanization({ item, size, className }: RomanizationProps) {
  const isShown = usePhrasePreferencesStore((state) => state.showsRomanization);
  if (!isShown) return null;
  return (
    <Text
      variant="caption"
      language="en"
      size={size}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses("text-muted-foreground", className)}
    >
      {item.romanization}
    </Text>
  );
}

export function RomanizationSwitch() {
  const { t } = useTranslation();
  const isShown = usePhrasePreferencesStore((state) => state.showsRomanization);
  return (
    <Chip
      role="switch"
      aria-checked={isShown}
      icon={isShown ? Eye : EyeOff}
      label={t("phrases.romanization")}
      onPress={() => updatePhrasePreferences({ showsRomanization: !isShown })}
    />
  );
}
