import { focusManager, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { AdaptersContext } from "@/hooks/useAdapters";
import { createQueryClient } from "@/lib/api/query-client";
import type { Adapters } from "@/lib/platform/adapters";

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ adapters, children }: AppProvidersProps) {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  return (
    <AdaptersContext value={adapters}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </AdaptersContext>
  );
}
