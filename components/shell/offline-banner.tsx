import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useAnnouncement } from "@/hooks/useAnnouncement";

export function OfflineBanner() {
  const { t } = useTranslation();
  const message = t("common.offlineBanner");
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center justify-center gap-2 bg-warning-soft px-4 py-2"
    >
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1.3} className="shrink">
        {message}
      </Text>
    </View>
  );
}
