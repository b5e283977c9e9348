import { create } from "zustand";
import type { MeterReading } from "@/lib/recording/capture";

/** A store, so that each reading re-renders only the level meter. */
export const useRecordingMeterStore = create<MeterReading>(() => ({ levelsDb: [], durationMs: 0 }));

export function setMeterReading(reading: MeterReading): void {
  useRecordingMeterStore.setState(reading);
}
