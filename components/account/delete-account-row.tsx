import CloudOff from "lucide-react-native/icons/cloud-off";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useAccountDeletion } from "@/hooks/useAccountDeletion";
import { useSheet } from "@/hooks/useSheet";
import type { ApiClient } from "@/lib/api/client";
import { getErrorCause } from "@/lib/api/error-cause";

interface DeleteAccountRowProps {
  accountApi: ApiClient;
}

export function DeleteAccountRow({ accountApi }: DeleteAccountRowProps) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const deletion = useAccountDeletion(accountApi);

  function openConfirmation(): void {
    deletion.reset();
    sheet.open();
  }

  return (
    <>
      <ListRow icon={UserX} title={t("account.delete.action")} onPress={openConfirmation} />
      <ConfirmSheet
        {...sheet.props}
        title={t("account.delete.title")}
        message={t("account.delete.message")}
        confirmLabel={t("account.delete.confirm")}
        isLoading={deletion.isPending}
        onConfirm={deletion.mutate}
      >
        {deletion.error && (
          <Notice
            icon={CloudOff}
            message={t(`common.errors.${getErrorCause(deletion.error)}.message`)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
