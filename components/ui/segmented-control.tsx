import type { LucideIcon } from "lucide-react-native";
import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface SegmentedControlProps<Value> {
  /** The name that a screen reader announces for the group. */
  label: string;
  options: { value: Value; label: string; caption?: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        const textClasses = mergeClasses(
          "text-center",
          isSelected ? "text-primary-foreground" : "text-primary",
        );
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            layoutClassName="flex-1"
            className={mergeClasses(
              "min-h-11 items-center justify-center gap-0.5 rounded-button px-1.5 py-2.5",
              isSelected ? "bg-primary" : "bg-soft",
            )}
            onPress={() => onChange(option.value)}
          >
            {option.icon && (
              <Icon icon={option.icon} color={isSelected ? "primaryForeground" : "primary"} />
            )}
            <Text
              variant="caption"
              weight="semibold"
              maxFontSizeMultiplier={1.3}
              className={textClasses}
            >
              {option.label}
            </Text>
            {option.caption ? (
              <Text size={12} maxFontSizeMultiplier={1.3} className={textClasses}>
                {option.caption}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}
