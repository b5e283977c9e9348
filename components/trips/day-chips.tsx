import { View } from "react-native";
import { Chip } from "@/components/ui/chip";
import { useTextContext } from "@/hooks/useTextContext";
import { hasStopCapacity, type Trip } from "@/lib/trips/trip";
import { getDayLabel } from "@/lib/trips/wording";

interface DayChipsProps {
  trip: Trip;
  excludedDayIndex?: number;
  getAccessibilityLabel: (dayNumber: number) => string;
  onSelect: (dayIndex: number) => void;
}

/** Selects the day that receives a stop. */
export function DayChips({
  trip,
  excludedDayIndex,
  getAccessibilityLabel,
  onSelect,
}: DayChipsProps) {
  const { t, formatDate } = useTextContext();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {trip.days.map(
        (day, dayIndex) =>
          dayIndex !== excludedDayIndex && (
            <Chip
              key={day.date}
              label={`${getDayLabel(dayIndex, t)} · ${formatDate(day.date, "weekdayShort")}`}
              aria-label={getAccessibilityLabel(dayIndex + 1)}
              disabled={!hasStopCapacity(day)}
              onPress={() => onSelect(dayIndex)}
            />
          ),
      )}
    </View>
  );
}
