import * as Haptics from "expo-haptics";
import { createFakeNotifications } from "@/dev/fakes/notifications";
import { createFakeRideTracking } from "@/dev/fakes/ride-tracking";
import { createFakeStorage } from "@/dev/fakes/storage";
import { initializeI18n } from "@/lib/i18n";
import { getRunningAlarm } from "@/stores/alarm";
import { armAlarm, connectAlarm, dispatchAlarmEvent, resumeAlarm } from "@/stores/alarm-controller";
import { hydrateStores } from "@/stores/persistence";
import { useToastStore } from "@/stores/toast";
import { RIDE } from "@/tests/support/alarm";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Warning: "warning" },
  notificationAsync: jest.fn(),
}));
jest.useFakeTimers();
afterEach(() => jest.clearAllMocks().clearAllTimers());

function startProcess(storage = createFakeStorage()) {
  const adapters = {
    notifications: createFakeNotifications(),
    rideTracking: createFakeRideTracking(),
  };
  hydrateStores(storage);
  initializeI18n("en");
  connectAlarm(adapters);
  const getTitles = () => adapters.notifications.delivered.map(({ title }) => title);
  return { ...adapters, storage, getTitles };
}

async function startRide() {
  const context = startProcess();
  await armAlarm(RIDE);
  await dispatchAlarmEvent({ type: "boarded" });
  return context;
}

test("every alert is delivered without JavaScript running again", async () => {
  const { getTitles } = await startRide();

  jest.advanceTimersByTime(690_000);

  expect(getTitles()).toEqual([
    "No location signal",
    "Get ready to get off",
    "Your stop is probably next",
  ]);
});

test("an alert that the system delivered is not repeated", async () => {
  const { getTitles, rideTracking } = await startRide();
  jest.advanceTimersByTime(460_000);

  await rideTracking.emitFix(RIDE.stops[4]);

  expect(getTitles()).toEqual(["No location signal", "Get ready to get off"]);
});

test("an alert that the system holds back is presented when JavaScript runs", async () => {
  const { getTitles } = await startRide();
  jest.setSystemTime(Date.now() + 460_000);

  await dispatchAlarmEvent({ type: "tick" });

  expect(getTitles()).toEqual(["Get ready to get off"]);
});

test("a wrong-way warning does not replace a get-off alert that the system holds back", async () => {
  const { getTitles, rideTracking } = await startRide();
  const { lat, lng } = RIDE.stops[0];
  await rideTracking.emitFix({ lat, lng: lng + 0.01 });
  jest.setSystemTime(Date.now() + 460_000);

  await rideTracking.emitFix({ lat, lng: lng + 0.04 });

  expect(getTitles()).toEqual(["Get ready to get off"]);
});

test("a background start fires the stored alarm, with the stop's Korean name and a haptic", async () => {
  const { storage } = startProcess();
  await armAlarm(RIDE);
  hydrateStores(createFakeStorage());
  const { notifications, rideTracking } = startProcess(storage);
  rideTracking.isTracking = true;

  await rideTracking.emitFix(RIDE.stops[4]);

  expect(notifications.delivered).toMatchObject([{ body: "2 stops to Hongik Univ. (홍대입구)" }]);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
});

test("cancelling during an update leaves nothing scheduled and stops tracking", async () => {
  const { notifications, rideTracking } = await startRide();

  await Promise.all([
    rideTracking.emitFix(RIDE.stops[1]),
    dispatchAlarmEvent({ type: "cancelled" }),
  ]);

  expect(await notifications.getScheduledIds()).toEqual([]);
  expect(rideTracking.isTracking).toBe(false);
});

test("cancelling while the alarm resumes does not start tracking", async () => {
  const { notifications, rideTracking } = await startRide();
  let cancellation = Promise.resolve();
  jest.spyOn(notifications, "schedule").mockImplementationOnce(async () => {
    cancellation = dispatchAlarmEvent({ type: "cancelled" });
  });
  const startUpdates = jest.spyOn(rideTracking, "startUpdates");

  await resumeAlarm();
  await cancellation;

  expect(startUpdates).not.toHaveBeenCalled();
});

test.each([
  ["arrival", 690_000, 6],
  ["expiry", 3_600_000, 1],
])("tracking stops on %s", async (_name, delayMs, stopIndex) => {
  const { rideTracking } = await startRide();
  jest.advanceTimersByTime(delayMs);

  await rideTracking.emitFix(RIDE.stops[stopIndex]);

  expect(rideTracking.isTracking).toBe(false);
});

test("the alarm is not armed when background updates cannot start", async () => {
  const { notifications, rideTracking } = startProcess();
  rideTracking.startUpdates = () => Promise.reject(new Error("Foreground service not allowed"));

  expect(await armAlarm(RIDE)).toBe(false);
  expect(getRunningAlarm()).toBeNull();
  expect(await notifications.getScheduledIds()).toEqual([]);
});

test("a failure to schedule is shown", async () => {
  const { notifications, rideTracking } = await startRide();
  notifications.schedule = () => Promise.reject(new Error("Failed to schedule"));

  await rideTracking.emitFix(RIDE.stops[1]);

  expect(useToastStore.getState().toast.message).toMatch("Couldn’t set your alert");
});
