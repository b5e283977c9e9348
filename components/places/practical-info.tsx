import CalendarX from "lucide-react-native/icons/calendar-x";
import Clock from "lucide-react-native/icons/clock";
import CreditCard from "lucide-react-native/icons/credit-card";
import DoorOpen from "lucide-react-native/icons/door-open";
import Languages from "lucide-react-native/icons/languages";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { useFormatters } from "@/hooks/useFormatters";
import { useKoreaTime } from "@/hooks/useKoreaTime";
import { describeClosedDays } from "@/lib/places/closures";
import {
  describeBooking,
  describeDayHours,
  describeEnglishLevel,
  describeForeignCards,
  describeLastEntry,
} from "@/lib/places/facts";
import type { PlaceDetail } from "@/lib/places/types";
import { Fact } from "./fact";

interface PracticalInfoProps {
  place: PlaceDetail;
}

export function PracticalInfo({ place }: PracticalInfoProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date } = useKoreaTime();
  const today = place.week.find((day) => day.date === date);
  const hoursLabel =
    place.certainty.hours === "typical"
      ? t("places.facts.usualHours")
      : t("places.facts.hoursToday");
  const facts = [
    { icon: Clock, label: hoursLabel, value: describeDayHours(today, t).join("\n") },
    { icon: DoorOpen, label: t("places.facts.lastEntry"), value: describeLastEntry(today, t) },
    {
      icon: CalendarX,
      label: t("places.facts.closedDays"),
      value: describeClosedDays(place, { t, formatDate }).join("\n"),
    },
    {
      icon: CreditCard,
      label: t("places.facts.foreignCards"),
      value: describeForeignCards(place, t),
    },
    { icon: Languages, label: t("places.facts.english"), value: describeEnglishLevel(place, t) },
    { icon: Ticket, label: t("places.facts.booking"), value: describeBooking(place, t) },
  ];
  return (
    <Card className="flex-row flex-wrap px-1.5 py-2">
      {facts.map((fact) => (
        <Fact key={fact.label} {...fact} />
      ))}
    </Card>
  );
}
