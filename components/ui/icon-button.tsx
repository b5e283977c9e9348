import { cva } from "class-variance-authority";
import type { LucideIcon } from "lucide-react-native";
import { mergeClasses } from "@/lib/class-names";
import type { ColorToken } from "@/lib/color-theme/tokens";
import { Icon } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

const getIconButtonClasses = cva("h-11 w-11 grow-0 items-center justify-center rounded-full", {
  variants: {
    variant: { ghost: "bg-transparent", card: "bg-card", soft: "bg-soft", primary: "bg-primary" },
  },
});

const ICON_COLORS = {
  ghost: "foreground",
  card: "foreground",
  soft: "primary",
  primary: "primaryForeground",
} satisfies Record<string, ColorToken>;

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon;
  /** The name that a screen reader announces. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: ColorToken;
  iconSize?: number;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = "ghost",
  color,
  iconSize = 22,
  isFilled,
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses(getIconButtonClasses({ variant }), className)}
      {...props}
    >
      <Icon icon={icon} color={color ?? ICON_COLORS[variant]} size={iconSize} isFilled={isFilled} />
    </Touchable>
  );
}
