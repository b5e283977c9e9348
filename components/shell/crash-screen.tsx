import type { ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorState } from "@/components/ui/error-state";
import { AppTheme } from "./app-theme";

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplashScreen(), []);
  return (
    <AppTheme>
      <ErrorState error={error} onRetry={retry} />
    </AppTheme>
  );
}
