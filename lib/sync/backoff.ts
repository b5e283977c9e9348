const BASE_DELAY_MS = 2_000;
export const MAX_BACKOFF_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter spreads the clients that one outage disconnected together. */
export function getBackoffDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_BACKOFF_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
