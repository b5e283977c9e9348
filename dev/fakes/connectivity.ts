import type { ConnectivityAdapter } from "@/lib/platform/connectivity";

export interface FakeConnectivity extends ConnectivityAdapter {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    isOnline: () => isOnline,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}
