import fc from "fast-check";
import { AUTO_STOP_MS, captureRecording } from "@/lib/recording/capture";
import {
  calculatePeaks,
  calculateSpeechWaveform,
  getMeterBars,
  WAVEFORM_BAR_COUNT,
} from "@/lib/recording/levels";
import { getDurationRejection } from "@/lib/recording/rejections";

jest.useFakeTimers();

function startCapture(getStatus) {
  const stopRecording = jest.fn(async () => ({ deleteFile: jest.fn() }));
  const recorder = { startRecording: async () => ({ getStatus, stopRecording }) };
  const options = { signal: new AbortController().signal, onReading: jest.fn() };
  return { stopRecording, result: captureRecording(recorder, options) };
}

test.each([
  [499, "tooShort"],
  [500, undefined],
  [10_000, undefined],
  [10_001, "tooLong"],
])("a duration of %i ms has the rejection %s", (durationMs, expected) => {
  expect(getDurationRejection(durationMs)).toBe(expected);
});

test("a paused recorder still stops itself", async () => {
  const { stopRecording } = startCapture(() => ({ durationMs: 700, levelDb: -160 }));

  await jest.advanceTimersByTimeAsync(AUTO_STOP_MS);

  expect(stopRecording).toHaveBeenCalledTimes(1);
});

test("a failed level reading releases the microphone", async () => {
  const { stopRecording, result } = startCapture(() => {
    throw new Error("released");
  });

  await expect(result).rejects.toThrow("released");
  expect(stopRecording).toHaveBeenCalledTimes(1);
});

test.each([calculatePeaks, getMeterBars])(
  "%p returns bars from 0 to 1 for any levels",
  (getBars) => {
    const levels = fc.array(fc.integer({ min: -160, max: 6 }), { maxLength: 200, size: "max" });
    fc.assert(
      fc.property(levels, (levelsDb) => {
        const validBars = getBars(levelsDb).filter((bar) => bar >= 0 && bar <= 1);
        expect(validBars).toHaveLength(WAVEFORM_BAR_COUNT);
      }),
      { seed: 1 },
    );
  },
);

test("peaks are relative to the loudest level", () => {
  const peaks = calculatePeaks([-10, -30]);

  expect([peaks[0], peaks.at(-1)]).toEqual([1, expect.closeTo(0.1)]);
});

test("a quiet room is not scaled up to a full waveform", () => {
  expect(Math.max(...calculatePeaks([-60, -62]))).toBeLessThan(0.1);
});

test("the waveform of a recording omits the silence around the speech", () => {
  const silence = Array(8).fill(-60);

  const waveform = calculateSpeechWaveform([...silence, -10, -60, -60, -20, ...silence]);

  expect(waveform).toMatchObject({ startFraction: 0.3, endFraction: 0.7 });
});

test("the meter ends with the latest level", () => {
  expect(getMeterBars([-160, 0]).slice(-2)).toEqual([0, 1]);
});
