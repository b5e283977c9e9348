export const WAVEFORM_BAR_COUNT = 40;

// A quiet room measures below this value, in dBFS.
const METER_FLOOR_DB = -55;
// A recording that never exceeds this value, in dBFS, is not scaled up to full height.
const MIN_REFERENCE_DB = -35;

/** Returns the latest WAVEFORM_BAR_COUNT levels from 0 to 1, padded with zeros at the start. */
export function getMeterBars(levelsDb: number[]): number[] {
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const levelDb = levelsDb[levelsDb.length - WAVEFORM_BAR_COUNT + index] ?? METER_FLOOR_DB;
    return Math.min(1, Math.max(0, 1 - levelDb / METER_FLOOR_DB));
  });
}

/** Resamples `levelsDb` to WAVEFORM_BAR_COUNT amplitudes from 0 to 1, relative to the loudest. */
export function calculatePeaks(levelsDb: number[]): number[] {
  const referenceDb = Math.max(MIN_REFERENCE_DB, ...levelsDb);
  const levelsPerBar = levelsDb.length / WAVEFORM_BAR_COUNT;
  return Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const barLevelsDb = levelsDb.slice(
      Math.floor(index * levelsPerBar),
      Math.ceil((index + 1) * levelsPerBar),
    );
    return 10 ** ((Math.max(...barLevelsDb) - referenceDb) / 20);
  });
}
