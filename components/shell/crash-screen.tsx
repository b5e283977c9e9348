import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { AppTheme } from "./app-theme";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppTheme>
      <Screen>
        <ScreenScroll>
          <ErrorState error={error} onRetry={retry} />
        </ScreenScroll>
      </Screen>
    </AppTheme>
  );
}
