import { useState } from "react";
import type { RefreshControlProps } from "react-native";
import { useThemeColors } from "./useThemeColors";

/** Returns the props of a RefreshControl that spins only for a pull, not for a background refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    tintColor: colors.primary,
    colors: [colors.primary],
    progressBackgroundColor: colors.card,
    onRefresh() {
      setIsRefreshing(true);
      refresh().finally(() => setIsRefreshing(false));
    },
  };
}
