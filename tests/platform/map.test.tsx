import { act, fireEvent, render, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import { createRef } from "react";
import { Platform, Text } from "react-native";
import { nativeMap } from "@/lib/platform/native/map";
import { PAINT_DELAY_MS } from "@/lib/platform/native/map-marker";
import { MAP_SIZE } from "@/tests/support/map";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
}));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const CAMERA = { lat: 37.5, lng: 127, zoom: 13 };
const COORDINATE = { latitude: 37.5, longitude: 127 };
const MARKER = {
  key: "palace",
  position: CAMERA,
  accessibilityLabel: "Palace",
  size: { width: 100, height: 80 },
  anchorY: 20,
  zIndex: 1,
  content: <Text>Palace</Text>,
};

function buildSurface(props = {}) {
  return (
    <nativeMap.Surface
      size={MAP_SIZE}
      initialCamera={CAMERA}
      colorScheme="light"
      markers={[MARKER]}
      {...props}
    />
  );
}

function getProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

test("without a Google Maps key the map is unavailable on Android only", () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;

  expect(nativeMap.isAvailable).toBe(Platform.OS === "ios");
});

test("with a Google Maps key the map is available", () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = true;

  expect(nativeMap.isAvailable).toBe(true);
});

test("a marker is tracked only until its first layout has painted", () => {
  jest.useFakeTimers();
  render(buildSurface());
  act(() => jest.advanceTimersByTime(PAINT_DELAY_MS));
  expect(getProps("Marker").tracksViewChanges).toBe(true);

  fireEvent(screen.getByText("Palace"), "layout");
  act(() => jest.advanceTimersByTime(PAINT_DELAY_MS));

  expect(getProps("Marker").tracksViewChanges).toBe(false);
});

test("a marker's label is on its content", () => {
  render(buildSurface());

  expect(screen.getByRole("button", { name: "Palace" }).type).toBe("View");
});

test("inserting a marker remounts the following one on Android only", () => {
  render(buildSurface());
  const mountedMarker = screen.getByLabelText("Palace");
  const insertedMarker = { ...MARKER, key: "market", accessibilityLabel: "Market" };

  screen.rerender(buildSurface({ markers: [insertedMarker, MARKER] }));

  expect(screen.getByLabelText("Palace") !== mountedMarker).toBe(Platform.OS === "android");
});

test("unchanged markers stay mounted", () => {
  render(buildSurface());
  const mountedMarker = screen.getByLabelText("Palace");

  screen.rerender(buildSurface({ markers: [{ ...MARKER }] }));

  expect(screen.getByLabelText("Palace") === mountedMarker).toBe(true);
});

test("a marker's pin is anchored on its position for both map providers", () => {
  render(buildSurface());

  expect(getProps("Marker")).toMatchObject({
    coordinate: COORDINATE,
    anchor: { x: 0.5, y: 0.25 },
    centerOffset: { x: 0, y: 20 },
  });
});

test("the initial region is reported back as the initial camera", () => {
  const onCameraChange = jest.fn();
  render(buildSurface({ onCameraChange }));

  getProps("MapView").onRegionChangeComplete(getProps("MapView").initialRegion);

  expect(onCameraChange).toHaveBeenCalledWith({
    lat: expect.closeTo(37.5, 8),
    lng: expect.closeTo(127, 8),
    zoom: expect.closeTo(13, 8),
  });
});

test("moveCamera animates to the camera's region", () => {
  const ref = createRef();
  const animateToRegion = jest.fn();
  render(buildSurface({ ref }), { createNodeMock: () => ({ animateToRegion }) });

  ref.current.moveCamera({ lat: 35.1, lng: 129, zoom: 13 });

  expect(animateToRegion.mock.calls[0][0]).toMatchObject({
    latitude: expect.closeTo(35.1),
    longitude: 129,
  });
});

test.each(["onLongPress", "onPoiClick"])("%s reports the pressed coordinates", (eventName) => {
  const onLongPress = jest.fn();
  render(buildSurface({ onLongPress }));

  getProps("MapView")[eventName]({ nativeEvent: { coordinate: COORDINATE } });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 37.5, lng: 127 });
});

test("a press on a marker is not a press on the map", () => {
  const onPress = jest.fn();
  render(buildSurface({ onPress }));

  getProps("MapView").onPress({ nativeEvent: { action: "marker-press" } });

  expect(onPress).not.toHaveBeenCalled();
});

test("dark mode creates a new map view in the dark style", () => {
  render(buildSurface());
  const lightView = screen.UNSAFE_getByType("MapView");

  screen.rerender(buildSurface({ colorScheme: "dark" }));

  expect(screen.UNSAFE_getByType("MapView") === lightView).toBe(false);
  expect(getProps("MapView").userInterfaceStyle).toBe("dark");
});

test.each([
  [null, false],
  [CAMERA, true],
])("userPosition=%j sets showsUserLocation=%s", (userPosition, expected) => {
  render(buildSurface({ userPosition }));

  expect(getProps("MapView").showsUserLocation).toBe(expected);
});

test("a line is drawn through its points", () => {
  render(
    buildSurface({ line: { points: [CAMERA, { lat: 37.6, lng: 127 }], color: "teal", width: 4 } }),
  );

  expect(getProps("Polyline")).toMatchObject({
    coordinates: [COORDINATE, { latitude: 37.6, longitude: 127 }],
    strokeColor: "teal",
    strokeWidth: 4,
  });
});
