/** The code of a request that got no usable reply: no connection, a timeout or a captive portal. */
export const OFFLINE_ERROR_CODE = "offline";

interface ApiErrorDetails {
  code: string;
  message: string;
  status?: number;
  /** The request field that a 422 reply names. */
  field?: string | null;
}

export class ApiError extends Error {
  readonly code: string;
  readonly status?: number;
  readonly field?: string;

  constructor({ code, message, status, field }: ApiErrorDetails) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.field = field ?? undefined;
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function isOfflineError(error: unknown): boolean {
  return hasErrorCode(error, OFFLINE_ERROR_CODE);
}

export function getErrorStatus(error: unknown): number | undefined {
  return error instanceof ApiError ? error.status : undefined;
}

export function isServerError(error: unknown): boolean {
  return (getErrorStatus(error) ?? 0) >= 500;
}
