import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import type { SheetState } from "@/hooks/useSheet";
import { renameTrip } from "@/lib/trips/edit-days";
import { MAX_TITLE_LENGTH, type Trip } from "@/lib/trips/trip";
import { getTripTitle } from "@/lib/trips/wording";
import { editTrip } from "@/stores/trip-edits";

export function RenameSheet({ trip, ...sheetProps }: SheetState["props"] & { trip: Trip }) {
  const { t } = useTranslation();
  // Outlives the sheet's content, so that closing the sheet by accident keeps the typed text.
  const [typedTitle, setTypedTitle] = useState<string | null>(null);

  function saveTitle(): void {
    if (typedTitle !== null) editTrip(trip.id, (current) => renameTrip(current, typedTitle));
    setTypedTitle(null);
    sheetProps.onClose();
  }

  return (
    <Sheet
      title={t("trips.menu.rename")}
      footer={<Button label={t("common.save")} layoutClassName="flex-1" onPress={saveTitle} />}
      {...sheetProps}
    >
      <TitleField
        trip={trip}
        initialTitle={typedTitle ?? trip.title ?? ""}
        onChange={setTypedTitle}
        onSubmit={saveTitle}
      />
    </Sheet>
  );
}

interface TitleFieldProps {
  trip: Trip;
  initialTitle: string;
  onChange: (title: string) => void;
  onSubmit: () => void;
}

function TitleField({ trip, initialTitle, onChange, onSubmit }: TitleFieldProps) {
  const { t } = useTranslation();
  // Props reach a sheet's portal one render late, so a controlled value would interrupt IME input.
  const [defaultValue] = useState(initialTitle);
  return (
    <TextField
      label={t("trips.menu.name")}
      defaultValue={defaultValue}
      placeholder={getTripTitle({ ...trip, title: null }, t)}
      maxLength={MAX_TITLE_LENGTH}
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
