import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { DayTabBar } from "@/hooks/useDayTabBar";
import { useTextContext } from "@/hooks/useTextContext";
import { useTimeline } from "@/hooks/useTripDetails";
import { mergeClasses } from "@/lib/class-names";
import { getDayOfMonth } from "@/lib/plans/calendar";
import { TAB_BAR_PADDING, TAB_GAP } from "@/lib/trips/day-tab-layout";
import { MAX_PINNED_FONT_SCALE } from "@/lib/trips/font-scales";
import type { Trip, TripDay } from "@/lib/trips/trip";
import { getDayLabel } from "@/lib/trips/wording";

interface DayTabProps {
  day: TripDay;
  dayIndex: number;
  isSelected: boolean;
  isHighlighted: boolean;
  onSelect: () => void;
}

function DayTab({ day, dayIndex, isSelected, isHighlighted, onSelect }: DayTabProps) {
  const { t, formatDate } = useTextContext();
  const hasConflict = useTimeline(day).some(({ conflict }) => conflict);
  const label = getDayLabel(dayIndex, t);
  const labelParts = [
    label,
    formatDate(day.date, "full"),
    hasConflict && t("trips.dayHasConflict"),
  ];
  const textClasses = mergeClasses(
    "shrink text-center",
    isHighlighted ? "text-primary-foreground" : "text-primary",
  );
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={labelParts.filter(Boolean).join(", ")}
      haptic="selection"
      layoutClassName="grow"
      className={mergeClasses(
        "min-h-[52px] justify-center rounded-button px-1 py-1.5",
        isHighlighted ? "bg-primary" : "bg-soft",
      )}
      onPress={onSelect}
    >
      <View className="flex-row items-center justify-center gap-1">
        {hasConflict && (
          <Icon
            icon={TriangleAlert}
            size={13}
            color={isHighlighted ? "primaryForeground" : "danger"}
          />
        )}
        <Text
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          variant="caption"
          weight="semibold"
          className={textClasses}
        >
          {label}
        </Text>
      </View>
      <Text maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} size={12} className={textClasses}>
        {t("trips.dayTabDate", {
          weekday: formatDate(day.date, "weekdayShort"),
          dayOfMonth: getDayOfMonth(day.date),
        })}
      </Text>
    </Touchable>
  );
}

interface DayTabsProps {
  trip: Trip;
  selectedDayIndex: number;
  tabBar: DayTabBar;
  onSelect: (dayIndex: number) => void;
}

export function DayTabs({ trip, selectedDayIndex, tabBar, onSelect }: DayTabsProps) {
  const { t, formatDate } = useTextContext();
  if (trip.days.length === 1) {
    return (
      <Text
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        variant="caption"
        className="-mt-2 px-4 pb-2 text-center text-muted-foreground"
      >
        {formatDate(trip.startDate, "full")}
      </Text>
    );
  }
  return (
    <View ref={tabBar.frameRef} collapsable={false} className="pb-2" onLayout={tabBar.measureFrame}>
      <ScrollView
        ref={tabBar.scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => tabBar.setScrollOffset(nativeEvent.contentOffset.x)}
      >
        <View
          role="tablist"
          aria-label={t("trips.days")}
          className="flex-row"
          style={{ gap: TAB_GAP, paddingHorizontal: TAB_BAR_PADDING }}
        >
          {trip.days.map((day, dayIndex) => (
            <View key={day.date} style={{ width: tabBar.tabWidth }}>
              <DayTab
                day={day}
                dayIndex={dayIndex}
                isSelected={dayIndex === selectedDayIndex}
                isHighlighted={dayIndex === (tabBar.hoveredDayIndex ?? selectedDayIndex)}
                onSelect={() => onSelect(dayIndex)}
              />
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
