import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/stores/toast";
import { setDraft, useTripDraftStore } from "@/stores/trip-draft";
import { saveTrip } from "@/stores/trips";
import { useRequireSignIn } from "./useRequireSignIn";

/** Returns a function that moves the draft into the account's trips, after sign-in for a guest. */
export function useSaveDraft(): (onSaved?: () => void) => void {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (onSaved) => {
    const draftBeforeSignIn = useTripDraftStore.getState().draft;
    requireSignIn(() => {
      // A sign-in to another account than the expired one clears the draft store.
      const draft = useTripDraftStore.getState().draft ?? draftBeforeSignIn;
      if (!draft) return;
      // Precedes saveTrip, so that the toast of a failed write replaces this one.
      showToast({ message: t("trips.savedToast") });
      saveTrip(draft.trip);
      setDraft(null);
      playHaptic("success");
      onSaved?.();
    });
  };
}
