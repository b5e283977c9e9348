import fc from "fast-check";
import { fitCamera, KOREA_CAMERA, STREET_ZOOM } from "@/lib/map/camera";
import { isInViewport } from "@/lib/map/marker-layout";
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
