import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";
import { useLocalDay } from "@/hooks/useLocalDay";
import { useStreak } from "@/hooks/useStreak";
import { mergeClasses } from "@/lib/class-names";
import { type ActivityWeek, listActivityWeeks, MAX_ACTIVITY_LEVEL } from "@/lib/learning/activity";
import { usePracticeDatesStore } from "@/stores/practice-dates";
import { StreakSummary } from "./streak-summary";

const WEEK_COUNT = 17;
const LEGEND_LEVELS = Array.from({ length: MAX_ACTIVITY_LEVEL + 1 }, (_, level) => level);

interface HeatmapCellProps {
  level: number;
}

function HeatmapCell({ level }: HeatmapCellProps) {
  return (
    <View
      className={mergeClasses(
        "aspect-square w-full rounded",
        level > 0 ? "bg-primary" : "bg-border",
      )}
      style={{ opacity: level > 0 ? (level + 1) / (MAX_ACTIVITY_LEVEL + 1) : 1 }}
    />
  );
}

interface HeatmapProps {
  weeks: ActivityWeek[];
  today: string;
}

function Heatmap({ weeks, today }: HeatmapProps) {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden className="flex-row gap-[3px]">
      <View className="justify-around pr-0.5">
        {weeks[0]?.days.map(({ date }) => (
          <Text
            key={date}
            size={9}
            allowFontScaling={false}
            className="text-center text-muted-foreground"
          >
            {formatDate(date, "weekdayNarrow")}
          </Text>
        ))}
      </View>
      {weeks.map(({ startDate, days }) => (
        <View key={startDate} className="flex-1 gap-[3px]">
          {days.map(({ date, level }) => date <= today && <HeatmapCell key={date} level={level} />)}
        </View>
      ))}
    </View>
  );
}

function HeatmapLegend() {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="shrink flex-row flex-wrap items-center gap-1">
      <Text size={12} className="text-muted-foreground">
        {t("learn.activity.less")}
      </Text>
      {LEGEND_LEVELS.map((level) => (
        <View key={level} className="w-3">
          <HeatmapCell level={level} />
        </View>
      ))}
      <Text size={12} className="text-muted-foreground">
        {t("learn.activity.more")}
      </Text>
    </View>
  );
}

interface StatisticProps {
  label: string;
  value: number;
}

function Statistic({ label, value }: StatisticProps) {
  return (
    <View accessible className="min-w-[45%] shrink">
      <Text variant="section">{value}</Text>
      <Text variant="caption" className="text-muted-foreground">
        {label}
      </Text>
    </View>
  );
}

export function ActivityCard() {
  const { t } = useTranslation();
  const practiceDates = usePracticeDatesStore((state) => state.practiceDates);
  const { longestDayCount } = useStreak();
  const today = useLocalDay().date;
  const weeks = useMemo(
    () => listActivityWeeks(practiceDates, today, WEEK_COUNT),
    [practiceDates, today],
  );
  return (
    <Card className="gap-3">
      <StreakSummary />
      <Heatmap weeks={weeks} today={today} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size={12} className="text-muted-foreground">
          {t("learn.activity.period", { count: WEEK_COUNT })}
        </Text>
        <HeatmapLegend />
      </View>
      <View className="flex-row flex-wrap gap-3 border-t border-border pt-3">
        <Statistic
          label={t("learn.activity.totalDays")}
          value={Object.keys(practiceDates).length}
        />
        <Statistic label={t("learn.activity.longestStreak")} value={longestDayCount} />
      </View>
    </Card>
  );
}
