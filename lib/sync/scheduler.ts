import { getBackoffDelayMs } from "./backoff";

export interface SyncScheduler {
  /** Runs the task now, or once more after the current run. Resolves when that run ends or is cancelled. */
  requestRun(): Promise<void>;
  stop(): void;
}

/** Without a socket, this is how long a change from another device can take to appear. */
export const POLL_INTERVAL_MS = 120_000;

/** Runs `task` one at a time: on request, with backoff after a failure, and otherwise periodically. */
export function startScheduler(task: (signal: AbortSignal) => Promise<void>): SyncScheduler {
  const controller = new AbortController();
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  // Each resolves a request that no run has started to serve.
  const pendingRequests: (() => void)[] = [];
  let failureCount = 0;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timeout);
    if (!controller.signal.aborted) timeout = setTimeout(runTask, delayMs);
  }

  async function runTask(): Promise<void> {
    isRunning = true;
    const servedRequests = pendingRequests.splice(0);
    try {
      await task(controller.signal);
      failureCount = 0;
    } catch {
      failureCount += 1;
    }
    isRunning = false;
    for (const resolve of servedRequests) resolve();
    const delayMs = failureCount === 0 ? POLL_INTERVAL_MS : getBackoffDelayMs(failureCount);
    scheduleRun(pendingRequests.length > 0 ? 0 : delayMs);
  }

  scheduleRun(0);
  return {
    async requestRun() {
      if (controller.signal.aborted) return;
      if (!isRunning) scheduleRun(0);
      await new Promise<void>((resolve) => pendingRequests.push(resolve));
    },
    stop() {
      controller.abort();
      clearTimeout(timeout);
      for (const resolve of pendingRequests.splice(0)) resolve();
    },
  };
}
