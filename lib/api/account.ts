import { type ApiClient, readReply } from "./client";
import type { Schemas } from "./types";

export function requestCode(
  api: ApiClient,
  body: Schemas["CodeRequest"],
): Promise<Schemas["CodeReceipt"]> {
  return readReply(api.POST("/auth/request-code", { body }));
}

export function verifyCode(
  api: ApiClient,
  body: Schemas["CodeVerification"],
): Promise<Schemas["SessionGrant"]> {
  return readReply(api.POST("/auth/verify", { body }));
}

export function revokeSession(api: ApiClient): Promise<void> {
  return readReply(api.POST("/auth/sign-out"));
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return readReply(api.DELETE("/account"));
}
