import { getMarkerBox, getPinBox, layOutLabels, MAX_LABEL_COUNT } from "@/lib/map/marker-layout";
import { unprojectFromScreen } from "@/lib/map/projection";

const VIEWPORT = {
  camera: { lat: 37.57, lng: 126.99, zoom: 14 },
  size: { width: 390, height: 844 },
};

function buildPosition(x, y, name = "Gwangjang Market") {
  return { name, ...unprojectFromScreen({ x, y }, VIEWPORT) };
}

function getLabelSides(positions) {
  return layOutLabels(positions, VIEWPORT).map(
    (label) => label && (label.isAbovePin ? "above" : "below"),
  );
}

test("labels stop at the cap even when more would fit", () => {
  const grid = Array.from({ length: 24 }, (_, index) =>
    buildPosition(65 + (index % 3) * 130, 40 + Math.floor(index / 3) * 100, "Namsan"),
  );

  expect(layOutLabels(grid, VIEWPORT).filter(Boolean)).toHaveLength(MAX_LABEL_COUNT);
});

test("a label that would collide moves above its pin", () => {
  expect(getLabelSides([buildPosition(100, 300), buildPosition(160, 300)])).toEqual([
    "below",
    "above",
  ]);
});

test("a label with no room on either side is omitted", () => {
  const positions = [100, 200, 150].map((x) => buildPosition(x, 300));

  expect(getLabelSides(positions)).toEqual(["below", "above", null]);
});

test("two short labels fit side by side", () => {
  const positions = [100, 170].map((x) => buildPosition(x, 300, "경복궁"));

  expect(getLabelSides(positions)).toEqual(["below", "below"]);
});

test("a label that the map's edge would cut is omitted", () => {
  expect(getLabelSides([buildPosition(20, 300)])).toEqual([null]);
});

test("a label above its pin leaves the pin on its position", () => {
  const position = buildPosition(200, 300);
  const pin = getPinBox(position, VIEWPORT);

  const marker = getMarkerBox(position, { text: position.name, isAbovePin: true }, VIEWPORT);

  expect(marker.y + marker.height).toBeCloseTo(pin.y + pin.height);
});
