import { getBackoffDelayMs } from "./backoff";

export interface SyncScheduler {
  /** Runs the task now, or once more after the current run. */
  requestRun(): void;
  stop(): void;
}

/** Without a socket, this is how long a change from another device can take to appear. */
export const POLL_INTERVAL_MS = 120_000;

/** Runs `task` one at a time: on request, with backoff after a failure, and otherwise periodically. */
export function startScheduler(task: (signal: AbortSignal) => Promise<void>): SyncScheduler {
  const controller = new AbortController();
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRerunRequested = false;
  let failureCount = 0;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timeout);
    if (!controller.signal.aborted) timeout = setTimeout(runTask, delayMs);
  }

  async function runTask(): Promise<void> {
    isRunning = true;
    isRerunRequested = false;
    try {
      await task(controller.signal);
      failureCount = 0;
      scheduleRun(isRerunRequested ? 0 : POLL_INTERVAL_MS);
    } catch {
      failureCount += 1;
      scheduleRun(isRerunRequested ? 0 : getBackoffDelayMs(failureCount));
    }
    isRunning = false;
  }

  scheduleRun(0);
  return {
    requestRun() {
      if (isRunning) isRerunRequested = true;
      else scheduleRun(0);
    },
    stop() {
      controller.abort();
      clearTimeout(timeout);
    },
  };
}
