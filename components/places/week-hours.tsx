import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/hooks/useFormatters";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { describeHolidayRule } from "@/lib/places/closures";
import { describeDayHours } from "@/lib/places/facts";
import type { PlaceDetail } from "@/lib/places/types";

interface WeekHoursProps {
  place: PlaceDetail;
}

export function WeekHours({ place }: WeekHoursProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date: today } = useKoreaTime();
  if (place.certainty.hours === "unknown") return <Notice message={t("places.week.unknown")} />;

  // A reply stored on the device starts on the day that it was fetched.
  const days = place.week.filter((day) => day.date >= today);
  if (days.length === 0) return <Notice message={t("places.week.expired")} />;

  const typicalNotice = place.certainty.hours === "typical" && (
    <Notice message={t("places.week.typical")} />
  );
  // The practical facts already say "24 hours".
  if (place.hoursKind === "always" && days.every((day) => day.status === "open"))
    return typicalNotice;

  const holidayRule = describeHolidayRule(place.closures, { t, formatDate });
  return (
    <Section title={t("places.week.title")}>
      <Card className="gap-2">
        {days.map((day) => {
          const variant = day.date === today ? "label" : "body";
          return (
            <View key={day.date} accessible className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant={variant} size={14}>
                {formatDate(day.date, "weekdayDate")}
              </Text>
              <Text
                variant={variant}
                size={14}
                className={
                  day.status === "closed" ? "ml-auto text-right text-warning" : "ml-auto text-right"
                }
              >
                {describeDayHours(day, t).join("\n")}
              </Text>
            </View>
          );
        })}
        <Text variant="caption" className="text-muted-foreground">
          {[t("places.week.timeZone"), holidayRule].filter(Boolean).join(" ")}
        </Text>
      </Card>
      {typicalNotice}
    </Section>
  );
}
