import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { BEACH } from "@/dev/api/fixtures/places";
import { routes as planRoutes } from "@/dev/api/routes/plans";
import { RETRY_INTERVAL_MS } from "@/hooks/useTripDetails";
import { addBookmark } from "@/stores/bookmarks";
import {
  getStopLabels,
  renderDraft,
  selectMarchDays,
  selectStopOption,
  selectTripOption,
} from "@/tests/support/itinerary";
import { advanceTime, enterText, pressControl } from "@/tests/support/render-app";

const PLANNED_STOPS = ["10:00 Gyeongbokgung Palace", "12:00 Sample Market", "13:15 Sample Tower"];

test("the menu reorders stops and recomputes their times", async () => {
  await renderDraft();

  await selectStopOption("Sample Market", "Move earlier");

  await screen.findByText("24 min travel");
  expect(getStopLabels()).toEqual([
    "10:00 Sample Market",
    "11:15 Gyeongbokgung Palace",
    "12:30 Sample Tower",
  ]);
});

test("the menu moves a stop to another day", async () => {
  await renderDraft();

  await selectStopOption("Sample Tower", "Move to Day 2");
  await pressControl(/^Day 2/, "tab");

  expect(getStopLabels()).toEqual(["10:00 Sample Beach", "11:15 Sample Tower"]);
});

test("Undo restores a removed stop", async () => {
  await renderDraft();
  await selectStopOption("Sample Market", "Remove stop");
  expect(getStopLabels()).toHaveLength(2);

  await pressControl("Undo");

  expect(getStopLabels()).toEqual(PLANNED_STOPS);
});

test("a longer visit delays the next stop", async () => {
  await renderDraft();

  await selectStopOption("Sample Market", "Longer visit");
  await pressControl("Close");

  expect(getStopLabels()).toContain("13:30 Sample Tower");
});

test("an earlier start moves the first stop", async () => {
  await renderDraft();

  await pressControl("Start 10:00");
  await pressControl("Start earlier");
  await pressControl("Done");

  expect(getStopLabels()).toContain("09:30 Gyeongbokgung Palace");
});

test("an offline edit shows an estimate until the connection returns", async () => {
  const { adapters } = await renderDraft({ isOnline: false });
  await selectStopOption("Sample Market", "Remove stop");
  expect(await screen.findByText("≈ 9 min")).toBeOnTheScreen();

  act(() => adapters.connectivity.setOnline(true));

  expect(await screen.findByText("12 min walk")).toBeOnTheScreen();
});

test("an estimate corrects itself after routing recovers", async () => {
  const failingRoute = defineRoute("post", "/plans/resolve", () =>
    createErrorResponse(429, "rate_limited"),
  );
  const { adapters } = await renderDraft({ routes: [failingRoute] });
  await selectStopOption("Sample Market", "Remove stop");
  await screen.findByText(/Times marked ≈ are estimates/);

  for (const route of planRoutes) adapters.http.overrideRoute(route);
  await advanceTime(RETRY_INTERVAL_MS);

  expect(await screen.findByText("12 min walk")).toBeOnTheScreen();
});

test("moving the trip to a Tuesday flags its closed stops", async () => {
  await renderDraft();

  await selectTripOption("Change dates");
  await selectMarchDays(16);
  await pressControl("Save");

  expect(await screen.findAllByText("Closed on this day")).toHaveLength(3);
  expect(screen.getByRole("tab", { name: /Day 1.*A stop is closed/ })).toBeOnTheScreen();
});

test("a shorter range warns about the stops that will move", async () => {
  await renderDraft();

  await selectTripOption("Change dates");
  await selectMarchDays(15, 15);

  expect(screen.getByText("1 stop will move to the last day.")).toBeOnTheScreen();
});

test("closing the dates sheet discards the selected range", async () => {
  await renderDraft();
  await selectTripOption("Change dates");
  await selectMarchDays(16);

  await pressControl("Close");
  await selectTripOption("Change dates");

  expect(screen.getByText("Wed, Mar 10 – Thu, Mar 11 · 2 days")).toBeOnTheScreen();
});

test("a day in progress marks the current stop", async () => {
  await renderDraft({ now: new Date("2027-03-10T12:30:00+09:00") });

  expect(screen.getByLabelText(/^12:00, Sample Market, Now,/)).toBeOnTheScreen();
});

test("a past day offers no indoor plan", async () => {
  await renderDraft({ now: new Date("2027-03-11T09:00:00+09:00") });

  await pressControl(/^Day 1/, "tab");

  expect(screen.queryByText("It’s raining")).toBeNull();
});

test("the picker flags an added place that is closed on that day", async () => {
  await renderDraft({ arrange: () => addBookmark(BEACH.id) });
  await selectTripOption("Change dates");
  await selectMarchDays(16);
  await pressControl("Save");
  await pressControl("Add a stop");
  await pressControl("Bookmarks", "checkbox");

  await pressControl(/Sample Beach/, "checkbox");

  expect(await screen.findByRole("checkbox", { name: /Closed on this day/ })).toBeOnTheScreen();
});

test("a bookmark can be added as a stop", async () => {
  await renderDraft({ arrange: () => addBookmark(BEACH.id) });

  await pressControl("Add a stop");
  await pressControl("Bookmarks", "checkbox");
  await pressControl(/Sample Beach/, "checkbox");
  await pressControl("Done");

  expect(getStopLabels()).toEqual([...PLANNED_STOPS, "14:30 Sample Beach"]);
});

test("a stop is swapped for a similar place", async () => {
  await renderDraft();

  await selectStopOption("Sample Market", "Swap for a similar place");
  await pressControl(/Sample Beach/);

  expect(getStopLabels()[1]).toMatch("Sample Beach");
});

test("Best order applies the server's order and reports the saving", async () => {
  await renderDraft();

  await pressControl("Best order");

  expect(await screen.findByText("Reordered: 6 min less travel")).toBeOnTheScreen();
  expect(getStopLabels()[0]).toBe("10:00 Sample Tower");
});

test("It's raining replaces the day with the indoor plan", async () => {
  await renderDraft();

  await pressControl("It’s raining");

  await screen.findByText("Re-planned with indoor stops");
  expect(getStopLabels()).toEqual(["10:00 Sample Beach"]);
});

test("a planner action that fails offline keeps the day", async () => {
  await renderDraft({ isOnline: false });

  await pressControl("It’s raining");

  expect(await screen.findByText(/^Check your internet and try again/)).toBeOnTheScreen();
  expect(getStopLabels()).toEqual(PLANNED_STOPS);
});

test("an added day is selected and empty", async () => {
  await renderDraft();

  await selectTripOption("Add a day");

  expect(screen.getByRole("tab", { name: /^Day 3/, selected: true })).toBeOnTheScreen();
  expect(screen.getByText("Nothing planned yet")).toBeOnTheScreen();
});

test("removing the selected last day shows the previous day", async () => {
  await renderDraft();
  await pressControl(/^Day 2/, "tab");

  await selectTripOption("Remove Day 2");

  expect(getStopLabels()).toEqual(PLANNED_STOPS);
});

test("a trip can be renamed", async () => {
  await renderDraft();

  await selectTripOption("Rename");
  await enterText("Trip name", " Mom & <me> ");
  await pressControl("Save");

  expect(screen.getByRole("heading", { name: "Mom & <me>" })).toBeOnTheScreen();
});

test("the shared text has times, Korean names, addresses and lines", async () => {
  const { adapters } = await renderDraft();

  await selectTripOption("Share as text");

  expect(adapters.links.sharedTexts[0].split("\n").slice(0, 6)).toEqual([
    "2 days in Seoul",
    "",
    "Day 1 · Wed, Mar 10",
    "10:00–11:00 Gyeongbokgung Palace (경복궁)",
    "  서울특별시 종로구 사직로 161",
    "  ↓ 18 min · Sample Line",
  ]);
});

test("the map shows the selected day", async () => {
  await renderDraft();
  await pressControl(/^Day 2/, "tab");

  await pressControl("Show this day on the map");

  expect(await screen.findByRole("button", { name: /^10:00–11:00/ })).toHaveTextContent(
    /Sample Beach/,
  );
});

test("Set alarm opens the alarm for the stop at which the ride ends", async () => {
  const { getPathname } = await renderDraft();

  await pressControl(/^Set alarm/);

  expect(getPathname()).toBe("/alarm/start");
  expect((await screen.findAllByText(/Market Gate/))[0]).toBeOnTheScreen();
});
