import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { Icon } from "./icon";
import { Text } from "./text";

const getNoticeClasses = cva("gap-2.5 rounded-button px-3.5 py-3", {
  variants: {
    tone: {
      neutral: "bg-muted",
      success: "bg-success-soft",
      warning: "bg-warning-soft",
      danger: "bg-danger-soft",
    },
  },
});

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  tone?: "neutral" | "success" | "warning" | "danger";
  /** Actions, shown under the message. */
  children?: ReactNode;
}

export function Notice({ message, icon = Info, tone = "neutral", children }: NoticeProps) {
  const { isSingleColumn } = useLayoutSize();
  return (
    <View aria-live="polite" className={getNoticeClasses({ tone })}>
      <View className="flex-row items-center gap-3">
        {!isSingleColumn && (
          <Icon icon={icon} color={tone === "neutral" ? "foreground" : tone} size={18} />
        )}
        <Text variant="caption" className="flex-1">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
