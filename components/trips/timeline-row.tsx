import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayoutSize } from "@/hooks/useLayoutSize";

interface TimelineRowProps {
  /** The content of the time column, which a compact layout omits. */
  times?: ReactNode;
  children: ReactNode;
}

export function TimelineRow({ times, children }: TimelineRowProps) {
  const { isCompact } = useLayoutSize();
  return (
    <View className="flex-row items-center">
      {!isCompact && (
        <View aria-hidden className="w-[50px]">
          {times}
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}

/** Draws the vertical line between two stops, with `children` beside it. */
export function TimelineConnector({ children }: { children: ReactNode }) {
  return (
    <View className="ml-3.5 flex-row gap-2.5">
      <View className="my-1 w-0.5 rounded-full bg-border" />
      <View className="flex-1">{children}</View>
    </View>
  );
}
