import { getErrorStatus, isOfflineError, isServerError } from "./errors";

/** Each cause has a title and a message under `common.errors`. */
type ErrorCause = "offline" | "notFound" | "rateLimited" | "server" | "unexpected";

export function getErrorCause(error: unknown): ErrorCause {
  if (isOfflineError(error)) return "offline";
  if (isServerError(error)) return "server";
  if (getErrorStatus(error) === 404) return "notFound";
  if (getErrorStatus(error) === 429) return "rateLimited";
  return "unexpected";
}
