import { isHiddenFromAccessibility, render, screen } from "@testing-library/react-native";
import Svg, { LinearGradient } from "react-native-svg";
import { Cover } from "@/components/covers/cover";
import { StatePicture } from "@/components/covers/state-picture";
import { getRegionCover } from "@/lib/covers/cover-art";
import { COVER_PALETTES } from "@/lib/covers/palettes";

const art = getRegionCover("seoul");

test.each([
  ["Cover", <Cover key="cover" art={art} />],
  ["StatePicture", <StatePicture key="picture" name="offline" color="teal" softColor="white" />],
])("%s is hidden from screen readers", (_name, element) => {
  render(element);

  expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
});

test("two covers use distinct gradient ids", () => {
  render(
    <>
      <Cover art={art} />
      <Cover art={art} />
    </>,
  );

  const gradientIds = screen.UNSAFE_getAllByType(LinearGradient).map((node) => node.props.id);

  expect(new Set(gradientIds).size).toBe(2);
});

test("a cover rerenders when its palette changes", () => {
  render(<Cover art={art} />);

  screen.rerender(<Cover art={{ ...art, palette: "night" }} />);

  expect(screen.UNSAFE_getByType(LinearGradient).props.children[0].props.stopColor).toBe(
    COVER_PALETTES.night.skyTop,
  );
});
