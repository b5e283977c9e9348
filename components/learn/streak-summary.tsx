import Flame from "lucide-react-native/icons/flame";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconBadge } from "@/components/ui/icon-badge";
import { Text } from "@/components/ui/text";
import { useLayoutSize } from "@/hooks/useLayoutSize";
import { useLocalDay } from "@/hooks/useLocalDay";
import { useStreak } from "@/hooks/useStreak";
import { usePracticeDatesStore } from "@/stores/practice-dates";

interface StreakSummaryProps {
  /** Replaces the line that says whether today is done. */
  caption?: string;
  /** Shown below the caption. */
  children?: ReactNode;
}

export function StreakSummary({ caption, children }: StreakSummaryProps) {
  const { t } = useTranslation();
  const { currentDayCount } = useStreak();
  const { isSingleColumn } = useLayoutSize();
  const { date } = useLocalDay();
  const todayStatus = usePracticeDatesStore(({ practiceDates }) =>
    practiceDates[date] ? "done" : "pending",
  );
  const hasStreak = currentDayCount > 0;
  return (
    <View className="flex-row items-center gap-3">
      {!isSingleColumn && <IconBadge icon={Flame} />}
      <View className="flex-1">
        <Text variant="label">
          {hasStreak
            ? t("learn.streak.length", { count: currentDayCount })
            : t("learn.streak.start")}
        </Text>
        <Text variant="caption" className="text-muted-foreground">
          {caption ?? t(`learn.streak.captions.${hasStreak ? todayStatus : "none"}`)}
        </Text>
        {children}
      </View>
    </View>
  );
}
