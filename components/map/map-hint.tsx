import Info from "lucide-react-native/icons/info";
import Pointer from "lucide-react-native/icons/pointer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useMapPreferencesStore } from "@/stores/map-preferences";

interface MapHintProps {
  hasPlaces: boolean;
}

/** Explains an empty map, or else the long press until it has been used once. */
export function MapHint({ hasPlaces }: MapHintProps) {
  const { t } = useTranslation();
  const hasLongPressed = useMapPreferencesStore((state) => state.hasLongPressed);
  if (hasPlaces && hasLongPressed) return null;
  return (
    <View
      aria-live="polite"
      className="mr-auto min-h-11 shrink flex-row items-center gap-2.5 rounded-button bg-inverse px-3.5 py-1.5"
      style={{ pointerEvents: "none" }}
    >
      <Icon icon={hasPlaces ? Pointer : Info} color="inverseForeground" size={18} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.4}
        className="shrink text-inverse-foreground"
      >
        {hasPlaces ? t("map.hint") : t("map.noPlaces")}
      </Text>
    </View>
  );
}
