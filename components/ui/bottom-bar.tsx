import { createContext, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { mergeClasses } from "@/lib/class-names";

const VERTICAL_PADDING = 12;

/** True in a bar that is too narrow, at the current text size, for both icons and labels. */
export const IsInCompactBarContext = createContext(false);

interface BottomBarProps {
  children: ReactNode;
  className?: string;
}

/** Holds a screen's main actions in a row above the home indicator. */
export function BottomBar({ children, className }: BottomBarProps) {
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayoutSize();
  return (
    <View
      className={mergeClasses("flex-row gap-2 border-t border-border bg-card px-4", className)}
      style={{ paddingTop: VERTICAL_PADDING, paddingBottom: VERTICAL_PADDING + insets.bottom }}
    >
      <IsInCompactBarContext value={isCompact}>{children}</IsInCompactBarContext>
    </View>
  );
}
