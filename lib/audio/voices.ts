import type { SpokenItem } from "@/lib/learning/content";
import type { Adapters } from "@/lib/platform/adapters";
import type { PlaybackOptions, PlaybackResult } from "@/lib/platform/playback";
import { type Clip, getClipSource } from "./clips";

export type Voice = { kind: Clip["origin"]; clip: Clip } | { kind: "device"; voiceId: string };

type AudioAdapters = Pick<Adapters, "audioPlayer" | "speech" | "fileCache">;

/** Orders the voices: the newest clip if it is a recording, the device's voice, the other clips. */
export function rankVoices(clips: Clip[], deviceVoiceId: string | null): Voice[] {
  const voices: Voice[] = clips.map((clip) => ({ kind: clip.origin, clip }));
  const deviceIndex = voices[0]?.kind === "human" ? 1 : 0;
  if (deviceVoiceId) voices.splice(deviceIndex, 0, { kind: "device", voiceId: deviceVoiceId });
  return voices;
}

async function playVoice(
  { audioPlayer, speech, fileCache }: AudioAdapters,
  item: SpokenItem,
  voice: Voice,
  options: PlaybackOptions,
): Promise<PlaybackResult> {
  // A device voice applies the sound changes itself, and needs standard spelling for intonation.
  return voice.kind === "device"
    ? speech.speak({ text: item.ko, voiceId: voice.voiceId }, options)
    : audioPlayer.play(await getClipSource(voice.clip, fileCache), options);
}

/** Plays `item` with the first of `voices` that does not fail. */
export async function playWithFallback(
  adapters: AudioAdapters,
  item: SpokenItem,
  voices: Voice[],
  options: PlaybackOptions,
): Promise<PlaybackResult> {
  for (const voice of voices) {
    const result = await playVoice(adapters, item, voice, options).catch(() => "failed" as const);
    if (result !== "failed") return result;
  }
  return "failed";
}
