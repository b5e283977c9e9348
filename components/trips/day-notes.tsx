import type { LucideIcon } from "lucide-react-native";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Moon from "lucide-react-native/icons/moon";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useNextDayPlan } from "@/hooks/useDayPlanning";
import { useTextContext } from "@/hooks/useTextContext";
import { type DayNote, getDay, hasNote } from "@/lib/trips/trip";
import { describeNotes } from "@/lib/trips/wording";
import type { DayProps } from "./day-props";

// The first code that the day has selects the icon.
const NOTE_ICONS: [DayNote["code"], LucideIcon][] = [
  ["late_start", Moon],
  ["rain", CloudRain],
  ["cold", Snowflake],
  ["heat", Sun],
  ["rainy_season", CloudRain],
  ["no_forecast", CloudSun],
];

interface DayNotesProps extends Omit<DayProps, "timeline"> {
  onSelectDay: (dayIndex: number) => void;
}

export function DayNotes({ trip, dayIndex, onSelectDay }: DayNotesProps) {
  const context = useTextContext();
  const nextDayPlan = useNextDayPlan(trip, () => onSelectDay(trip.days.length));
  const day = getDay(trip, dayIndex);
  if (day.notes.length === 0) return null;
  return (
    <Notice
      icon={NOTE_ICONS.find(([code]) => hasNote(day, code))?.[1]}
      message={describeNotes(day, context).join(" ")}
    >
      {hasNote(day, "late_start") && day.date === trip.endDate && (
        <Button
          size="small"
          icon={Sunrise}
          label={context.t("plans.planTomorrow")}
          isLoading={nextDayPlan.isPending}
          onPress={nextDayPlan.runAction}
        />
      )}
    </Notice>
  );
}
