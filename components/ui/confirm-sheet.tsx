import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./button";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  isLoading?: boolean;
  children?: ReactNode;
}

/** Asks before a destructive action that has no Undo. */
export function ConfirmSheet({
  message,
  confirmLabel,
  onConfirm,
  isLoading,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text className="mb-1 text-muted-foreground">{message}</Text>
      {children}
      <Button
        variant="danger"
        haptic="warning"
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="ghost" label={t("common.cancel")} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
