import { ApiError } from "@/lib/api/errors";

const MIN_RECORDING_MS = 500;
const MAX_RECORDING_MS = 10_000;

/** Why the learner must record again. Each has a message under `phrases.rejections`. */
export type Rejection =
  "tooShort" | "tooLong" | "noSpeech" | "tooNoisy" | "unreadable" | "recorderFailed";

const REJECTIONS_BY_ERROR_CODE: Record<string, Rejection> = {
  recording_too_short: "tooShort",
  recording_too_long: "tooLong",
  payload_too_large: "tooLong",
  no_speech: "noSpeech",
  too_noisy: "tooNoisy",
  unreadable_audio: "unreadable",
};

export function getDurationRejection(durationMs: number): Rejection | undefined {
  if (durationMs < MIN_RECORDING_MS) return "tooShort";
  return durationMs > MAX_RECORDING_MS ? "tooLong" : undefined;
}

/** Returns undefined for an error after which the same recording can be sent again. */
export function getServerRejection(error: unknown): Rejection | undefined {
  return error instanceof ApiError ? REJECTIONS_BY_ERROR_CODE[error.code] : undefined;
}
