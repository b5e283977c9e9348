export const MINUTES_PER_DAY = 24 * 60;
export const EARLIEST_START_MINUTES = 4 * 60;

/** Converts `HH:MM` to minutes after midnight. */
export function parseClockTime(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** A start before EARLIEST_START_MINUTES is past midnight, as in a plan requested at 23:58. */
export function parseStartTime(time: string): number {
  const minutes = parseClockTime(time);
  return minutes < EARLIEST_START_MINUTES ? minutes + MINUTES_PER_DAY : minutes;
}

/** Converts minutes after midnight to `HH:MM`, wrapping into the next day. */
export function formatClockTime(totalMinutes: number): string {
  const minutes = totalMinutes % MINUTES_PER_DAY;
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}
