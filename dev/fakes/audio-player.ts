import type { ClipSource } from "@/lib/platform/audio-player";
import { createFakeSoundOutput, type FakeSoundOutput } from "./sound-output";

export function createFakeAudioPlayer(): FakeSoundOutput<ClipSource> {
  return createFakeSoundOutput();
}
