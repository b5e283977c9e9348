// Asia/Seoul has no daylight saving time.
const KOREA_UTC_OFFSET_MS = 9 * 60 * 60_000;

export interface KoreaTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:MM` */
  time: string;
}

export function getKoreaTime(epochMs: number = Date.now()): KoreaTime {
  const timestamp = new Date(epochMs + KOREA_UTC_OFFSET_MS).toISOString();
  return { date: timestamp.slice(0, 10), time: timestamp.slice(11, 16) };
}
