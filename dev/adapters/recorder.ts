import type { RecorderAdapter } from "@/lib/platform/recorder";

export const devRecorder: RecorderAdapter = {};
