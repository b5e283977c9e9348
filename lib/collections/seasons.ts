import type { Season } from "./types";

export const SEASONS = [
  "winter",
  "spring",
  "summer",
  "autumn",
] as const satisfies readonly Season[];

const MONTHS_PER_SEASON = 3;

/** Returns the season of a `YYYY-MM-DD` date. Winter runs from December to February. */
export function getSeason(date: string): Season {
  const month = Number(date.slice(5, 7));
  return SEASONS[Math.floor(month / MONTHS_PER_SEASON)] ?? "winter";
}

export function listSeasonsFrom(firstSeason: Season): Season[] {
  const index = SEASONS.indexOf(firstSeason);
  return [...SEASONS.slice(index), ...SEASONS.slice(0, index)];
}
