import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "@/lib/class-names";

interface ScreenProps {
  children: ReactNode;
  /** Lets the content draw under the status bar; it must then apply the top inset itself. */
  isFullBleed?: boolean;
  className?: string;
}

export function Screen({ children, isFullBleed = false, className }: ScreenProps) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={mergeClasses("flex-1 bg-background", className)}
      style={{ paddingTop: isFullBleed ? 0 : insets.top }}
    >
      {children}
    </View>
  );
}
