import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { SIGNATURE_ROUTES } from "@/dev/api/fixtures/collections";
import { PALACE, TOWER } from "@/dev/api/fixtures/places";
import { createDateRange } from "@/lib/plans/date-range";
import { changeDates } from "@/lib/trips/edit-days";
import { updatePreferences } from "@/stores/preferences";
import { replica } from "@/stores/sync-replica";
import { useTripDraftStore } from "@/stores/trip-draft";
import { saveTrip } from "@/stores/trips";
import { arrangeSession, completeSignIn } from "@/tests/support/account";
import {
  getStopLabels,
  renderDraft,
  selectStopOption,
  selectTripOption,
} from "@/tests/support/itinerary";
import { advanceTime, pressControl, renderApp, restartApp } from "@/tests/support/render-app";
import { createSampleTrip, getPlaceIdsByDay } from "@/tests/support/trips";

const SYNC_DURATION_MS = 5_000;

const getUploads = ({ http }) =>
  http.getRequests("put", "/trips/{trip_id}").map(({ body }) => body);

function applySyncedTrips(trips) {
  act(() => replica.collections.get("trips").applyRemoteChanges(trips));
}

/** Starts signed in on the Trips tab, with a trip that another device saved. */
async function renderSyncedTrip() {
  const trip = createSampleTrip();
  const { adapters } = await renderApp({ url: "/trips", arrange: arrangeSession });
  applySyncedTrips({ [trip.id]: trip });
  await advanceTime(100);
  return { adapters, trip };
}

test("without trips the tab leads to the plan form", async () => {
  const { getPathname } = await renderApp({ url: "/trips" });

  await pressControl("Plan a trip");

  expect(getPathname()).toBe("/plan/new");
});

test("the tab groups the draft, upcoming trips and past trips", async () => {
  const savedTrips = ["2027-01-05", "2027-03-20"].map((date) =>
    changeDates(createSampleTrip(), createDateRange(date, 2)),
  );
  await renderDraft({ url: "/trips", arrange: () => savedTrips.map(saveTrip) });

  const texts = screen.getAllByText(
    /^(Not saved yet|Upcoming|Past trips|Today: Day 1|In \d+ days)$/,
  );

  expect(texts.map(({ props }) => props.children)).toEqual([
    "Not saved yet",
    "Today: Day 1",
    "Upcoming",
    "In 10 days",
    "Past trips",
  ]);
});

test("a guest's edited draft survives a restart", async () => {
  const { adapters, trip } = await renderDraft();
  await selectStopOption("Sample Tower", "Remove stop");

  await restartApp(adapters, { url: `/trips/${trip.id}`, isOnline: false });

  expect(getStopLabels()).toEqual(["10:00 Gyeongbokgung Palace", "12:00 Sample Market"]);
});

test("Save trip uploads a guest's draft after sign-in", async () => {
  const { adapters, trip } = await renderDraft();

  await pressControl("Save trip");
  await completeSignIn();
  await advanceTime(SYNC_DURATION_MS);

  expect(getUploads(adapters)).toEqual([trip]);
  expect(screen.queryByText("Save trip")).toBeNull();
});

test("pull to refresh downloads the account's changes", async () => {
  const { adapters } = await renderSyncedTrip();
  await advanceTime(SYNC_DURATION_MS);
  const countDownloads = () => adapters.http.getRequests("get", "/sync/changes").length;
  const initialCount = countDownloads();

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime(SYNC_DURATION_MS);

  expect(countDownloads()).toBe(initialCount + 1);
});

test("opening a saved trip uploads nothing", async () => {
  const { adapters } = await renderSyncedTrip();

  await pressControl(/2 days in Seoul/);
  await advanceTime(SYNC_DURATION_MS);

  expect(screen.getByText("30 min travel")).toBeOnTheScreen();
  expect(getUploads(adapters)).toEqual([]);
});

test("an edit of a saved trip is uploaded", async () => {
  const { adapters } = await renderSyncedTrip();
  await pressControl(/2 days in Seoul/);

  await selectStopOption("Sample Market", "Remove stop");
  await advanceTime(SYNC_DURATION_MS);

  expect(getPlaceIdsByDay(getUploads(adapters)[0])[0]).toEqual([PALACE.id, TOWER.id]);
});

test("a synced trip that was never opened shows its taxi cards offline", async () => {
  const { adapters, trip } = await renderSyncedTrip();
  await restartApp(adapters, { url: `/trips/${trip.id}`, isOnline: false });

  await selectStopOption("Gyeongbokgung Palace", "Taxi card");

  expect(await screen.findByText(PALACE.dropOff)).toBeOnTheScreen();
});

test("a saved trip follows a language change offline", async () => {
  const { adapters, trip } = await renderSyncedTrip();

  await restartApp(adapters, {
    url: `/trips/${trip.id}`,
    isOnline: false,
    preferences: { language: "fr" },
  });

  expect(screen.getByText("Palais Gyeongbokgung")).toBeOnTheScreen();
});

test("the line names of a saved trip follow a language change offline", async () => {
  const { adapters, trip } = await renderSyncedTrip();
  await restartApp(adapters, { url: `/trips/${trip.id}`, isOnline: false });

  await act(async () => updatePreferences({ language: "fr" }));

  expect(await screen.findByLabelText(/Ligne Exemple/)).toBeOnTheScreen();
});

test("an open trip that another device deletes becomes a message", async () => {
  const { trip } = await renderSyncedTrip();
  await pressControl(/2 days in Seoul/);

  applySyncedTrips({ [trip.id]: null });

  expect(screen.getByText("This trip isn’t here")).toBeOnTheScreen();
});

test("Undo restores a deleted trip", async () => {
  await renderSyncedTrip();
  await pressControl(/2 days in Seoul/);
  await selectTripOption("Delete trip");
  expect(await screen.findByText("Where to?")).toBeOnTheScreen();

  await pressControl("Undo");

  expect(screen.getByText("2 days in Seoul")).toBeOnTheScreen();
});

test("Place Detail starts a trip when there is none", async () => {
  await renderApp({ url: `/places/${PALACE.id}` });

  await pressControl("Add to a trip");

  expect(getStopLabels()).toEqual(["10:00 Gyeongbokgung Palace"]);
});

test("Place Detail adds its place to the selected day", async () => {
  await renderDraft({ url: `/places/${TOWER.id}` });

  await pressControl("Add to a trip");
  await pressControl("Add to Day 2");

  expect(getPlaceIdsByDay(useTripDraftStore.getState().draft.trip)[1]).toContain(TOWER.id);
});

test("a signature route becomes a draft with its stops in order", async () => {
  const [route] = SIGNATURE_ROUTES;
  await renderApp({ url: `/routes/${route.id}` });

  await pressControl("Use as my trip");

  expect(getStopLabels()).toEqual(route.places.map(({ name }) => expect.stringContaining(name)));
});
