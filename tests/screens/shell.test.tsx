import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
} from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { defineRoute } from "@/dev/api/define-route";
import { PALACE } from "@/dev/api/fixtures/places";
import { PALETTES } from "@/lib/color-theme/tokens";
import mongolianProfile from "@/locales/mn/profile.json";
import { advanceTime, pressControl, renderApp, restartApp } from "@/tests/support/render-app";

jest.mock("@/locales/mn/profile.json", () => {
  const strings = jest.requireActual("@/locales/mn/profile.json");
  delete strings.appearance;
  return strings;
});

/** Returns the `property` style values of `element` and its ancestors. */
function listInheritedStyles(element, property) {
  if (!element) return [];
  const value =
    typeof element.type === "string"
      ? StyleSheet.flatten(element.props.style)?.[property]
      : undefined;
  return [
    ...(value === undefined ? [] : [value]),
    ...listInheritedStyles(element.parent, property),
  ];
}

test("acceptance check 11: a string missing in Mongolian appears in English", async () => {
  await renderApp({ url: "/profile", preferences: { language: "mn" } });

  expect(await screen.findByText(mongolianProfile.settings)).toBeOnTheScreen();
  expect(screen.getByText("Appearance")).toBeOnTheScreen();
});

test("the selected language survives a restart", async () => {
  const { adapters } = await renderApp({ url: "/profile" });
  await pressControl(/^Language/);
  await pressControl("한국어", "radio");

  await restartApp(adapters);

  expect(await screen.findByText("지금부터 하루 계획하기")).toBeOnTheScreen();
});

test.each([
  ["Persimmon", PALETTES.persimmon.light.primary],
  ["Dark", PALETTES.celadon.dark.primary],
])("selecting %s recolors the mounted Home screen", async (optionName, expectedColor) => {
  setupAllComponents();
  registerCSS(".bg-primary { background-color: var(--primary); }");
  await renderApp();
  await pressControl("Profile", Platform.OS === "ios" ? "button" : "tab");

  await pressControl(optionName, "radio");
  await pressControl("Home", Platform.OS === "ios" ? "button" : "tab");

  const [color] = listInheritedStyles(screen.getByText("Plan my day from now"), "backgroundColor");
  expect(color).toBe(expectedColor);
});

test("the platform's back action closes an open sheet", async () => {
  const addListenerSpy = jest.spyOn(BackHandler, "addEventListener");
  await renderApp({ url: "/profile" });
  await pressControl(/^Language/);
  const goBack =
    Platform.OS === "android"
      ? addListenerSpy.mock.lastCall[1]
      : screen.UNSAFE_getByProps({ role: "dialog" }).props.onAccessibilityEscape;

  act(() => void goBack());

  expect(screen.queryByText("한국어")).not.toBeOnTheScreen();
});

test("an expanded sheet hides the screen behind it from screen readers", async () => {
  await renderApp({ url: "/profile" });
  await pressControl(/^Language/);

  fireEvent(screen.getByText("한국어"), "change", 0);

  expect(screen.queryByText("Appearance")).not.toBeOnTheScreen();
});

test("the keyboard shrinks the screen instead of covering it", async () => {
  await renderApp({ url: "/explore" });
  const [container] = screen
    .UNSAFE_getByType(KeyboardAvoidingView)
    .findAll((node) => node.type === "View");
  await act(() =>
    container.props.onLayout({
      persist() {},
      nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
    }),
  );

  const eventName = Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow";
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 544, height: 300 } }));
  await advanceTime(0);

  expect(listInheritedStyles(screen.getByLabelText("Search or ask"), "paddingBottom")).toContain(
    300,
  );
});

test("Retry on the error boundary reopens the app after a crash", async () => {
  const errorSpy = jest.spyOn(console, "error").mockImplementation(() => {});
  const malformedRoute = defineRoute("get", "/places", () => ({
    items: [PALACE],
    totalCount: 1,
    chips: [null],
  }));
  const { adapters } = await renderApp({ url: "/explore", routes: [malformedRoute] });
  await screen.findByText("Something went wrong");
  adapters.http.overrideRoute(
    defineRoute("get", "/places", () => ({ items: [PALACE], totalCount: 1, chips: [] })),
  );

  await pressControl("Retry");

  expect(await screen.findByText("Gyeongbokgung Palace")).toBeOnTheScreen();
  errorSpy.mockRestore();
});
