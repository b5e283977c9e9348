import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { ToastHost } from "@/components/shell/toast-host";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { initializeI18n } from "@/lib/i18n";
import { showToast } from "@/stores/toast";

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function Page({ isOpen = true }) {
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet isOpen={isOpen} title="Dates" footer={<Text>Save</Text>} onClose={jest.fn()}>
        <Text>Calendar</Text>
      </Sheet>
      <ToastHost />
    </SafeAreaInsetsContext>
  );
}

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));
}

const getScrollView = () => screen.UNSAFE_getByType(ScrollView);
const getToastStyle = () =>
  screen.UNSAFE_getByType(ToastHost).findByType("View").props.jestInlineStyle;

beforeEach(() => initializeI18n("en"));
afterEach(() => emitKeyboardEvent("keyboardDidHide"));

test.each(["Dates", "Save"])("%s stays outside of the scrolling content", (text) => {
  render(<Page />);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(within(getScrollView()).queryByText(text)).toBeNull();
});

test.each([
  ["Dates", "paddingTop"],
  ["Save", "paddingBottom"],
])("the measured height of %s becomes the content's %s", (text, property) => {
  render(<Page />);

  fireEvent(screen.getByText(text), "layout", { nativeEvent: { layout: { height: 123 } } });

  expect(getScrollView().props.contentContainerStyle[property]).toBe(123);
});

test("the footer scrolls with the content while the keyboard is visible", () => {
  render(<Page />);

  emitKeyboardEvent("keyboardDidShow");

  expect(within(getScrollView()).getByText("Save")).toBeOnTheScreen();
});

test("opening a sheet dismisses the current toast", () => {
  render(<Page isOpen={false} />);
  act(() => showToast({ message: "Copied" }));

  screen.rerender(<Page />);

  expect(screen.queryByText("Copied", { includeHiddenElements: true })).toBeNull();
});

test("a toast appears at the top while a sheet is expanded", () => {
  render(<Page />);
  fireEvent(screen.getByText("Calendar"), "change", 0);

  act(() => showToast({ message: "Copied" }));

  expect(getToastStyle()).toHaveProperty("top");
});

test("a toast appears at the top while the keyboard is visible", () => {
  render(<Page isOpen={false} />);
  emitKeyboardEvent("keyboardDidShow");

  act(() => showToast({ message: "Copied" }));

  expect(getToastStyle()).toHaveProperty("top");
});
