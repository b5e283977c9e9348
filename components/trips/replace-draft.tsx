import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import type { DraftGuard } from "@/hooks/useDraftGuard";
import { useSaveDraft } from "@/hooks/useSaveDraft";
import { useTripDraftStore } from "@/stores/trip-draft";
import { TripSummary } from "./trip-summary";

interface ReplaceDraftPromptProps {
  onContinue: () => void;
  onCancel: () => void;
  /** Runs before saving or replacing. Lets an enclosing sheet close before sign-in opens. */
  onChoose?: () => void;
}

export function ReplaceDraftPrompt({ onContinue, onCancel, onChoose }: ReplaceDraftPromptProps) {
  const { t } = useTranslation();
  const draft = useTripDraftStore((state) => state.draft);
  const saveDraft = useSaveDraft();

  function saveAndContinue(): void {
    onChoose?.();
    saveDraft(onContinue);
  }

  function replaceDraft(): void {
    onChoose?.();
    onContinue();
  }

  return (
    <View className="gap-3">
      {draft && (
        <View className="mb-1 rounded-card bg-muted p-3">
          <TripSummary trip={draft.trip} />
        </View>
      )}
      <Button label={t("trips.replace.save")} onPress={saveAndContinue} />
      <Button
        variant="danger"
        haptic="warning"
        label={t("trips.replace.confirm")}
        onPress={replaceDraft}
      />
      <Button variant="ghost" label={t("common.cancel")} onPress={onCancel} />
    </View>
  );
}

export function ReplaceDraftSheet({ onContinue, ...sheetProps }: DraftGuard["sheetProps"]) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("trips.replace.title")} {...sheetProps}>
      <Text className="text-muted-foreground">{t("trips.replace.message")}</Text>
      <ReplaceDraftPrompt
        onContinue={onContinue}
        onCancel={sheetProps.onClose}
        onChoose={sheetProps.onClose}
      />
    </Sheet>
  );
}
