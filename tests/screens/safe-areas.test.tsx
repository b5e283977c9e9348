import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Screen } from "@/components/ui/screen";

const INSETS = { top: 59, bottom: 34, left: 0, right: 0 };

function renderWithInsets(element) {
  render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

test("a screen starts below the status bar", () => {
  renderWithInsets(<Screen>{null}</Screen>);

  expect(screen.root).toHaveStyle({ paddingTop: 59 });
});

test("a bottom bar ends above the home indicator", () => {
  renderWithInsets(<BottomBar>{null}</BottomBar>);

  expect(screen.root).toHaveStyle({ paddingBottom: 34 + 12 });
});
