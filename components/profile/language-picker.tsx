import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { OptionRow } from "@/components/ui/option-row";
import { useLanguage } from "@/hooks/useLanguage";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { getDeviceLanguage } from "@/lib/i18n/device-language";
import { LANGUAGE_NAMES, LANGUAGES, type Language } from "@/lib/i18n/languages";
import { updatePreferences } from "@/stores/preferences";

interface LanguagePickerProps {
  onSelected?: () => void;
}

/** Lists the languages, the device's first, and applies a selection at once. */
export function LanguagePicker({ onSelected }: LanguagePickerProps) {
  const { t } = useTranslation();
  const selectedLanguage = useLanguage();
  const { isSingleColumn } = useLayoutSize();
  const deviceLanguage = getDeviceLanguage();
  const languages = [
    deviceLanguage,
    ...LANGUAGES.filter((language) => language !== deviceLanguage),
  ];

  function selectLanguage(language: Language): void {
    updatePreferences({ language });
    onSelected?.();
  }

  return (
    <View role="radiogroup" aria-label={t("profile.language")} className="-m-1 flex-row flex-wrap">
      {languages.map((language) => (
        <View
          key={language}
          className={isSingleColumn || language === deviceLanguage ? "w-full p-1" : "w-1/2 p-1"}
        >
          <OptionRow
            label={LANGUAGE_NAMES[language]}
            labelLanguage={language}
            caption={language === deviceLanguage ? t("onboarding.suggested") : undefined}
            isSelected={language === selectedLanguage}
            onSelect={() => selectLanguage(language)}
          />
        </View>
      ))}
    </View>
  );
}
