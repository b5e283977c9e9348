import { render, screen } from "@testing-library/react-native";
import { BuildAnswer } from "@/components/hangul/build-answer";
import { initializeI18n } from "@/lib/i18n";

beforeAll(() => initializeI18n("en"));

test("the syllable diagram has a slot for a final letter that is not yet selected", async () => {
  const question = {
    expectedParts: { initial: "ㅇ", vowel: "ㅜ", final: "ㄹ" },
    slots: [{ position: "final", options: ["ㄴ", "ㄹ"] }],
  };
  await render(<BuildAnswer question={question} onAnswer={jest.fn()} />);
  expect(screen.getAllByTestId("syllable-slot", { includeHiddenElements: true })).toHaveLength(3);
});
