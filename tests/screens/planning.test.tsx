import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { ONE_DAY_PLAN, WALK } from "@/dev/api/fixtures/plans";
import { usePreferencesStore } from "@/stores/preferences";
import { useTripDraftStore } from "@/stores/trip-draft";
import { useTripsStore } from "@/stores/trips";
import { completeSignIn } from "@/tests/support/account";
import { getStopLabels, renderDraft, selectMarchDays } from "@/tests/support/itinerary";
import { advanceTime, pressControl, renderApp } from "@/tests/support/render-app";

const POSITION = { lat: 35.16, lng: 129.16 };
const REPLACE_TITLE = "You have an unsaved trip";

const getPlanRequests = ({ http }) => http.getRequests("post", "/plans").map(({ body }) => body);
const getDraftId = () => useTripDraftStore.getState().draft.trip.id;

test("one tap on Home opens today's timed plan without a permission prompt", async () => {
  const { adapters } = await renderApp();
  const requestPermission = jest.spyOn(adapters.location, "requestPermission");

  await pressControl("Plan my day from now");

  expect(await screen.findByText(/follows typical March weather/)).toBeOnTheScreen();
  expect(getStopLabels()).toEqual([
    "10:00 Gyeongbokgung Palace",
    "12:00 Sample Market",
    "13:15 Sample Tower",
  ]);
  expect(requestPermission).not.toHaveBeenCalled();
});

test("the location offer plans again from the user's position and its region", async () => {
  const { adapters } = await renderApp({ url: "/plan/today" });
  await screen.findByText("Uses your location for nearby stops");
  const days = [{ ...ONE_DAY_PLAN.days[0], routeFromStart: WALK }];
  adapters.http.overrideRoute(
    defineRoute("post", "/plans", () => ({ region: "busan", days, notes: [] })),
  );
  adapters.location.setPosition(POSITION);

  await pressControl(/Start from where I am/);

  expect(await screen.findByText("From your location")).toBeOnTheScreen();
  expect(getPlanRequests(adapters)[1]).toMatchObject({
    startPosition: POSITION,
    inferRegion: true,
  });
  expect(usePreferencesStore.getState().region).toBe("busan");
});

test("a denied location permission offers Settings", async () => {
  const { adapters } = await renderApp({ url: "/plan/today" });

  await pressControl(/Start from where I am/);
  await pressControl("Open Settings");

  expect(adapters.links.settingsOpenCount).toBe(1);
});

test("the location offer returns after Settings opens", async () => {
  await renderApp({ url: "/plan/today" });
  await pressControl(/Start from where I am/);

  await pressControl("Open Settings");

  expect(screen.getByText("Start from where I am")).toBeOnTheScreen();
});

test("Retry plans the day after the connection returns", async () => {
  const { adapters } = await renderApp({ url: "/plan/today", isOnline: false });
  await screen.findByText("No connection");
  act(() => adapters.connectivity.setOnline(true));

  await pressControl("Retry");

  expect(await screen.findByText("1 day in Seoul")).toBeOnTheScreen();
});

test("the form sends the selected region, dates, budget and pace", async () => {
  const { adapters } = await renderApp({ url: "/plan/new" });

  await pressControl(/^Region: Seoul/);
  await pressControl("Gangneung", "radio");
  await selectMarchDays(15, 17);
  await pressControl(/Low/, "radio");
  await pressControl(/Packed/, "radio");
  await pressControl("Plan my trip");

  await screen.findByText("Save trip");
  expect(getPlanRequests(adapters)).toMatchObject([
    {
      region: "gangneung",
      startDate: "2027-03-15",
      endDate: "2027-03-17",
      budget: "low",
      pace: "packed",
    },
  ]);
});

test("the form refuses eight days", async () => {
  const { adapters } = await renderApp({ url: "/plan/new" });

  await selectMarchDays(15, 22);
  await pressControl("Plan my trip");

  expect(await screen.findByText(/A plan can cover up to 7 days/)).toBeOnTheScreen();
  expect(getPlanRequests(adapters)).toEqual([]);
});

test("the form shows the server's field error in the user's language", async () => {
  const route = defineRoute("post", "/plans", () =>
    createErrorResponse(422, "no_open_places", "region"),
  );
  await renderApp({ url: "/plan/new", routes: [route], preferences: { language: "ko" } });

  await pressControl("일정 만들기");

  expect(await screen.findByText(/문을 여는 곳을 찾지 못했어요/)).toBeOnTheScreen();
});

test("Try another plan requests the next seed", async () => {
  const { adapters } = await renderDraft();

  await pressControl("Try another plan");

  expect(getPlanRequests(adapters)).toMatchObject([{ endDate: "2027-03-11", seed: 1 }]);
});

test("today's plan asks before it replaces an edited draft", async () => {
  const { adapters } = await renderDraft({
    url: "/plan/today",
    plan: ONE_DAY_PLAN,
    isEdited: true,
  });

  expect(await screen.findByText(REPLACE_TITLE)).toBeOnTheScreen();
  expect(getPlanRequests(adapters)).toEqual([]);
});

test("today's plan replaces an unedited one-day plan without asking", async () => {
  const { trip } = await renderDraft({ url: "/plan/today", plan: ONE_DAY_PLAN });

  await screen.findByText("Save trip");

  expect(getDraftId()).not.toBe(trip.id);
});

test("saving the draft first keeps both trips", async () => {
  const { trip } = await renderDraft({ url: "/plan/new", isEdited: true });

  await pressControl("Plan my trip");
  await pressControl("Save it and continue");
  await completeSignIn();

  await screen.findByText("Save trip");
  expect(useTripsStore.getState().trips).toEqual({ [trip.id]: trip });
  expect(getDraftId()).not.toBe(trip.id);
});

test("a failed plan keeps the draft that it was to replace", async () => {
  const { trip } = await renderDraft({ url: "/plan/new", isEdited: true, isOnline: false });

  await pressControl("Plan my trip");
  await pressControl("Replace it");

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(getDraftId()).toBe(trip.id);
});

test("a plan that arrives after the user has left is discarded", async () => {
  const route = defineRoute(
    "post",
    "/plans",
    () => new Promise((resolve) => setTimeout(resolve, 5_000, ONE_DAY_PLAN)),
  );
  const { getPathname } = await renderApp({ routes: [route] });
  await pressControl("Plan my day from now");

  await pressControl("Back");
  await advanceTime(5_000);

  expect(getPathname()).toBe("/");
  expect(useTripDraftStore.getState().draft).toBeNull();
});
