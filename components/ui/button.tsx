import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { useContext } from "react";
import { ActivityIndicator } from "react-native";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useThemeColors } from "@/hooks/useThemeColors";
import { mergeClasses } from "@/lib/class-names";
import type { ColorToken } from "@/lib/color-theme/tokens";
import { IsInCompactBarContext } from "./bottom-bar";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const getButtonClasses = cva("flex-row items-center justify-center gap-2 rounded-button py-1.5", {
  variants: {
    variant: {
      primary: "bg-primary",
      soft: "bg-soft",
      ghost: "bg-transparent",
      danger: "bg-danger-soft",
    },
    size: { regular: "min-h-[52px] px-4", small: "min-h-11 px-3" },
  },
});

const CONTENT_COLORS = {
  primary: "primaryForeground",
  soft: "primary",
  ghost: "primary",
  danger: "danger",
} satisfies Record<string, ColorToken>;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: "regular" | "small";
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const colorToken = CONTENT_COLORS[variant];
  const color = useThemeColors()[colorToken];
  const isCompact = useContext(IsInCompactBarContext);
  const { isSingleColumn } = useLayoutSize();
  const hasRoomForIcon = !isCompact && !isSingleColumn;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClasses(getButtonClasses({ variant, size }), isCompact && "px-3", className)}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && hasRoomForIcon && (
        <Icon icon={icon} color={colorToken} size={size === "small" ? 16 : 20} />
      )}
      <Text
        variant="label"
        size={size === "small" ? 13 : 15}
        maxFontSizeMultiplier={isCompact ? 1.3 : 2}
        className="shrink text-center"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
