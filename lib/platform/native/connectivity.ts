import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import type { ConnectivityAdapter } from "@/lib/platform/connectivity";

export const nativeConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    // The default reachability probe polls a third-party host. The API client detects captive portals.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribe = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    // iOS reports no change that happens while the app is suspended.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") NetInfo.refresh();
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  },
};
