import { MAX_BACKOFF_DELAY_MS } from "@/lib/sync/backoff";
import { POLL_INTERVAL_MS, startScheduler } from "@/lib/sync/scheduler";

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

function startRecordedScheduler(task = async () => {}) {
  const startTimesMs = [];
  const scheduler = startScheduler(() => {
    startTimesMs.push(Date.now());
    return task();
  });
  return { scheduler, startTimesMs };
}

test("failures double the delay up to MAX_BACKOFF_DELAY_MS", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  const { startTimesMs } = startRecordedScheduler(() => Promise.reject());

  await jest.advanceTimersByTimeAsync(62_000 + MAX_BACKOFF_DELAY_MS);

  expect(startTimesMs).toEqual([0, 2_000, 6_000, 14_000, 30_000, 62_000, 122_000]);
});

test("the task is polled without any request", async () => {
  const { startTimesMs } = startRecordedScheduler();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(startTimesMs).toEqual([0, POLL_INTERVAL_MS]);
});

test("requests during a run cause exactly one more run", async () => {
  const { scheduler, startTimesMs } = startRecordedScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 100)),
  );
  await jest.advanceTimersByTimeAsync(50);

  scheduler.requestRun();
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(startTimesMs).toHaveLength(2);
});

test("a request during a run resolves when the following run ends", async () => {
  const { scheduler } = startRecordedScheduler(
    () => new Promise((resolve) => setTimeout(resolve, 100)),
  );
  await jest.advanceTimersByTimeAsync(50);

  const resolvedAtMs = scheduler.requestRun().then(() => Date.now());
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await resolvedAtMs).toBeGreaterThanOrEqual(200);
});

test("a request resolves when its run fails", async () => {
  const { scheduler } = startRecordedScheduler(() => Promise.reject());

  const request = scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(0);

  await expect(request).resolves.toBeUndefined();
});

test("stopping resolves a pending request", async () => {
  const { scheduler } = startRecordedScheduler();
  const request = scheduler.requestRun();

  scheduler.stop();

  await expect(request).resolves.toBeUndefined();
});

test("a stopped scheduler ignores requests", async () => {
  const { scheduler, startTimesMs } = startRecordedScheduler();

  scheduler.stop();
  scheduler.requestRun();
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(startTimesMs).toEqual([]);
});
