import Shuffle from "lucide-react-native/icons/shuffle";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { usePlanErrorToast } from "@/hooks/usePlanErrorToast";
import { usePlanner } from "@/hooks/usePlanner";
import { useDraft } from "@/hooks/useTrips";

interface AnotherPlanButtonProps {
  tripId: string;
}

/** Appears only on an unedited plan, so it never discards an edit. */
export function AnotherPlanButton({ tripId }: AnotherPlanButtonProps) {
  const { t } = useTranslation();
  const draft = useDraft(tripId);
  const { replanDraft, isPending } = usePlanner(usePlanErrorToast());
  if (!draft?.planInput || draft.isEdited) return null;
  return (
    <Button
      variant="soft"
      icon={Shuffle}
      label={t("plans.tryAnother")}
      isLoading={isPending}
      onPress={() => replanDraft(1)}
    />
  );
}
