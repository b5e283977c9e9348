export const WAVEFORM_BAR_COUNT = 40;

// A quiet room measures below this value, in dBFS.
const METER_FLOOR_DB = -55;
// A recording that never exceeds this value, in dBFS, is not scaled up to full height.
const MIN_REFERENCE_DB = -35;

// Levels this far below the loudest one, in dB, count as silence at the ends of a recording.
const SPEECH_RANGE_DB = 25;
// Readings kept before and after the speech, as a bundled clip keeps a short silence.
const SPEECH_PADDING_COUNT = 2;

/** The waveform of the part of a sound between two fractions of its duration. */
export interface WaveformSection {
  /** Amplitudes from 0 to 1. */
  peaks: number[];
  startFraction: number;
  endFraction: number;
}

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

/** Omits the silence before and after the speech, so that the result lines up with a clip's waveform. */
export function calculateSpeechWaveform(levelsDb: number[]): WaveformSection {
  const thresholdDb = Math.max(...levelsDb) - SPEECH_RANGE_DB;
  const speechIndexes = levelsDb.flatMap((levelDb, index) => (levelDb >= thresholdDb ? index : []));
  const startIndex = Math.max(0, Math.min(...speechIndexes) - SPEECH_PADDING_COUNT);
  const endIndex = Math.min(levelsDb.length, Math.max(...speechIndexes) + 1 + SPEECH_PADDING_COUNT);
  return {
    peaks: calculatePeaks(levelsDb.slice(startIndex, endIndex)),
    startFraction: startIndex / levelsDb.length,
    endFraction: endIndex / levelsDb.length,
  };
}
