import { screen } from "@testing-library/react-native";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { THEMES } from "@/dev/api/fixtures/collections";
import { MARKET, PALACE, TOWER } from "@/dev/api/fixtures/places";
import { useTripDraftStore } from "@/stores/trip-draft";
import { pressControl, renderApp, restartApp } from "@/tests/support/render-app";

function listTexts(elements) {
  return elements.map((element) => element.props.children);
}

test("Home shows bundled collections on a first launch without a connection", async () => {
  await renderApp({ isOnline: false });

  for (const title of ["Cherry blossoms", "Vincenzo", "Royal Seoul"])
    expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("Home leaves out the themes of other seasons", async () => {
  await renderApp();

  const titles = await screen.findAllByText(/^Sample (snow|classics|blossoms)$/);

  expect(listTexts(titles)).toEqual(["Sample blossoms", "Sample classics"]);
});

test("the theme list starts with the current season", async () => {
  await renderApp({ url: "/collections" });
  await screen.findByText("Sample snow");

  expect(listTexts(screen.getAllByText(/^(Best in|Good all)/))).toEqual([
    "Best in spring",
    "Good all year",
    "Best in winter",
  ]);
});

test("the route list starts with the selected region", async () => {
  await renderApp({ url: "/routes", preferences: { region: "gangneung" } });

  expect(listTexts(await screen.findAllByText(/^Sample \w+ route$/))).toEqual([
    "Sample coast route",
    "Sample downtown route",
  ]);
});

test("an empty list offers Explore", async () => {
  const routes = [defineRoute("get", "/themes", () => ({ items: [], totalCount: 0 }))];
  const { getPathname } = await renderApp({ url: "/collections/tv-trips", routes });

  await pressControl("Explore places");

  expect(getPathname()).toBe("/explore");
});

test("a TV trip says what was filmed at a location", async () => {
  await renderApp({ url: "/collections/tv-trips" });

  await pressControl(/Sample drama/);

  expect(await screen.findByText("The finale.")).toBeOnTheScreen();
});

test("a route lists its stops in order", async () => {
  await renderApp({ url: "/routes/sample-downtown" });
  const expectedNames = [PALACE, MARKET, TOWER].map((place) => place.nameKo);

  const names = await screen.findAllByText(new RegExp(expectedNames.join("|")));

  expect(listTexts(names)).toEqual(expectedNames);
});

test("a theme that was opened before opens offline after a restart", async () => {
  const url = "/collections/sample-blossoms";
  const { adapters } = await renderApp({ url });
  await screen.findByText(TOWER.name);

  await restartApp(adapters, { url, isOnline: false });

  expect(await screen.findByText(TOWER.name)).toBeOnTheScreen();
});

test("Retry loads a theme after an error", async () => {
  const handleRequest = jest.fn(() => createErrorResponse(429, "rate_limited"));
  await renderApp({
    url: "/collections/sample-snow",
    routes: [defineRoute("get", "/themes/{theme_id}", handleRequest)],
  });
  await screen.findByRole("button", { name: "Retry" });
  handleRequest.mockReturnValue(THEMES[0]);

  await pressControl("Retry");

  expect(await screen.findByText(TOWER.name)).toBeOnTheScreen();
});

test("an unknown route shows the not-found screen", async () => {
  await renderApp({ url: "/routes/missing" });

  expect(await screen.findByText("We can’t find that")).toBeOnTheScreen();
});

test("a route becomes a trip with the same stops", async () => {
  await renderApp({ url: "/routes/sample-downtown" });

  await pressControl("Use as my trip");

  const [day] = useTripDraftStore.getState().draft.trip.days;
  expect(day.stops.map((stop) => stop.placeId)).toEqual([PALACE.id, MARKET.id, TOWER.id]);
});
