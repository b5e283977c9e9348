import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useSessionStore } from "@/stores/session";
import { openSignInPrompt } from "@/stores/sign-in-prompt";
import { retrySync, useSyncStateStore } from "@/stores/sync-state";

/** Shows why sync cannot continue without the user, if that is so. */
export function SyncProblemNotice() {
  const { t } = useTranslation();
  const isExpired = useSessionStore((state) => state.account?.isExpired);
  const rejectionCode = useSyncStateStore(
    ({ queue }) => queue.find((write) => write.rejectionCode)?.rejectionCode,
  );

  if (isExpired) {
    return (
      <Notice tone="warning" icon={TriangleAlert} message={t("account.expired.message")}>
        <Button
          size="small"
          label={t("account.expired.action")}
          onPress={() => openSignInPrompt()}
        />
      </Notice>
    );
  }
  if (!rejectionCode) return null;
  const message =
    rejectionCode === "quota_exceeded" ? t("account.sync.full") : t("account.sync.rejected");
  return (
    <Notice tone="warning" icon={TriangleAlert} message={message}>
      <Button size="small" icon={RotateCw} label={t("common.retry")} onPress={retrySync} />
    </Notice>
  );
}
