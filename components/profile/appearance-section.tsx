import Moon from "lucide-react-native/icons/moon";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { COLOR_MODES } from "@/lib/color-theme/tokens";
import { updatePreferences, usePreferencesStore } from "@/stores/preferences";
import { ColorThemePicker } from "./color-theme-picker";

const MODE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppearanceSection() {
  const { t } = useTranslation();
  const selectedMode = usePreferencesStore((state) => state.colorMode);
  const modeOptions = COLOR_MODES.map((mode) => ({
    value: mode,
    label: t(`profile.colorModes.${mode}`),
    icon: MODE_ICONS[mode],
  }));
  return (
    <Section title={t("profile.appearance")}>
      <Card className="gap-4">
        <ColorThemePicker />
        <SegmentedControl
          label={t("profile.appearance")}
          options={modeOptions}
          value={selectedMode}
          onChange={(colorMode) => updatePreferences({ colorMode })}
        />
      </Card>
    </Section>
  );
}
