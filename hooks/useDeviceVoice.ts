import { queryOptions, useQuery } from "@tanstack/react-query";
import type { SpeechAdapter } from "@/lib/platform/speech";
import { useAdapters } from "./useAdapters";

/** The query refetches on return to the app, which finds a voice installed in Settings. */
export function getDeviceVoiceOptions(speech: SpeechAdapter) {
  return queryOptions({ queryKey: ["device-voice"], queryFn: () => speech.findKoreanVoice() });
}

/** Returns the id of the device's Korean voice, or null until one is found. */
export function useDeviceVoice(): string | null {
  return useQuery(getDeviceVoiceOptions(useAdapters().speech)).data ?? null;
}
