import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { TextField } from "@/components/ui/text-field";

beforeEach(() => jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear());

test("a field's error is announced to screen readers", () => {
  render(<TextField label="Email" error="Check your email address." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "Check your email address.",
  );
});

test("a field without an error announces nothing", () => {
  render(<TextField label="Email" />);

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
