import { useTranslation } from "react-i18next";
import { getErrorCause } from "@/lib/api/error-cause";
import { hasErrorCode } from "@/lib/api/errors";
import { showToast } from "@/stores/toast";

/** Returns a function that reports the failure of a planner request. */
export function usePlanErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return (error) =>
    showToast({
      message: hasErrorCode(error, "no_open_places")
        ? t("plans.errors.no_open_places")
        : t(`common.errors.${getErrorCause(error)}.message`),
    });
}
