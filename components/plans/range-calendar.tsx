import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { FieldError } from "@/components/ui/text-field";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { useLanguage } from "@/hooks/useLanguage";
import { useTextContext } from "@/hooks/useTextContext";
import { getMonthStart, listMonthWeeks } from "@/lib/plans/calendar";
import { countRangeDays, createDateRange, type DateRange } from "@/lib/plans/date-range";
import { formatDateRange } from "@/lib/trips/wording";
import { CalendarDay } from "./calendar-day";

interface MonthProps {
  monthStart: string;
  minDate: string;
}

function MonthHeader({
  monthStart,
  minDate,
  onChange,
}: MonthProps & { onChange: (monthStart: string) => void }) {
  const { t, formatDate } = useTextContext();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={t("plans.calendar.previousMonth")}
        disabled={monthStart <= minDate}
        onPress={() => onChange(getMonthStart(monthStart, -1))}
      />
      <Text
        aria-live="polite"
        variant="label"
        maxFontSizeMultiplier={1.5}
        className="flex-1 text-center"
      >
        {formatDate(monthStart, "monthYear")}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t("plans.calendar.nextMonth")}
        onPress={() => onChange(getMonthStart(monthStart, 1))}
      />
    </View>
  );
}

function MonthGrid({
  monthStart,
  minDate,
  range,
  onSelect,
}: MonthProps & { range: DateRange; onSelect: (date: string) => void }) {
  const { formatDate } = useTextContext();
  const today = useKoreaTime().date;
  const weeks = listMonthWeeks(monthStart, useLanguage());
  return (
    <>
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            size={12}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
            className="flex-1 text-center text-muted-foreground"
          >
            {formatDate(date, "weekdayShort")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((date) =>
            getMonthStart(date) === monthStart ? (
              <CalendarDay
                key={date}
                date={date}
                range={range}
                isToday={date === today}
                isDisabled={date < minDate}
                onPress={() => onSelect(date)}
              />
            ) : (
              <View key={date} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </>
  );
}

interface RangeCalendarProps {
  value: DateRange;
  minDate: string;
  /** The length of the range between the selection of its start and of its end. */
  initialDayCount?: number;
  error?: string;
  /** Replaces the instruction while there is no `error`. */
  warning?: string;
  onChange: (range: DateRange) => void;
}

export function RangeCalendar({
  value,
  minDate,
  initialDayCount = 1,
  error,
  warning,
  onChange,
}: RangeCalendarProps) {
  const context = useTextContext();
  const { t } = context;
  const [monthStart, setMonthStart] = useState(getMonthStart(value.startDate));
  const [isSelectingEnd, setIsSelectingEnd] = useState(false);
  const dayCount = t("plans.calendar.dayCount", { count: countRangeDays(value) });
  const instruction = t(isSelectingEnd ? "plans.calendar.selectEnd" : "plans.calendar.selectStart");

  function selectDate(date: string): void {
    const isCorrectingEnd = error !== undefined && date < value.endDate;
    const isEnd = (isSelectingEnd || isCorrectingEnd) && date >= value.startDate;
    setIsSelectingEnd(!isEnd);
    onChange(isEnd ? { ...value, endDate: date } : createDateRange(date, initialDayCount));
  }

  return (
    <View className="gap-1">
      <View>
        <Text
          aria-live="polite"
          variant="label"
          maxFontSizeMultiplier={1.5}
          className="text-primary"
        >
          {`${formatDateRange(value, context)} · ${dayCount}`}
        </Text>
        {error ? (
          <FieldError message={error} />
        ) : (
          <Text
            aria-live="polite"
            variant="caption"
            className={warning ? "text-warning" : "text-muted-foreground"}
          >
            {warning ?? instruction}
          </Text>
        )}
      </View>
      {/* The negative margin keeps seven 44 pt targets on a 320 pt screen. */}
      <View className="-mx-2.5">
        <MonthHeader monthStart={monthStart} minDate={minDate} onChange={setMonthStart} />
        <MonthGrid monthStart={monthStart} minDate={minDate} range={value} onSelect={selectDate} />
      </View>
    </View>
  );
}
