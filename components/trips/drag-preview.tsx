import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { MAX_PINNED_FONT_SCALE } from "@/lib/trips/font-scales";

interface DragPreviewProps {
  label: string;
  /** Shows only `label`, below the handle, so that the dragged row does not cover the Day tabs. */
  isCollapsed: boolean;
  children: ReactNode;
}

export function DragPreview({ label, isCollapsed, children }: DragPreviewProps) {
  return (
    <View>
      {/* Unflattening this view during a drag would reparent the handle and cancel its gesture. */}
      <View collapsable={false} style={{ opacity: isCollapsed ? 0 : 1 }}>
        {children}
      </View>
      {isCollapsed && (
        <View className="absolute -right-[58px] bottom-0 w-40 items-center">
          <View className="max-w-40 rounded-full bg-inverse px-3 py-2">
            <Text
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              variant="caption"
              weight="semibold"
              numberOfLines={1}
              className="text-inverse-foreground"
            >
              {label}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}
