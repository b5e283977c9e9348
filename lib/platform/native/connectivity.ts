import NetInfo from "@react-native-community/netinfo";
import type { ConnectivityAdapter } from "@/lib/platform/connectivity";

export const nativeConnectivity: ConnectivityAdapter = {
  subscribe(listener) {
    // The default reachability probe polls a third-party host. The API client detects captive portals.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
