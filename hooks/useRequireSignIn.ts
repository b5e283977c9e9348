import { useSessionStore } from "@/stores/session";
import { openSignInPrompt } from "@/stores/sign-in-prompt";
import { useIsOnline } from "./useIsOnline";

/** Returns a function that runs `action` at once for a signed-in user, and otherwise after sign-in. */
export function useRequireSignIn(): (action: () => void) => void {
  const account = useSessionStore((state) => state.account);
  const isOnline = useIsOnline();
  // An expired session cannot be renewed offline, so its writes join the queue.
  const needsSignIn = !account || (account.isExpired && isOnline);
  return (action) => (needsSignIn ? openSignInPrompt(action) : action());
}
