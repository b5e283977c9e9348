import { useRouter } from "expo-router";
import BellRing from "lucide-react-native/icons/bell-ring";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import MapIcon from "lucide-react-native/icons/map";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";

const SHORTCUTS = [
  { href: "/map", labelKey: "home.map", icon: MapIcon },
  { href: "/taxi", labelKey: "home.taxiCard", icon: CarTaxiFront },
  { href: "/alarm", labelKey: "home.stopAlarm", icon: BellRing },
] as const;

export function Shortcuts() {
  const { t } = useTranslation();
  const router = useRouter();
  const { isSingleColumn } = useLayoutSize();
  return (
    <View className={isSingleColumn ? "flex-col gap-3" : "flex-row gap-3"}>
      {SHORTCUTS.map(({ href, labelKey, icon }) => (
        <View key={href} className={isSingleColumn ? "flex-row" : "flex-1 flex-row"}>
          <Touchable
            layoutClassName="flex-1"
            className={mergeClasses(
              "items-center rounded-button bg-soft py-3",
              isSingleColumn ? "flex-row gap-3 px-4" : "flex-col gap-1 px-1",
            )}
            onPress={() => router.push(href)}
          >
            <Icon icon={icon} color="primary" size={22} />
            <Text
              variant="caption"
              weight="semibold"
              className={
                isSingleColumn ? "shrink text-left text-primary" : "text-center text-primary"
              }
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}
