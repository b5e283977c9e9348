import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";
import { i18n } from "@/lib/i18n";
import { selectRunningAlarm, useAlarmStore } from "@/stores/alarm";
import { dispatchAlarmEvent, resumeAlarm } from "@/stores/alarm-controller";
import { useAdapters } from "./useAdapters";

const TICK_INTERVAL_MS = 1_000;

export function useIsAlarmRunning(): boolean {
  return useAlarmStore((state) => selectRunningAlarm(state) !== null);
}

export function useIsAlarmBannerVisible(): boolean {
  const pathname = usePathname();
  return useIsAlarmRunning() && pathname !== "/alarm";
}

/** Advances the running alarm while the app is open, and resumes its tracking after a restart. */
export function useAlarmLifecycle(): void {
  const { notifications } = useAdapters();
  const isRunning = useIsAlarmRunning();

  useEffect(
    () => notifications.subscribeToPresses(() => router.navigate("/alarm")),
    [notifications],
  );

  useEffect(() => {
    // Android starts a foreground service only while the app is visible.
    if (AppState.currentState !== "background") resumeAlarm();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") resumeAlarm();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    i18n.on("languageChanged", resumeAlarm);
    return () => i18n.off("languageChanged", resumeAlarm);
  }, []);

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => dispatchAlarmEvent({ type: "tick" }), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRunning]);
}
