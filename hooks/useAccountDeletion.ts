import { type UseMutationResult, useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { deleteAccount } from "@/lib/api/account";
import type { ApiClient } from "@/lib/api/client";
import { endSession, handleTokenRefusal } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { useAdapters } from "./useAdapters";

export function useAccountDeletion(api: ApiClient): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess() {
      endSession(adapters);
      // Cached averages still include the user's ratings.
      queryClient.invalidateQueries();
      showToast({ message: t("account.delete.done") });
    },
    onError: (error) => handleTokenRefusal(adapters, error),
  });
}
