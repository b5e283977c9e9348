import fc from "fast-check";
import { recordedRideSchema, replayRide } from "@/dev/alarm/replay";
import { getPositionAtOffset } from "@/dev/alarm/ride-motion";
import { getLineTextColor } from "@/lib/alarm/line-colors";
import { trackerSchema } from "@/lib/alarm/tracker";
import { getContrastRatio } from "@/lib/color-theme/contrast";
import { armTracker, createPoint, createStraightPath } from "@/tests/support/alarm";

fc.configureGlobal({ seed: 4 });

test("a ride within 15% of its timetable is warned before arrival, whichever fixes arrive", () => {
  const percentages = fc.uniqueArray(fc.integer({ min: 1, max: 99 }));
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 25 }),
      fc.integer({ min: 85, max: 115 }),
      percentages,
      (stopCount, timePercent, fixPercentages) => {
        const path = createStraightPath(stopCount);
        const arrivalSeconds = (stopCount * 120 * timePercent) / 100;
        const fixes = [...fixPercentages]
          .sort((first, second) => first - second)
          .map((percent) => ({
            ...getPositionAtOffset(path, (stopCount * 120 * percent) / 100),
            elapsedSeconds: (arrivalSeconds * percent) / 100,
            accuracyMeters: 30,
          }));

        expect(replayRide({ ...path, fixes })).toBeLessThan(arrivalSeconds);
      },
    ),
  );
});

test("the tracker can be stored after any sequence of fixes", () => {
  const meters = fc.integer({ min: -500, max: 6500 });
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(200), meters, fc.nat(200))), (steps) => {
      const ride = armTracker(createStraightPath(6, { mode: "bus" }));
      let seconds = 0;
      for (const [delaySeconds, eastMeters, accuracyMeters] of steps) {
        seconds += delaySeconds;
        ride.sendFix(seconds, createPoint(eastMeters), { accuracyMeters });
      }

      expect(trackerSchema.parse(JSON.parse(JSON.stringify(ride.tracker)))).toEqual(ride.tracker);
    }),
  );
});

test("a replay without fixes reports the scheduled backup", () => {
  expect(replayRide({ ...createStraightPath(6), fixes: [] })).toBe(480);
});

test("a recorded ride with decreasing offsets is rejected", () => {
  const { mode, stops } = createStraightPath(3);

  expect(() => recordedRideSchema.parse({ mode, stops: stops.reverse(), fixes: [] })).toThrow(
    "offsetSeconds",
  );
});

test("badge text has a contrast of 4.5 on any line color", () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (value) => {
      const color = `#${value.toString(16).padStart(6, "0")}`;

      expect(getContrastRatio(color, getLineTextColor(color))).toBeGreaterThanOrEqual(4.5);
    }),
  );
});
