import { z } from "zod";
import { create } from "zustand";
import { hasErrorCode } from "@/lib/api/errors";
import type { Schemas } from "@/lib/api/types";
import { i18n } from "@/lib/i18n";
import type { Adapters } from "@/lib/platform/adapters";
import type { SecureStorageAdapter } from "@/lib/platform/secure-storage";
import { clearScope } from "@/lib/storage/records";
import { INITIAL_SYNC_STATE } from "@/lib/sync/state";
import { clearAccountStores, createPersistedStore } from "./persistence";
import { setSentCode } from "./sign-in-prompt";
import { renewClientId, useSyncStateStore } from "./sync-state";
import { useSyncStatusStore } from "./sync-status";
import { showToast } from "./toast";

const TOKEN_KEY = "session-token";

const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** An expired session keeps its data and its queue until the same user signs in again. */
  isExpired: z.boolean(),
});

/** The owner of the account-scoped stores, or null for a guest. */
export const useSessionStore = createPersistedStore(
  {
    scope: "account",
    name: "session",
    version: 1,
    schema: z.object({ account: accountSchema.nullable() }),
  },
  { account: null },
);

/** The in-memory copy of the token, which is persisted only in secure storage. */
export const useTokenStore = create<{ token: string | null }>(() => ({ token: null }));

/** Loads the token at start-up. */
export function restoreSession(secureStorage: SecureStorageAdapter): void {
  const { account } = useSessionStore.getState();
  const token = secureStorage.getItem(TOKEN_KEY);
  if (!account || account.isExpired) {
    // The iOS keychain outlives an uninstall.
    if (token) discardToken(secureStorage);
  } else if (token) {
    useTokenStore.setState({ token });
  } else {
    // A backup holds the stores without the token, and the original phone keeps its client id.
    renewClientId();
    expireSession(secureStorage);
  }
}

export function beginSession(
  secureStorage: SecureStorageAdapter,
  { token, userId, email }: Schemas["SessionGrant"],
): void {
  secureStorage.setItem(TOKEN_KEY, token);
  const { account: previousAccount } = useSessionStore.getState();
  if (!previousAccount) useSyncStateStore.setState(INITIAL_SYNC_STATE);
  else if (previousAccount.userId !== userId) clearAccountStores();
  useSessionStore.setState({ account: { userId, email, isExpired: false } });
  useTokenStore.setState({ token });
}

export function expireSession(secureStorage: SecureStorageAdapter): void {
  discardToken(secureStorage);
  useSessionStore.setState(({ account }) => ({
    account: account && { ...account, isExpired: true },
  }));
}

/** Returns the device to a guest without data. */
export function endSession({ secureStorage, storage }: Adapters): void {
  discardToken(secureStorage);
  clearAccountStores();
  setSentCode(null);
  // Cached replies are public, but they show which places the user opened.
  clearScope(storage, "cache");
}

function discardToken(secureStorage: SecureStorageAdapter): void {
  useTokenStore.setState({ token: null });
  useSyncStatusStore.setState({ lastOutcome: null });
  secureStorage.removeItem(TOKEN_KEY).catch(() => {
    // restoreSession repeats the removal at the next start.
  });
}

/** Reacts to a reply that refuses the token, and ignores every other error. */
export function handleTokenRefusal(adapters: Adapters, error: unknown): void {
  if (hasErrorCode(error, "account_deleted")) {
    endSession(adapters);
    showToast({ message: i18n.t("account.delete.done") });
  } else if (hasErrorCode(error, "unauthorized")) {
    expireSession(adapters.secureStorage);
    showToast({ message: i18n.t("account.expired.toast") });
  }
}
