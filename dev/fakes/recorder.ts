import type { RecorderAdapter } from "@/lib/platform/recorder";

export function createFakeRecorder(): RecorderAdapter {
  return {};
}
