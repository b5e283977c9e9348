import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { revokeSession } from "@/lib/api/account";
import { getErrorStatus } from "@/lib/api/errors";
import { endSession } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { useAdapters } from "./useAdapters";
import { useAccountApiClient } from "./useApiClient";

const MAX_REVOCATION_RETRIES = 10;

/** Clears the device at once, also offline. The revocation waits in memory for a connection. */
export function useSignOut(): () => void {
  const { t } = useTranslation();
  const api = useAccountApiClient();
  const adapters = useAdapters();
  const revocation = useMutation({
    mutationFn: revokeSession,
    networkMode: "online",
    retry: (failureCount, error) =>
      failureCount < MAX_REVOCATION_RETRIES && getErrorStatus(error) !== 401,
  });
  return () => {
    if (api) revocation.mutate(api);
    endSession(adapters);
    showToast({ message: t("account.signOut.done") });
  };
}
