import LogOut from "lucide-react-native/icons/log-out";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { UnsavedDraftNotice } from "@/components/trips/unsaved-draft-notice";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { useSheet } from "@/hooks/useSheet";
import { useSignOut } from "@/hooks/useSignOut";
import { useSyncStateStore } from "@/stores/sync-state";
import { requestSync } from "@/stores/sync-status";

export function SignOutRow() {
  const { t } = useTranslation();
  const sheet = useSheet();
  const signOut = useSignOut();
  const unsentCount = useSyncStateStore((state) => state.queue.length);

  function openConfirmation(): void {
    requestSync();
    sheet.open();
  }

  return (
    <>
      <ListRow icon={LogOut} title={t("account.signOut.action")} onPress={openConfirmation} />
      <ConfirmSheet
        {...sheet.props}
        title={t("account.signOut.title")}
        message={t("account.signOut.message")}
        confirmLabel={
          unsentCount > 0 ? t("account.signOut.confirmLoss") : t("account.signOut.confirm")
        }
        onConfirm={signOut}
      >
        {unsentCount > 0 && (
          <Notice
            tone="warning"
            icon={TriangleAlert}
            message={t("account.signOut.unsent", { count: unsentCount })}
          />
        )}
        <UnsavedDraftNotice />
      </ConfirmSheet>
    </>
  );
}
