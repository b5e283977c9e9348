import type { Wording } from "./open-state";
import type { Closure, PlaceDetail } from "./types";

// Any week and any leap year serve: only weekday and month names are read from these dates.
const WEEKDAY_DATES = {
  mon: "2024-01-01",
  tue: "2024-01-02",
  wed: "2024-01-03",
  thu: "2024-01-04",
  fri: "2024-01-05",
  sat: "2024-01-06",
  sun: "2024-01-07",
};
const LEAP_YEAR = 2024;
const LAST_WEEK = -1;

function describeWeeklyClosure(
  closure: Extract<Closure, { kind: "weekly" }>,
  { t, formatDate }: Wording,
): string {
  const weekday = formatDate(WEEKDAY_DATES[closure.weekday], "weekday");
  if (closure.weeks.length === 0) return t("places.closures.weekly", { weekday });
  const weeks = closure.weeks.map((week) =>
    week === LAST_WEEK ? t("places.closures.lastWeek") : week,
  );
  return t("places.closures.monthly", { weekday, weeks: weeks.join(", ") });
}

function describeDateRange(startDate: string, endDate: string, { formatDate }: Wording): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatDate(date, "dayMonth")).join(" – ");
}

function describeClosure(closure: Closure, wording: Wording): string {
  switch (closure.kind) {
    case "weekly":
      return describeWeeklyClosure(closure, wording);
    case "holiday":
      return wording.t(`places.holidays.${closure.holiday}`);
    case "seasonal":
      return describeDateRange(
        `${LEAP_YEAR}-${closure.start}`,
        `${LEAP_YEAR}-${closure.end}`,
        wording,
      );
    case "temporary":
      return [closure.start, closure.end]
        .map((date) => wording.formatDate(date, "dayMonthYear"))
        .join(" – ");
  }
}

/** Returns one line per closure. Without any, says whether a source confirms that there is none. */
export function describeClosedDays(place: PlaceDetail, wording: Wording): string[] {
  const { t } = wording;
  const lines = place.closures.map((closure) => describeClosure(closure, wording));
  const weekdaysWithoutHours = place.closedDays.filter(
    (weekday) =>
      !place.closures.some((closure) => closure.kind === "weekly" && closure.weekday === weekday),
  );
  for (const weekday of weekdaysWithoutHours) {
    lines.push(
      describeWeeklyClosure({ kind: "weekly", weekday, weeks: [], onHoliday: "closed" }, wording),
    );
  }
  if (place.marketDays.length > 0) {
    lines.push(t("places.closures.marketDays", { digits: place.marketDays.join(", ") }));
  }
  if (lines.length > 0) return lines;
  const isConfirmed =
    place.certainty.hours === "confirmed" &&
    !place.closuresUnknown &&
    place.week.every((day) => day.status === "open");
  return [isConfirmed ? t("places.closures.none") : t("places.facts.unknown")];
}

/** Returns how public holidays affect the weekly closure, or null when they do not. */
export function describeHolidayRule(closures: Closure[], { t }: Wording): string | null {
  const rules = closures.map((closure) =>
    closure.kind === "weekly" ? closure.onHoliday : "closed",
  );
  const rule = rules.find((onHoliday) => onHoliday !== "closed");
  return rule ? t(`places.holidayRules.${rule}`) : null;
}
