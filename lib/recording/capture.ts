import type { ActiveRecording, RecordedFile, RecorderAdapter } from "@/lib/platform/recorder";
import { calculateSpeechWaveform, type WaveformSection } from "./levels";

// Leaves a margin below MAX_RECORDING_MS for timer delay and the encoder's padding.
export const AUTO_STOP_MS = 9_000;
const METER_INTERVAL_MS = 50;

export interface Recording extends RecordedFile {
  waveform: WaveformSection;
}

export interface MeterReading {
  /** Every level so far, oldest first. */
  levelsDb: number[];
  durationMs: number;
}

interface CaptureOptions {
  /** Aborting ends the recording. */
  signal: AbortSignal;
  onReading: (reading: MeterReading) => void;
}

async function collectLevels(
  activeRecording: ActiveRecording,
  { signal, onReading }: CaptureOptions,
): Promise<number[]> {
  let levelsDb: number[] = [];
  while (!signal.aborted) {
    const { durationMs, levelDb } = activeRecording.getStatus();
    levelsDb = [...levelsDb, levelDb];
    onReading({ levelsDb, durationMs });
    // A phone call pauses the recorder and its durationMs, so the readings are counted too.
    if (durationMs >= AUTO_STOP_MS || levelsDb.length * METER_INTERVAL_MS > AUTO_STOP_MS) break;
    await new Promise((resolve) => setTimeout(resolve, METER_INTERVAL_MS));
  }
  return levelsDb;
}

/** Records until `signal` aborts or AUTO_STOP_MS has passed. */
export async function captureRecording(
  recorder: RecorderAdapter,
  options: CaptureOptions,
): Promise<Recording> {
  const activeRecording = await recorder.startRecording();
  const levelsDb = await collectLevels(activeRecording, options).catch(async (error: unknown) => {
    (await activeRecording.stopRecording()).deleteFile();
    throw error;
  });
  return {
    ...(await activeRecording.stopRecording()),
    waveform: calculateSpeechWaveform(levelsDb),
  };
}
