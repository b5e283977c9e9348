import { zodResolver } from "@hookform/resolvers/zod";
import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { type Control, useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { type CardFormValues, cardFormSchema } from "@/lib/taxi/card-form";
import { hasHangul, MAX_CARD_FIELD_LENGTH } from "@/lib/taxi/taxi-card";

interface CardFieldProps {
  control: Control<CardFormValues>;
  name: keyof CardFormValues;
}

function CardField({ control, name }: CardFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const message =
    fieldState.error?.type === "too_big"
      ? t("taxi.form.tooLong", { limit: MAX_CARD_FIELD_LENGTH })
      : t("taxi.form.required");
  return (
    <TextField
      label={t(`taxi.form.fields.${name}`)}
      value={field.value}
      error={fieldState.error && message}
      multiline={name === "addressKo"}
      autoCorrect={false}
      onChangeText={field.onChange}
    />
  );
}

interface CardFormSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  values: CardFormValues;
  onSubmit: (values: CardFormValues) => void;
  /** Further controls, shown under the fields. */
  children?: ReactNode;
}

/** Keeps what was typed when the sheet is closed without saving. */
export function CardFormSheet({
  values: { addressKo, nameKo, dropOff },
  onSubmit,
  children,
  ...sheetProps
}: CardFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(cardFormSchema),
    values: { addressKo, nameKo, dropOff },
  });
  const typedAddress = form.watch("addressKo");

  async function pasteAddress(): Promise<void> {
    const text = await getStringAsync();
    if (text !== "") form.setValue("addressKo", text, { shouldValidate: true });
  }

  const submitForm = form.handleSubmit((submittedValues) => {
    form.reset();
    sheetProps.onClose();
    onSubmit(submittedValues);
  });

  return (
    <Sheet
      footer={<Button label={t("taxi.form.save")} layoutClassName="flex-1" onPress={submitForm} />}
      {...sheetProps}
    >
      <CardField control={form.control} name="addressKo" />
      {typedAddress.trim() === "" ? (
        <Button
          variant="soft"
          size="small"
          icon={ClipboardPaste}
          label={t("taxi.form.paste")}
          onPress={pasteAddress}
        />
      ) : (
        !hasHangul(typedAddress) && (
          <Notice tone="warning" icon={TriangleAlert} message={t("taxi.noHangul")} />
        )
      )}
      <CardField control={form.control} name="nameKo" />
      <CardField control={form.control} name="dropOff" />
      {children}
    </Sheet>
  );
}
