import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { AlarmBanner } from "@/components/alarm/alarm-banner";
import { useIsAlarmBannerVisible } from "@/hooks/useAlarmLifecycle";
import { useIsOnline } from "@/hooks/useIsOnline";
import { OfflineBanner } from "./offline-banner";

interface BannerLayoutProps {
  children: ReactNode;
}

/** Shows app-wide banners above `children`. A visible banner takes over the top inset. */
export function BannerLayout({ children }: BannerLayoutProps) {
  const insets = useSafeAreaInsets();
  const isOffline = !useIsOnline();
  const hasAlarm = useIsAlarmBannerVisible();
  const hasBanner = isOffline || hasAlarm;
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  return (
    <>
      <View style={{ paddingTop: hasBanner ? insets.top : 0 }}>
        {isOffline && <OfflineBanner />}
        {hasAlarm && <AlarmBanner />}
      </View>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
