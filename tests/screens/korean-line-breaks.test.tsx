import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { KoreanText, Text } from "@/components/ui/text";

const IS_ANDROID = Platform.OS === "android";

function renderWithLineCount(element, lineCount) {
  render(element);
  fireEvent(screen.root, "textLayout", { nativeEvent: { lines: Array(lineCount).fill({}) } });
}

test("Korean that wraps forbids line breaks inside its words", () => {
  renderWithLineCount(<KoreanText>땅콩 빼고</KoreanText>, 2);

  if (IS_ANDROID) expect(screen.root).toHaveTextContent("땅\u2060콩 빼\u2060고");
  else expect(screen.root).toHaveProp("lineBreakStrategyIOS", "hangul-word");
});

test("a nested Korean name gets word joiners on Android only", () => {
  renderWithLineCount(
    <Text>
      Seoul <KoreanText>(서울)</KoreanText>
    </Text>,
    2,
  );

  expect(screen.root).toHaveTextContent(IS_ANDROID ? "Seoul (서\u2060울)" : "Seoul (서울)");
});

test("a screen reader gets wrapped Korean without word joiners", () => {
  renderWithLineCount(<KoreanText>땅콩 빼고</KoreanText>, 2);

  expect(screen.root).toHaveAccessibleName("땅콩 빼고");
});

test("Korean on one line has no word joiners", () => {
  renderWithLineCount(<KoreanText>땅콩 빼고</KoreanText>, 1);

  expect(screen.root).toHaveTextContent("땅콩 빼고");
});

test("selectable Korean has no word joiners", () => {
  renderWithLineCount(<KoreanText selectable>땅콩 빼고</KoreanText>, 2);

  expect(screen.root).toHaveTextContent("땅콩 빼고");
});
