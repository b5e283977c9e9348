import { act, screen } from "@testing-library/react-native";
import { screen as routerScreen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { MARKET } from "@/dev/api/fixtures/places";
import { advanceTime, enterText, pressControl, renderApp } from "@/tests/support/render-app";

const OFFLINE_BANNER = "You’re offline. Check your internet.";

function replyWithPlaces(items, chips = []) {
  return defineRoute("get", "/places", () => ({ items, totalCount: items.length, chips }));
}

async function getLastQuery(adapters) {
  await advanceTime(300);
  await advanceTime(0);
  return Object.fromEntries(adapters.http.getRequests("get", "/places").at(-1).query);
}

test("a row shows the name, Korean name, region, open state and both ratings", async () => {
  await renderApp({ url: "/explore" });

  expect(await screen.findByRole("button", { name: /Gyeongbokgung/ })).toHaveTextContent(
    "Gyeongbokgung Palace경복궁 · SeoulOpen until 18:004.5(2)5/5",
  );
});

test("typed text is sent as the question", async () => {
  const { adapters } = await renderApp({ url: "/explore" });

  await enterText("Search or ask", " rainy day & tea ");

  expect(await getLastQuery(adapters)).toMatchObject({ q: "rainy day & tea", lang: "en" });
});

test("the selected filters are sent", async () => {
  const { adapters } = await renderApp({ url: "/explore" });

  await pressControl("All regions");
  await pressControl("Busan", "radio");
  await pressControl("Category");
  await pressControl("Beach", "radio");
  await pressControl("Open now", "checkbox");

  expect(await getLastQuery(adapters)).toMatchObject({
    region: "busan",
    category: "beach",
    openNow: "true",
  });
});

test("removing a chip asks the server to ignore it", async () => {
  const chip = {
    id: "region:busan",
    kind: "region",
    value: "busan",
    label: "Busan",
    isNegated: false,
  };
  const { adapters } = await renderApp({
    url: "/explore",
    routes: [replyWithPlaces([MARKET], [chip])],
  });

  await pressControl("Remove filter: Busan");

  expect(await getLastQuery(adapters)).toMatchObject({ ignore: "region:busan" });
});

test("a suggestion in the empty state starts that search", async () => {
  const { adapters } = await renderApp({ url: "/explore", routes: [replyWithPlaces([])] });

  await pressControl("Night views");

  expect(await getLastQuery(adapters)).toMatchObject({ q: "Night views" });
});

test("the map opens on the best match of a search", async () => {
  await renderApp({ url: "/explore", routes: [replyWithPlaces([MARKET])] });
  await enterText("Search or ask", "market");

  await pressControl("Map");

  expect(routerScreen.getPathnameWithParams()).toBe("/map?placeId=sample-market");
});

test("going offline shows the banner and the offline error", async () => {
  const { adapters } = await renderApp({ url: "/explore" });
  await screen.findByText("Sample Market");

  act(() => adapters.connectivity.setOnline(false));

  expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen();
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});

test("results load without a tap when the connection returns", async () => {
  const { adapters } = await renderApp({ url: "/explore", isOnline: false });
  await screen.findByText("No connection");

  act(() => adapters.connectivity.setOnline(true));

  expect(await screen.findByText("Sample Market")).toBeOnTheScreen();
});

test("Retry loads the results after a server error", async () => {
  const failingRoute = defineRoute("get", "/places", () =>
    createErrorResponse(503, "service_unavailable"),
  );
  const { adapters } = await renderApp({ url: "/explore", routes: [failingRoute] });
  await advanceTime(2000);
  adapters.http.overrideRoute(replyWithPlaces([MARKET]));

  await pressControl("Retry");

  expect(await screen.findByText("Sample Market")).toBeOnTheScreen();
});

test("pulling the list down reloads it", async () => {
  const { adapters } = await renderApp({ url: "/explore" });
  await screen.findByText("Sample Market");
  adapters.http.overrideRoute(replyWithPlaces([{ ...MARKET, name: "Renamed Market" }]));

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText("Renamed Market")).toBeOnTheScreen();
});
