import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { KeyboardAvoidingView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { AccountHost } from "@/components/account/account-host";
import { AlarmHost } from "@/components/alarm/alarm-host";
import { ContentUpdater } from "@/components/audio/content-updater";
import { AppTheme } from "@/components/shell/app-theme";
import { BannerLayout } from "@/components/shell/banner-layout";
import { ToastHost } from "@/components/shell/toast-host";
import { TripDownloader } from "@/components/trips/trip-downloader";
import { useAppFonts } from "@/hooks/useAppFonts";
import { useOpenSheetsStore } from "@/stores/open-sheets";
import { usePreferencesStore } from "@/stores/preferences";

export { CrashScreen as ErrorBoundary } from "@/components/shell/crash-screen";

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  const isBehindSheet = useOpenSheetsStore((state) => state.sheetCount > 0);
  const hasOnboarded = usePreferencesStore((state) => state.hasOnboarded);

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <AppTheme>
        <BottomSheetModalProvider>
          <AccountHost />
          {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
          <KeyboardAvoidingView
            behavior="padding"
            importantForAccessibility={isBehindSheet ? "no-hide-descendants" : "auto"}
            style={{ flex: 1 }}
          >
            <BannerLayout>
              <Stack screenOptions={{ headerShown: false }}>
                <Stack.Protected guard={hasOnboarded}>
                  <Stack.Screen name="(tabs)" />
                </Stack.Protected>
                <Stack.Protected guard={!hasOnboarded}>
                  <Stack.Screen name="onboarding" />
                </Stack.Protected>
              </Stack>
            </BannerLayout>
          </KeyboardAvoidingView>
        </BottomSheetModalProvider>
        <ToastHost />
        <AlarmHost />
        <ContentUpdater />
        <TripDownloader />
      </AppTheme>
    </GestureHandlerRootView>
  );
}
