import type { LucideIcon } from "lucide-react-native";
import { mergeClasses } from "@/lib/class-names";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({ label, isSelected = false, icon, trailingIcon, ...props }: ChipProps) {
  const iconColor = isSelected ? "primaryForeground" : "foreground";
  return (
    <Touchable
      haptic="selection"
      layoutClassName="max-w-[288px] py-1"
      className={mergeClasses(
        "min-h-9 flex-row items-center justify-center gap-1.5 rounded-[24px] border px-3.5 py-1",
        isSelected ? "border-primary bg-primary" : "border-border bg-card",
      )}
      {...props}
    >
      {icon && <Icon icon={icon} color={iconColor} size={15} />}
      <Text
        variant="caption"
        weight="semibold"
        className={isSelected ? "shrink text-primary-foreground" : "shrink"}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={iconColor} size={15} />}
    </Touchable>
  );
}

/** A chip that switches one option on and off. */
export function ToggleChip(props: ChipProps) {
  return <Chip role="checkbox" aria-checked={props.isSelected ?? false} {...props} />;
}
