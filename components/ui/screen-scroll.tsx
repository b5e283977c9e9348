import type { Ref } from "react";
import { ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mergeClasses } from "@/lib/class-names";

interface ScreenScrollProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling body, with 16 pt gutters and gaps. `className` styles the content. */
export function ScreenScroll({ children, className, ...props }: ScreenScrollProps) {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      {...props}
    >
      <View className={mergeClasses("grow gap-4 px-4 pb-6 pt-2", className)}>{children}</View>
    </ScrollView>
  );
}
