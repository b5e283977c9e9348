import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableCard } from "@/components/ui/card";
import { useDueItems } from "@/hooks/useDueItems";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useLocalDay } from "@/hooks/useLocalDay";
import { mergeClasses } from "@/lib/class-names";
import { listRecentDays } from "@/lib/learning/activity";
import { usePracticeDatesStore } from "@/stores/practice-dates";
import { StreakSummary } from "./streak-summary";

interface RecentDaysProps {
  className?: string;
}

/** Renders nothing when none of the days has practice. */
function RecentDays({ className }: RecentDaysProps) {
  const practiceDates = usePracticeDatesStore((state) => state.practiceDates);
  const recentDays = listRecentDays(practiceDates, useLocalDay().date);
  if (recentDays.every(({ level }) => level === 0)) return null;
  return (
    <View aria-hidden className={mergeClasses("flex-row gap-0.5", className)}>
      {recentDays.map(({ date, level }) => (
        <View
          key={date}
          className={mergeClasses("h-3 w-3 rounded", level > 0 ? "bg-primary" : "bg-border")}
        />
      ))}
    </View>
  );
}

export function StreakCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const { isCompact } = useLayoutSize();
  const dueCount = useDueItems().length;
  return (
    <TouchableCard
      className="flex-row items-center gap-3"
      onPress={() => router.navigate("/learn")}
    >
      <View className="flex-1">
        <StreakSummary
          caption={dueCount > 0 ? t("learn.review.due", { count: dueCount }) : undefined}
        >
          {isCompact && <RecentDays className="mt-2" />}
        </StreakSummary>
      </View>
      {!isCompact && <RecentDays />}
    </TouchableCard>
  );
}
