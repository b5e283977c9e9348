import BellOff from "lucide-react-native/icons/bell-off";
import LocateOff from "lucide-react-native/icons/locate-off";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useAdapters } from "@/hooks/useAdapters";
import { useAlarmAccess } from "@/hooks/useAlarmAccess";

interface AccessNoticesProps {
  /** True once the prompts were shown. Android reports a first refusal as undetermined. */
  hasPrompted: boolean;
}

/** Explains each refused permission and offers the system settings. */
export function AccessNotices({ hasPrompted }: AccessNoticesProps) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const access = useAlarmAccess().data;
  if (!access) return null;

  const resolveAccess = <Access extends string>(value: Access): Access | "denied" =>
    value === "undetermined" && hasPrompted ? "denied" : value;
  const location = resolveAccess(access.location);
  const settingsButton = (
    <Button size="small" label={t("common.openSettings")} onPress={links.openSettings} />
  );
  return (
    <>
      {resolveAccess(access.notifications) === "denied" && (
        <Notice tone="warning" icon={BellOff} message={t("alarm.access.notifications.denied")}>
          {settingsButton}
        </Notice>
      )}
      {location !== "precise" && location !== "undetermined" && (
        <Notice tone="warning" icon={LocateOff} message={t(`alarm.access.location.${location}`)}>
          {settingsButton}
        </Notice>
      )}
    </>
  );
}
