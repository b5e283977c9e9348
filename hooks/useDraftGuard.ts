import { useRef } from "react";
import { selectProtectedDraft, useTripDraftStore } from "@/stores/trip-draft";
import { type SheetState, useSheet } from "./useSheet";

export interface DraftGuard {
  /** Runs `replaceDraft` at once, or after a confirmation if the current draft is protected. */
  confirmReplacement: (replaceDraft: () => void) => void;
  /** Spread onto a `ReplaceDraftSheet`. */
  sheetProps: SheetState["props"] & { onContinue: () => void };
}

export function useDraftGuard(): DraftGuard {
  const sheet = useSheet();
  const pendingActionRef = useRef<() => void>(undefined);

  function confirmReplacement(replaceDraft: () => void): void {
    pendingActionRef.current = replaceDraft;
    if (selectProtectedDraft(useTripDraftStore.getState())) sheet.open();
    else replaceDraft();
  }

  return {
    confirmReplacement,
    sheetProps: { ...sheet.props, onContinue: () => pendingActionRef.current?.() },
  };
}
