import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { AccessibilityInfo, View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

interface StepperProps {
  label: string;
  decrementLabel: string;
  incrementLabel: string;
  value: number;
  min: number;
  max: number;
  /** Each press moves to the adjacent multiple of `step`. */
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  decrementLabel,
  incrementLabel,
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
}: StepperProps) {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2 px-4 py-2">
      <Text variant="label" className="shrink grow-[9]">
        {label}
      </Text>
      <View className="grow flex-row items-center justify-between gap-1">
        <IconButton
          variant="soft"
          haptic="selection"
          icon={Minus}
          label={decrementLabel}
          disabled={value <= min}
          onPress={() => changeValue((Math.ceil(value / step) - 1) * step)}
        />
        <Text variant="label" maxFontSizeMultiplier={1.4} className="min-w-20 text-center">
          {formatValue(value)}
        </Text>
        <IconButton
          variant="soft"
          haptic="selection"
          icon={Plus}
          label={incrementLabel}
          disabled={value >= max}
          onPress={() => changeValue((Math.floor(value / step) + 1) * step)}
        />
      </View>
    </View>
  );
}
