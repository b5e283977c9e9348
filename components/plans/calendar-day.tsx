import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useFormatters } from "@/hooks/useFormatters";
import { mergeClasses } from "@/lib/class-names";
import { getDayOfMonth } from "@/lib/plans/calendar";
import type { DateRange } from "@/lib/plans/date-range";

interface CalendarDayProps {
  date: string;
  range: DateRange;
  isToday: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  range: { startDate, endDate },
  isToday,
  isDisabled,
  onPress,
}: CalendarDayProps) {
  const { formatDate } = useFormatters();
  const isInRange = date >= startDate && date <= endDate;
  const isEndpoint = date === startDate || date === endDate;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isInRange}
      aria-label={formatDate(date, "full")}
      haptic="selection"
      disabled={isDisabled}
      layoutClassName="flex-1"
      className="h-11 items-center justify-center"
      onPress={onPress}
    >
      <View className="absolute inset-x-0 inset-y-0.5 flex-row">
        <View
          className={isInRange && date > startDate ? "flex-1 bg-soft" : "flex-1 bg-transparent"}
        />
        <View
          className={isInRange && date < endDate ? "flex-1 bg-soft" : "flex-1 bg-transparent"}
        />
      </View>
      <View
        className={mergeClasses(
          "h-10 w-10 items-center justify-center rounded-full border-primary",
          isToday ? "border" : "border-0",
          isEndpoint ? "bg-primary" : "bg-transparent",
        )}
      >
        <Text
          weight={isInRange ? "semibold" : "regular"}
          maxFontSizeMultiplier={1.5}
          className={isEndpoint ? "text-primary-foreground" : "text-foreground"}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </Touchable>
  );
}
