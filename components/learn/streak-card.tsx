import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TouchableCard } from "@/components/ui/card";
import { useDueItems } from "@/hooks/useDueItems";
import { useLocalDay } from "@/hooks/useLocalDay";
import { mergeClasses } from "@/lib/class-names";
import { listRecentDays } from "@/lib/learning/activity";
import { usePracticeDatesStore } from "@/stores/practice-dates";
import { StreakSummary } from "./streak-summary";

export function StreakCard() {
  const { t } = useTranslation();
  const router = useRouter();
  const practiceDates = usePracticeDatesStore((state) => state.practiceDates);
  const recentDays = listRecentDays(practiceDates, useLocalDay().date);
  const dueCount = useDueItems().length;
  return (
    <TouchableCard
      className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2"
      onPress={() => router.navigate("/learn")}
    >
      <View className="min-w-48 flex-1">
        <StreakSummary
          caption={dueCount > 0 ? t("learn.review.due", { count: dueCount }) : undefined}
        />
      </View>
      <View aria-hidden className="flex-row gap-0.5">
        {recentDays.map(({ date, level }) => (
          <View
            key={date}
            className={mergeClasses("h-3 w-3 rounded", level > 0 ? "bg-primary" : "bg-border")}
          />
        ))}
      </View>
    </TouchableCard>
  );
}
