import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/notice";
import { getTripTitle } from "@/lib/trips/wording";
import { selectProtectedDraft, useTripDraftStore } from "@/stores/trip-draft";

/** Warns that sign-out deletes the draft. */
export function UnsavedDraftNotice() {
  const { t } = useTranslation();
  const draft = useTripDraftStore(selectProtectedDraft);
  if (!draft) return null;
  const message = t("trips.signOutWarning", { title: getTripTitle(draft.trip, t) });
  return <Notice tone="warning" icon={TriangleAlert} message={message} />;
}
