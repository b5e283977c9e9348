import { useMemo } from "react";
import { type Clip, decodePeaks, listItemClips } from "@/lib/audio/clips";
import { rankVoices } from "@/lib/audio/voices";
import type { SpokenItem } from "@/lib/learning/content";
import { selectActivePack, useContentPackStore } from "@/stores/content-pack";
import { useDeviceVoice } from "./useDeviceVoice";

/** Both fields are null for the device's voice. */
interface VoiceDetails {
  /** The waveform's amplitudes, from 0 to 1. */
  peaks: number[] | null;
  credit: Clip["credit"];
}

/** Describes the voice that plays `item`. */
export function useVoice(item: SpokenItem): VoiceDetails {
  const deviceVoiceId = useDeviceVoice();
  const pack = useContentPackStore(selectActivePack);
  return useMemo(() => {
    const [voice] = rankVoices(listItemClips(item, pack?.clips), deviceVoiceId);
    if (!voice || voice.kind === "device") return { peaks: null, credit: null };
    return { peaks: decodePeaks(voice.clip.peaks), credit: voice.clip.credit };
  }, [deviceVoiceId, item, pack]);
}
