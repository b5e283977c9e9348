import fc from "fast-check";
import { fitCamera, KOREA_CAMERA, panIntoArea, STREET_ZOOM } from "@/lib/map/camera";
import { getPinBox, isInViewport } from "@/lib/map/marker-layout";
import { projectToScreen, unprojectFromScreen } from "@/lib/map/projection";

const SIZE = { width: 320, height: 200 };
const SEEDED = { seed: 7 };
const positions = fc.record({
  lat: fc.double({ min: 35, max: 38, noNaN: true }),
  lng: fc.double({ min: 126, max: 130, noNaN: true }),
});

test("a fitted camera shows every position", () => {
  const property = fc.property(fc.array(positions, { minLength: 1 }), (points) => {
    const viewport = { camera: fitCamera(points, SIZE), size: SIZE };

    expect(points.filter((point) => !isInViewport(point, viewport))).toEqual([]);
  });
  fc.assert(property, SEEDED);
});

test("a single position is shown at street level", () => {
  expect(fitCamera([{ lat: 37.5, lng: 127 }], SIZE).zoom).toBe(STREET_ZOOM);
});

test("without positions the camera shows the country", () => {
  expect(fitCamera([], SIZE)).toBe(KOREA_CAMERA);
});

test("unprojecting a projected position returns it", () => {
  const viewport = { camera: { lat: 37.5, lng: 127, zoom: 12 }, size: SIZE };
  const property = fc.property(positions, (position) => {
    expect(unprojectFromScreen(projectToScreen(position, viewport), viewport)).toEqual({
      lat: expect.closeTo(position.lat, 8),
      lng: expect.closeTo(position.lng, 8),
    });
  });
  fc.assert(property, SEEDED);
});

describe("panIntoArea", () => {
  const viewport = { camera: { lat: 37.5, lng: 127, zoom: 12 }, size: SIZE };
  const area = { x: 10, y: 10, width: 300, height: 100 };

  test("a box outside the area ends at its nearest edges", () => {
    const position = unprojectFromScreen({ x: 0, y: 190 }, viewport);

    const camera = panIntoArea(getPinBox(position, viewport), area, viewport);

    expect(getPinBox(position, { camera, size: SIZE })).toMatchObject({
      x: expect.closeTo(10),
      y: expect.closeTo(66),
    });
  });

  test("a box inside the area needs no pan", () => {
    expect(panIntoArea({ x: 50, y: 50, width: 44, height: 44 }, area, viewport)).toBeNull();
  });
});
