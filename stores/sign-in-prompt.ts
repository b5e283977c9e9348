import { create } from "zustand";

export interface SentCode {
  email: string;
  sentAtMs: number;
  expiresAtMs: number;
}

interface SignInPrompt {
  isOpen: boolean;
  /** Runs after sign-in, and is dropped when the sheet closes without one. */
  pendingAction?: () => void;
  /** Outlives the sheet, so that closing it to read the email does not cost a new code. */
  sentCode: SentCode | null;
}

export const useSignInPromptStore = create<SignInPrompt>(() => ({ isOpen: false, sentCode: null }));

export function openSignInPrompt(pendingAction?: () => void): void {
  useSignInPromptStore.setState(({ sentCode }) => ({
    isOpen: true,
    pendingAction,
    sentCode: sentCode && sentCode.expiresAtMs > Date.now() ? sentCode : null,
  }));
}

export function closeSignInPrompt(): void {
  useSignInPromptStore.setState({ isOpen: false, pendingAction: undefined });
}

export function setSentCode(sentCode: SentCode | null): void {
  useSignInPromptStore.setState({ sentCode });
}

export function completeSignInPrompt(): void {
  const { pendingAction, sentCode } = useSignInPromptStore.getState();
  // The used code is expired instead of removed, so the sheet keeps its content while it closes.
  setSentCode(sentCode && { ...sentCode, expiresAtMs: 0 });
  closeSignInPrompt();
  pendingAction?.();
}
