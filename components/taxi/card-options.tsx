import Pencil from "lucide-react-native/icons/pencil";
import Pin from "lucide-react-native/icons/pin";
import PinOff from "lucide-react-native/icons/pin-off";
import { useTranslation } from "react-i18next";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { useSheet } from "@/hooks/useSheet";
import type { CardFormValues } from "@/lib/taxi/card-form";
import { EMPTY_DESTINATION, type TaxiCard } from "@/lib/taxi/taxi-card";
import { pinStay, saveTaxiCard, unpinStay, useStayCard } from "@/stores/taxi-cards";
import { CardFormSheet } from "./card-form-sheet";

interface CardOptionsProps {
  card: TaxiCard;
}

/** Editing or pinning an unsaved `card` saves it. */
export function CardOptions({ card }: CardOptionsProps) {
  const { t } = useTranslation();
  const editSheet = useSheet();
  const isStay = useStayCard()?.id === card.id;

  function saveEdits(values: CardFormValues): void {
    // The place and the translated names describe the previous Korean name.
    const isRenamed = values.nameKo !== card.nameKo;
    saveTaxiCard({ ...card, ...(isRenamed && EMPTY_DESTINATION), ...values });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Pencil}
          title={t("taxi.edit")}
          subtitle={t("taxi.editHint")}
          onPress={editSheet.open}
        />
        {isStay ? (
          <ListRow icon={PinOff} title={t("taxi.unpin")} trailing={null} onPress={unpinStay} />
        ) : (
          <ListRow
            icon={Pin}
            title={t("taxi.pin")}
            subtitle={t("taxi.pinHint")}
            trailing={null}
            haptic="success"
            onPress={() => pinStay(card)}
          />
        )}
      </ListGroup>
      <CardFormSheet
        title={t("taxi.edit")}
        values={card}
        onSubmit={saveEdits}
        {...editSheet.props}
      />
    </>
  );
}
