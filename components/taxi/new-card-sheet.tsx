import { useRouter } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Pin from "lucide-react-native/icons/pin";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ToggleChip } from "@/components/ui/chip";
import type { SheetState } from "@/hooks/useSheet";
import type { CardFormValues } from "@/lib/taxi/card-form";
import { EMPTY_DESTINATION } from "@/lib/taxi/taxi-card";
import { buildTaxiCard, pinStay, saveTaxiCard, useStayCard } from "@/stores/taxi-cards";
import { CardFormSheet } from "./card-form-sheet";

/** Creates a card from an address. Without a stay, the card is pinned unless the user declines. */
export function NewCardSheet(sheetProps: SheetState["props"]) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasStay = useStayCard() !== undefined;
  const [pinChoice, setPinChoice] = useState<boolean | null>(null);
  const isPinned = pinChoice ?? !hasStay;

  function createCard(values: CardFormValues): void {
    const card = buildTaxiCard({ ...EMPTY_DESTINATION, ...values });
    if (isPinned) pinStay(card);
    else saveTaxiCard(card);
    setPinChoice(null);
    router.push(`/taxi/${card.id}`);
  }

  return (
    <CardFormSheet
      title={t("taxi.newCard")}
      values={EMPTY_DESTINATION}
      onSubmit={createCard}
      {...sheetProps}
    >
      <View className="-my-1 flex-row">
        <ToggleChip
          icon={isPinned ? Check : Pin}
          label={t("taxi.pin")}
          accessibilityHint={t("taxi.pinHint")}
          isSelected={isPinned}
          onPress={() => setPinChoice(!isPinned)}
        />
      </View>
    </CardFormSheet>
  );
}
