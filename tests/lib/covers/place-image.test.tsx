import { act, render, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { PlaceImage } from "@/components/places/place-image";
import { getRegionCover } from "@/lib/covers/cover-art";

const art = getRegionCover("seoul");

function renderLoadedPhoto() {
  jest.useFakeTimers();
  render(<PlaceImage art={art} photoUrl="https://photos.example/first.jpg" />);
  act(() => screen.UNSAFE_getByType(Image).props.onLoad());
}

function isCoverTransparent() {
  return screen
    .UNSAFE_getAllByType(View)
    .some((view) => StyleSheet.flatten(view.props.style)?.opacity === 0);
}

test("the cover stays while the photo fades in", () => {
  renderLoadedPhoto();

  expect(isCoverTransparent()).toBe(false);
});

test("the cover is hidden once the photo is opaque", () => {
  renderLoadedPhoto();

  act(() => jest.advanceTimersByTime(1000));

  expect(isCoverTransparent()).toBe(true);
});

test("a recycled row shows its cover until the next photo loads", () => {
  renderLoadedPhoto();
  act(() => jest.advanceTimersByTime(1000));

  screen.rerender(<PlaceImage art={art} photoUrl="https://photos.example/second.jpg" />);

  expect(isCoverTransparent()).toBe(false);
});
