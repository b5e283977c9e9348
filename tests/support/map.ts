import { fireEvent, screen } from "@testing-library/react-native";

export const MAP_SIZE = { width: 390, height: 844 };

/** Sends the layout event without which a map does not mount. */
export async function layOutMap() {
  fireEvent(await screen.findByTestId("map-frame"), "layout", {
    nativeEvent: { layout: MAP_SIZE },
  });
}
