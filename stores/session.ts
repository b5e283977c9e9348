import { z } from "zod";
import { create } from "zustand";
import { createPersistedStore } from "./persistence";

const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** An expired session keeps its data and its queue until the same user signs in again. */
  isExpired: z.boolean(),
});

export type Account = z.infer<typeof accountSchema>;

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
