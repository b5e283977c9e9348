import { useTranslation } from "react-i18next";
import { playHaptic } from "@/lib/haptics";
import { showToast } from "@/stores/toast";
import { saveDraft } from "@/stores/trip-draft";
import { useRequireSignIn } from "./useRequireSignIn";

/** Returns a function that saves the draft to the account, after sign-in for a guest. */
export function useSaveDraft(): (onSaved?: () => void) => void {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  return (onSaved) =>
    requireSignIn(() => {
      // Precedes saveDraft, so that the toast of a failed write replaces this one.
      showToast({ message: t("trips.savedToast") });
      saveDraft();
      playHaptic("success");
      onSaved?.();
    });
}
