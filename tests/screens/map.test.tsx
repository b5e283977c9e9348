import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { createErrorResponse, defineRoute } from "@/dev/api/define-route";
import { PALACE_POINT } from "@/dev/api/fixtures/geo";
import { BEACH, MARKET, PALACE, TOWER } from "@/dev/api/fixtures/places";
import { getMarkerBox } from "@/lib/map/marker-layout";
import { projectToScreen, unprojectFromScreen } from "@/lib/map/projection";
import { updatePreferences } from "@/stores/preferences";
import { layOutMap, MAP_SIZE } from "@/tests/support/map";
import { pressControl, renderApp } from "@/tests/support/render-app";

const POSITION = { lat: 37.58, lng: 126.98 };

async function renderMap(options = {}) {
  const app = await renderApp({ url: "/map", ...options });
  await layOutMap();
  return { ...app, getSurface: app.adapters.map.getSurfaceProps };
}

async function longPressMap(options = {}) {
  const app = await renderMap(options);
  act(() => app.getSurface().onLongPress(POSITION));
  return app;
}

function replyWithPoint(overrides) {
  return defineRoute("get", "/geo/nearest", () => ({ ...PALACE_POINT, ...overrides }));
}

describe("markers", () => {
  test("places in the region are labeled", async () => {
    await renderMap();

    expect(await screen.findByText(PALACE.name)).toBeOnTheScreen();
    expect(screen.queryByText(BEACH.name)).toBeNull();
  });

  test("a marker opens a preview that leads to the place", async () => {
    const { getPathname } = await renderMap();

    await pressControl(PALACE.name);
    await pressControl(/경복궁/);

    expect(getPathname()).toBe(`/places/${PALACE.id}`);
  });

  test("a link with placeId opens that place's preview", async () => {
    await renderMap({ url: `/map?placeId=${BEACH.id}` });

    expect(await screen.findByRole("button", { name: /예시해변/ })).toBeOnTheScreen();
  });

  test("the selected marker and its label move above the preview", async () => {
    const { getSurface } = await renderMap({ url: `/map?placeId=${BEACH.id}` });
    const layout = { x: 12, y: 60, width: 366, height: 200 };

    fireEvent(screen.getByTestId("map-uncovered-area"), "layout", { nativeEvent: { layout } });

    const viewport = { camera: getSurface().initialCamera, size: MAP_SIZE };
    const { y, height } = getMarkerBox(BEACH, { text: BEACH.name }, viewport);
    expect(y + height).toBeCloseTo(layout.y + layout.height);
  });

  if (Platform.OS === "android")
    test("the back button closes the preview", async () => {
      const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
      await renderMap();
      await pressControl(PALACE.name);
      await screen.findByRole("button", { name: "Directions" });

      act(() => void addListenerSpy.mock.lastCall[1]());

      expect(screen.queryByRole("button", { name: "Directions" })).toBeNull();
    });

  test("a cluster zooms in on its places", async () => {
    const { getSurface } = await renderMap();
    act(() => getSurface().onCameraChange({ ...POSITION, zoom: 8 }));

    await pressControl(/and 2 more places/);

    expect(screen.getByRole("button", { name: TOWER.name })).toBeOnTheScreen();
  });

  test("places at one position are offered as a list", async () => {
    const items = [PALACE, MARKET].map((place) => ({ ...place, ...POSITION, popularity: 50 }));
    await renderMap({
      routes: [defineRoute("get", "/places/markers", () => ({ items, totalCount: 2 }))],
    });

    await pressControl(/and 1 more place/);

    expect(screen.getByRole("button", { name: /예시시장/ })).toBeOnTheScreen();
  });

  test("a category filter hides other categories", async () => {
    const { getSurface } = await renderMap();

    await pressControl("Category");
    await pressControl("Market", "radio");

    expect(getSurface().markers.map((marker) => marker.accessibilityLabel)).toEqual([MARKET.name]);
  });

  test("a category with no place in view moves the camera to the nearest", async () => {
    await renderMap();

    await pressControl("Category");
    await pressControl("Beach", "radio");

    expect(screen.getByText(BEACH.name)).toBeOnTheScreen();
  });

  test("a language change renames the markers at once", async () => {
    const route = defineRoute("get", "/places/markers", ({ query }) => ({
      items: [{ ...PALACE, name: PALACE.names[query.get("lang")], popularity: 90 }],
      totalCount: 1,
    }));
    await renderMap({ routes: [route] });

    await act(async () => updatePreferences({ language: "fr" }));
    await layOutMap();

    expect(await screen.findByText(PALACE.names.fr)).toBeOnTheScreen();
  });

  test("a theme change gives every marker a new key", async () => {
    const { getSurface } = await renderMap();
    const previousKeys = getSurface().markers.map(({ key }) => key);

    await act(async () => updatePreferences({ colorTheme: "indigo" }));

    expect(getSurface().markers.map(({ key }) => previousKeys.includes(key))).toEqual([
      false,
      false,
      false,
    ]);
  });
});

describe("long press", () => {
  test("acceptance check 4: the sheet shows the name, address and type in French", async () => {
    await longPressMap({ preferences: { language: "fr" } });

    expect(await screen.findByRole("heading", { name: "Palais Gyeongbokgung" })).toBeOnTheScreen();
    expect(screen.getByText("161 Sajik-ro, arrondissement de Jongno, Séoul")).toBeOnTheScreen();
    expect(screen.getByText("Palais")).toBeOnTheScreen();
  });

  test("the Korean name, address and type are shown too", async () => {
    await longPressMap();

    for (const text of [PALACE.nameKo, PALACE.addressKo, PALACE_POINT.typeKo])
      expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test("a nearby subject is shown with its distance", async () => {
    await longPressMap({ routes: [replyWithPoint({ isNear: true, distanceMeters: 338 })] });

    expect(await screen.findByText(/^Near Gyeongbokgung Palace, 340\sm$/)).toBeOnTheScreen();
  });

  test("a pin under the sheet moves above it", async () => {
    const { getSurface } = await renderMap();
    const getViewport = () => ({ camera: getSurface().initialCamera, size: MAP_SIZE });
    const position = unprojectFromScreen({ x: 200, y: 700 }, getViewport());

    act(() => getSurface().onLongPress(position));

    expect(projectToScreen(position, getViewport()).y).toBeLessThan(MAP_SIZE.height / 2);
  });

  test("directions lead to the pressed point", async () => {
    const { adapters } = await longPressMap();

    await pressControl("Directions");

    expect(adapters.links.openedUrls).toEqual([
      expect.stringContaining("dlat=37.580000&dlng=126.980000"),
    ]);
  });

  test.each([
    ["sea", /in the water/],
    ["abroad", /South Korea only/],
  ])("kind=%s is explained and has no directions", async (kind, message) => {
    await longPressMap({ routes: [replyWithPoint({ kind })] });

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Directions" })).toBeNull();
  });

  test("a failed lookup succeeds on Retry", async () => {
    const failingRoute = defineRoute("get", "/geo/nearest", () =>
      createErrorResponse(429, "rate_limited"),
    );
    const { adapters } = await longPressMap({ routes: [failingRoute] });
    await screen.findByRole("button", { name: "Retry" });
    adapters.http.overrideRoute(replyWithPoint({}));

    await pressControl("Retry");

    expect(await screen.findByText(PALACE.address)).toBeOnTheScreen();
  });
});

describe("my location", () => {
  test("the camera moves to the device's position", async () => {
    const { adapters, getSurface } = await renderMap();
    adapters.location.setPosition(POSITION);

    await pressControl("My location");

    expect(getSurface()).toMatchObject({ initialCamera: POSITION, userPosition: POSITION });
  });

  test("a denied permission offers the settings", async () => {
    const { adapters } = await renderMap();

    await pressControl("My location");
    await pressControl("Open Settings");

    expect(adapters.links.settingsOpenCount).toBe(1);
  });

  test("a missing fix is reported", async () => {
    await renderMap({ arrange: ({ location }) => location.setPosition(null) });

    await pressControl("My location");

    expect(await screen.findByText(/Couldn’t find your location/)).toBeOnTheScreen();
  });
});

test("going offline replaces the map with an error and Retry", async () => {
  const { adapters } = await renderMap();

  act(() => adapters.connectivity.setOnline(false));

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByText(PALACE.name)).toBeNull();
});

test("a build without a map lists the places", async () => {
  await renderApp({
    url: "/map",
    arrange: ({ map }) => Object.assign(map, { isAvailable: false }),
  });

  expect(await screen.findByText(PALACE.name)).toBeOnTheScreen();
  expect(screen.queryByTestId("map-frame")).toBeNull();
});
