import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useLiveUpdates } from "@/hooks/useLiveUpdates";
import { useSyncEngine } from "@/hooks/useSyncEngine";
import { useSyncStateStore } from "@/stores/sync-state";
import { showToast } from "@/stores/toast";
import { SignInSheet } from "./sign-in-sheet";

function useConflictToast(): void {
  const { t } = useTranslation();
  useEffect(
    () =>
      useSyncStateStore.subscribe(({ conflictKeys }, previous) => {
        if (conflictKeys.some((key) => !previous.conflictKeys.includes(key))) {
          showToast({ message: t("account.conflict.toast") });
        }
      }),
    [t],
  );
}

/** Runs sync and live updates, and holds the sign-in sheet. The root layout mounts it once. */
export function AccountHost() {
  useSyncEngine();
  useLiveUpdates();
  useConflictToast();
  return <SignInSheet />;
}
