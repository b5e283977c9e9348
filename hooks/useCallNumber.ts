import { useTranslation } from "react-i18next";
import { showToast } from "@/stores/toast";
import { useAdapters } from "./useAdapters";

/** Returns a function that starts a call, or shows the number on a device that cannot call. */
export function useCallNumber(): (number: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useAdapters();
  return async (number) => {
    const isOpened = await links.openUrl(`tel:${number}`);
    if (!isOpened) showToast({ message: t("help.cannotCall", { number }) });
  };
}
