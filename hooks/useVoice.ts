import { useMemo } from "react";
import { type Clip, decodePeaks, listItemClips } from "@/lib/audio/clips";
import { rankVoices, type Voice } from "@/lib/audio/voices";
import type { SpokenItem } from "@/lib/learning/content";
import { selectActivePack, useContentPackStore } from "@/stores/content-pack";
import { useDeviceVoice } from "./useDeviceVoice";

/** Every field but `kind` is null for the device's voice. */
interface VoiceDetails {
  kind: Voice["kind"];
  /** The waveform's amplitudes, from 0 to 1. */
  peaks: number[] | null;
  durationMs: number | null;
  credit: Clip["credit"];
}

/** Describes the voice that plays `item`. */
export function useVoice(item: SpokenItem): VoiceDetails {
  const deviceVoiceId = useDeviceVoice();
  const pack = useContentPackStore(selectActivePack);
  return useMemo(() => {
    const [voice] = rankVoices(listItemClips(item, pack?.clips), deviceVoiceId);
    if (!voice || voice.kind === "device") {
      return { kind: "device", peaks: null, durationMs: null, credit: null };
    }
    const { peaks, durationMs, credit } = voice.clip;
    return { kind: voice.kind, peaks: decodePeaks(peaks), durationMs, credit };
  }, [deviceVoiceId, item, pack]);
}
