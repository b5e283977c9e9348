import type { TFunction } from "i18next";
import type { Language } from "./languages";

const DATE_STYLES = {
  /** Sat, Jan 9 */
  weekdayDate: { weekday: "short", day: "numeric", month: "short" },
  /** Saturday, January 9, 2027 */
  full: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
  /** Jan 9 */
  dayMonth: { day: "numeric", month: "short" },
  /** Jan 9, 2027 */
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  /** January 2027 */
  monthYear: { month: "long", year: "numeric" },
  month: { month: "long" },
  weekday: { weekday: "long" },
  weekdayShort: { weekday: "short" },
  weekdayNarrow: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** Formats a `YYYY-MM-DD` date, identically in every device time zone. */
  formatDate(date: string, style: DateStyle): string;
  formatNumber(value: number, fractionDigits?: number): string;
  formatDuration(totalMinutes: number): string;
  formatDistance(meters: number): string;
}

// Constructing an Intl formatter crosses into platform code on Hermes and takes milliseconds.
const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<string, Intl.NumberFormat>();

function getOrCreate<Value>(cache: Map<string, Value>, key: string, create: () => Value): Value {
  const value = cache.get(key) ?? create();
  cache.set(key, value);
  return value;
}

export function createFormatters(language: Language, t: TFunction): Formatters {
  // Korean signs and tickets use Gregorian years and Latin digits; Thai and Nepali default to others.
  const locale = `${language}-u-ca-gregory-nu-latn`;

  function formatDate(date: string, style: DateStyle): string {
    const options = { ...DATE_STYLES[style], timeZone: "UTC" };
    const format = getOrCreate(
      dateFormats,
      `${language}/${style}`,
      () => new Intl.DateTimeFormat(locale, options),
    );
    return format.format(new Date(`${date}T00:00:00Z`));
  }

  function formatNumber(value: number, fractionDigits = 0): string {
    const options = {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    };
    const format = getOrCreate(
      numberFormats,
      `${language}/${fractionDigits}`,
      () => new Intl.NumberFormat(locale, options),
    );
    return format.format(value);
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    if (hours === 0) return t("common.units.minutes", { minutes });
    if (minutes === 0) return t("common.units.hours", { hours });
    return t("common.units.hoursMinutes", { hours, minutes });
  }

  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) return t("common.units.meters", { value: roundedMeters });
    return t("common.units.kilometers", {
      value: formatNumber(meters / 1000, meters < 10_000 ? 1 : 0),
    });
  }

  return { formatDate, formatNumber, formatDuration, formatDistance };
}
