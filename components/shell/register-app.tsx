import "@/global.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { Adapters } from "@/lib/platform/adapters";
import { initializeState } from "@/stores/initialize";
import { AppProviders } from "./app-providers";

const routeFiles = require.context("../../app", true, /\.tsx$/);

export function registerApp(adapters: Adapters): void {
  preventAutoHideAsync();
  initializeState(adapters);
  registerRootComponent(() => (
    <AppProviders adapters={adapters}>
      <ExpoRoot context={routeFiles} />
    </AppProviders>
  ));
}
