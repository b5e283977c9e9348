import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { DeviceEventEmitter } from "react-native";
import { SUBWAY_RIDE } from "@/dev/api/fixtures/plans";
import { createFakeAdapters } from "@/dev/fakes";
import { i18n } from "@/lib/i18n";
import { addRecentRide, getRunningAlarm, useAlarmStore } from "@/stores/alarm";
import { armAlarm } from "@/stores/alarm-controller";
import { updatePreferences } from "@/stores/preferences";
import { RIDE } from "@/tests/support/alarm";
import { renderDraft } from "@/tests/support/itinerary";
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
} from "@/tests/support/render-app";

const REPEAT_LABEL = "Repeat ride from Euljiro 1-ga to Hongik Univ.";

const getAlarmState = () => useAlarmStore.getState().alarm?.tracker.state;
const renderArmedApp = (options) =>
  renderApp({ url: "/alarm", arrange: () => armAlarm(RIDE), ...options });
const renderRecentRide = (options) =>
  renderApp({ url: "/alarm", arrange: () => addRecentRide(RIDE), ...options });
const renderAtFirstStop = (url) =>
  renderApp({
    url,
    arrange: ({ location }) => location.setPosition({ lat: 37.566, lng: 126.982 }),
  });

async function changeLanguage(language) {
  act(() => updatePreferences({ language }));
  await advanceTime(100);
}

/** Rides east from the boarding stop, where RIDE leads west. */
async function emitWrongWayFixes({ rideTracking }) {
  const { lat, lng } = RIDE.stops[0];
  for (const eastDegrees of [0, 0.005, 0.01]) {
    await advanceTime(20_000);
    await act(() => rideTracking.emitFix({ lat, lng: lng + eastDegrees }));
  }
}

test("acceptance check 9: a position 2 stops before the target fires a notification", async () => {
  const { adapters } = await renderAtFirstStop("/alarm");
  await pressControl(/Line 2/);
  await pressControl(/Hongik Univ/, "radio");
  await pressControl("Start alarm");
  expect(await screen.findByRole("heading", { name: "6 stops" })).toBeOnTheScreen();
  expect(getAlarmState()).toBe("armed");

  await act(() => adapters.rideTracking.emitFix(RIDE.stops[4]));

  expect(adapters.notifications.delivered).toMatchObject([{ title: "Get ready to get off" }]);
  expect(getAlarmState()).toBe("fired");
  expect(screen.getByText("Get ready to get off")).toBeOnTheScreen();
});

test("“Set alarm” on an itinerary's transit leg arms the alarm for that leg", async () => {
  await renderDraft();

  await pressControl("Set alarm");
  await pressControl("Start alarm");

  expect(await screen.findByText("To Market Gate")).toBeOnTheScreen();
  expect(getRunningAlarm().ride.stops).toEqual(SUBWAY_RIDE.legs[0].stops);
});

test("changing the boarding stop changes the direction", async () => {
  await renderAtFirstStop("/alarm/stops?routeId=seoul-line-2&lat=37.55741&lng=126.95608");
  expect(await screen.findByText("3 stops · 6 min")).toBeOnTheScreen();

  await pressControl(/Get on at/, "tab");
  await enterText("Where do you get on?", "신촌");
  await pressControl(/Sinchon/, "radio");
  await pressControl("Start alarm");

  await screen.findByRole("heading", { name: "2 stops" });
  expect(getRunningAlarm().ride.stops.map(({ name }) => name)).toEqual([
    "Sinchon",
    "Ewha Womans Univ.",
    "Ahyeon",
  ]);
});

test.each([
  [REPEAT_LABEL, "To Hongik Univ."],
  ["Ride back from Hongik Univ. to Euljiro 1-ga", "To Euljiro 1-ga"],
])("offline, one tap on “%s” arms the alarm", async (label, expectedText) => {
  await renderRecentRide({ isOnline: false });

  await pressControl(label);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("a running alarm is replaced only after a confirmation", async () => {
  await renderArmedApp({ url: "/alarm/stops?routeId=seoul-line-2" });
  await pressControl(/Chungjeongno/, "radio");
  await pressControl("Toward City Hall", "radio");
  await pressControl(/Euljiro/, "radio");
  await pressControl("Start alarm");
  await screen.findByText(/This replaces the alarm/);
  expect(getRunningAlarm().ride).toEqual(RIDE);

  await pressControl("Start alarm");

  expect(await screen.findByText("To Euljiro 1-ga")).toBeOnTheScreen();
});

test("the permissions are explained before they are requested", async () => {
  const { adapters } = await renderRecentRide();
  adapters.notifications.access = "undetermined";
  adapters.rideTracking.access = "undetermined";
  await pressControl(REPEAT_LABEL);
  await screen.findByText("What the alarm needs");
  expect(adapters.notifications.access).toBe("undetermined");

  await pressControl("Start alarm");

  expect(await screen.findByText("To Hongik Univ.")).toBeOnTheScreen();
});

test.each([
  ["notifications", "denied", /without notifications/],
  ["notifications", "undetermined", /without notifications/],
  ["rideTracking", "denied", /without your location/],
  ["rideTracking", "approximate", /Turn on precise location/],
  ["rideTracking", "servicesOff", /Location is switched off/],
])(
  "with %s %s, the alarm is not armed and Settings is offered",
  async (name, promptAnswer, message) => {
    const { adapters } = await renderRecentRide();
    Object.assign(adapters[name], { access: "undetermined", promptAnswer });
    await pressControl(REPEAT_LABEL);

    await pressControl("Start alarm");
    await pressControl("Open Settings");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(adapters.links.settingsOpenCount).toBe(1);
    expect(getRunningAlarm()).toBeNull();
  },
);

async function renderLostAlarm() {
  await renderArmedApp();
  await pressControl("I’m on board");
  await advanceTime(125_000);
}

test("a lost alarm says that it estimates", async () => {
  await renderLostAlarm();

  expect(screen.getByText(/estimates from the timetable/)).toBeOnTheScreen();
});

test("a lost alarm recovers when the current stop is tapped", async () => {
  await renderLostAlarm();

  await pressControl(/Chungjeongno/);

  expect(screen.getByRole("heading", { name: "4 stops" })).toBeOnTheScreen();
  expect(getAlarmState()).toBe("armed");
});

test("the banner on another screen cancels the alarm", async () => {
  const { adapters } = await renderArmedApp({ url: "/help" });

  await pressControl("Cancel alarm");

  expect([getAlarmState(), adapters.rideTracking.isTracking]).toEqual(["cancelled", false]);
});

test("Undo restores a cancelled alarm", async () => {
  const { adapters } = await renderArmedApp();
  await pressControl("Cancel alarm");

  await pressControl("Undo");

  expect([getAlarmState(), adapters.rideTracking.isTracking]).toEqual(["armed", true]);
});

test("arming an alarm removes the Undo of the cancelled one", async () => {
  await renderArmedApp();
  await pressControl("Cancel alarm");

  await pressControl("Ride back from Hongik Univ. to Euljiro 1-ga");

  await screen.findByText("To Euljiro 1-ga");
  expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

test.each(["/alarm", "/help"])("a rider who goes the wrong way is told so on %s", async (url) => {
  const { adapters } = await renderArmedApp({ url });

  await emitWrongWayFixes(adapters);

  expect(screen.getByText(/You may be going the wrong way/)).toBeOnTheScreen();
});

test("the get-off instruction takes precedence over a wrong-way warning", async () => {
  const { adapters } = await renderArmedApp();
  await pressControl("I’m on board");
  await emitWrongWayFixes(adapters);

  await advanceTime(420_000);

  expect(screen.getByText("Get ready to get off")).toBeOnTheScreen();
});

test("a wrong-way warning hides the hint to lock the phone", async () => {
  const { adapters } = await renderArmedApp();
  await pressControl("I’m on board");
  expect(screen.getByText(/You can lock your phone/)).toBeOnTheScreen();

  await emitWrongWayFixes(adapters);

  expect(screen.queryByText(/You can lock your phone/)).toBeNull();
});

test("the wrong-way notification names the next stop of the right direction", async () => {
  const { adapters } = await renderArmedApp();

  await emitWrongWayFixes(adapters);

  expect(adapters.notifications.delivered).toMatchObject([
    { body: expect.stringContaining("toward City Hall (시청)") },
  ]);
});

test("the line list opens on the mode of the latest ride", async () => {
  await renderApp({ url: "/alarm", arrange: () => addRecentRide({ ...RIDE, mode: "bus" }) });

  expect(await screen.findByRole("radio", { name: "Bus" })).toBeChecked();
});

test("a language change renames the stops of a recent ride", async () => {
  await renderRecentRide();

  await changeLanguage("ko");

  expect(await screen.findByText(i18n.t("alarm.from", { stop: "을지로입구" }))).toBeOnTheScreen();
});

test("a language change renames the destination of the running alarm", async () => {
  await renderArmedApp();

  await changeLanguage("ko");

  expect(await screen.findByText(i18n.t("alarm.to", { stop: "홍대입구" }))).toBeOnTheScreen();
});

test.each([
  ["text and stop name", true, "홍대입구"],
  ["text, offline", false, "Hongik Univ.(홍대입구)"],
])("a language change updates a scheduled alert's %s", async (_name, isOnline, stop) => {
  const { adapters } = await renderArmedApp({ isOnline });
  await pressControl("I’m on board");
  const schedule = jest.spyOn(adapters.notifications, "schedule");

  await changeLanguage("ko");

  expect(schedule.mock.lastCall[0].body).toBe(
    i18n.t("alarm.alerts.estimated", { lng: "ko", stop }),
  );
});

test("the alarm resumes tracking after a restart", async () => {
  const { adapters } = await renderArmedApp();
  await act(() => adapters.rideTracking.emitFix(RIDE.stops[1]));
  adapters.rideTracking.isTracking = false;

  await restartApp(adapters, { url: "/help" });

  expect(await screen.findByText("5 stops to Hongik Univ.")).toBeOnTheScreen();
  expect(adapters.rideTracking.isTracking).toBe(true);
});

test("pressing a notification opens the alarm", async () => {
  const { adapters } = await renderArmedApp({ url: "/help" });
  await screen.findByText("6 stops to Hongik Univ.");

  act(() => adapters.notifications.pressNotification());

  expect(await screen.findByRole("heading", { name: "6 stops" })).toBeOnTheScreen();
});

test("the test alert presents a notification", async () => {
  const { adapters } = await renderApp({ url: "/alarm" });

  await pressControl("Alarm options");
  await pressControl(/Send a test alert/);

  expect(adapters.notifications.delivered).toMatchObject([{ title: "Stop alarm" }]);
});

test("the exact-alarm setting is offered until it has been opened", async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.openExactAlarmSettings = jest.fn(async () => {});
  await renderArmedApp({ adapters });

  await pressControl("Allow on-time alerts");

  expect(adapters.notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Allow on-time alerts")).toBeNull();
});

test("a launch from a notification opens the alarm", async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.subscribeToPresses = (listener) => {
    listener();
    return () => {};
  };

  const { getPathname } = await renderArmedApp({ url: "/", adapters });

  expect(getPathname()).toBe("/alarm");
});

test("a bus search without results says that not every bus is listed", async () => {
  await renderApp({ url: "/alarm" });

  await pressControl("Bus", "radio");

  expect(await screen.findByText(/Not every bus is listed/)).toBeOnTheScreen();
});

describe("while the keyboard is visible", () => {
  const emitKeyboardEvent = (eventName) =>
    act(() =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300, screenY: 500 } }),
    );

  afterEach(() => emitKeyboardEvent("keyboardDidHide"));

  test("the recent rides are hidden, so that the lines fit above it", async () => {
    await renderRecentRide();
    await screen.findByText("Recent rides");

    emitKeyboardEvent("keyboardDidShow");

    expect(screen.queryByText("Recent rides")).toBeNull();
  });

  test("the stop fields are hidden, so that the stops fit above it", async () => {
    await renderAtFirstStop("/alarm/stops?routeId=seoul-line-2");
    await screen.findByText("Get on at");

    emitKeyboardEvent("keyboardDidShow");

    expect(screen.queryByText("Get on at")).toBeNull();
  });
});
