import { useTranslation } from "react-i18next";
import { showToast } from "@/stores/toast";
import { useUserPosition } from "./useUserPosition";

/** The position that orders the lines and selects the boarding stop. */
export function useRiderPosition(
  onLocated: () => void = () => {},
): ReturnType<typeof useUserPosition> {
  const { t } = useTranslation();
  return useUserPosition({
    onLocated,
    onDenied: () => showToast({ message: t("alarm.access.location.denied") }),
  });
}
