import { Tabs } from "expo-router/js-tabs";
import CircleUser from "lucide-react-native/icons/circle-user";
import Compass from "lucide-react-native/icons/compass";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import House from "lucide-react-native/icons/house";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TabLabel } from "@/components/shell/tab-label";
import { Icon } from "@/components/ui/icon";

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { name: "index", titleKey: "common.tabs.home", icon: House },
  { name: "explore", titleKey: "common.tabs.explore", icon: Compass },
  { name: "trips", titleKey: "common.tabs.trips", icon: Route },
  { name: "learn", titleKey: "common.tabs.learn", icon: GraduationCap },
  { name: "profile", titleKey: "common.tabs.profile", icon: CircleUser },
] as const;

export default function TabsLayout() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarLabel: ({ focused }) => (
              <TabLabel label={t(titleKey)} isSelected={focused} tabCount={TABS.length} />
            ),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={23} color={focused ? "primary" : "mutedForeground"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
