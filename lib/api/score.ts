import type { RecordedFile } from "@/lib/platform/recorder";
import { type ApiClient, readReply } from "./client";
import type { Schemas } from "./types";

export type PronunciationScore = Schemas["PronunciationScore"];

export function scoreRecording(
  api: ApiClient,
  phraseId: string,
  { uri, blob }: RecordedFile,
): Promise<PronunciationScore> {
  const form = new FormData();
  form.append("phraseId", phraseId);
  form.append("audio", blob);
  // The generated type of a binary field is string, so `body` only describes what `form` holds.
  return readReply(
    api.POST("/score", { body: { phraseId, audio: uri }, bodySerializer: () => form }),
  );
}
