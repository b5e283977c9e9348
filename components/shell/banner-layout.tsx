import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOnline } from "@/hooks/useIsOnline";
import { OfflineBanner } from "./offline-banner";

interface BannerLayoutProps {
  children: ReactNode;
}

/** Shows app-wide banners above `children`. A visible banner takes over the top inset. */
export function BannerLayout({ children }: BannerLayoutProps) {
  const insets = useSafeAreaInsets();
  const isOffline = !useIsOnline();
  const hasBanner = isOffline;
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );
  return (
    <>
      <View style={{ paddingTop: hasBanner ? insets.top : 0 }}>
        {isOffline && <OfflineBanner />}
      </View>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
