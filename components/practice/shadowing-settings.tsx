import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";
import { SLOW_RATE } from "@/lib/practice/activities";
import { updatePhrasePreferences, usePhrasePreferencesStore } from "@/stores/phrase-preferences";

const GAP_OPTIONS_SECONDS = [1, 2, 3, 5, 8];

export function ShadowingSettings() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { shadowingRate, shadowingGapSeconds } = usePhrasePreferencesStore();
  const controls = [
    {
      label: t("practice.shadowing.speed"),
      options: [
        { value: SLOW_RATE, label: `${formatNumber(SLOW_RATE, 2)}×` },
        { value: 1, label: "1×" },
      ],
      value: shadowingRate,
      onChange: (rate: number) => updatePhrasePreferences({ shadowingRate: rate }),
    },
    {
      label: t("practice.shadowing.gap"),
      options: GAP_OPTIONS_SECONDS.map((seconds) => ({
        value: seconds,
        label: t("phrases.seconds", { seconds }),
      })),
      value: shadowingGapSeconds,
      onChange: (seconds: number) => updatePhrasePreferences({ shadowingGapSeconds: seconds }),
    },
  ];
  return controls.map((control) => (
    <View key={control.label} className="gap-1.5">
      <Text aria-hidden variant="caption" weight="semibold">
        {control.label}
      </Text>
      <SegmentedControl {...control} />
    </View>
  ));
}
