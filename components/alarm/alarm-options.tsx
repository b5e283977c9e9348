import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Settings from "lucide-react-native/icons/settings";
import Volume2 from "lucide-react-native/icons/volume-2";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { ListGroup, ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { useAdapters } from "@/hooks/useAdapters";
import { useSheet } from "@/hooks/useSheet";
import { presentTestAlert } from "@/lib/alarm/alert-delivery";
import { recordExactAlarmSettingsVisit, useAlarmStore } from "@/stores/alarm";
import { showToast } from "@/stores/toast";

/** Android does not tell the app whether exact alarms are allowed, so this shows until it is used. */
export function ExactAlarmNotice() {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useAdapters().notifications;
  const hasOpenedSettings = useAlarmStore((state) => state.hasOpenedExactAlarmSettings);
  if (!openExactAlarmSettings || hasOpenedSettings) return null;
  return (
    <Notice icon={AlarmClock} message={t("alarm.exact.message")}>
      <Button
        size="small"
        label={t("alarm.exact.title")}
        onPress={() => openExactAlarmSettings().then(recordExactAlarmSettingsVisit)}
      />
    </Notice>
  );
}

export function AlarmOptionsButton() {
  const { t } = useTranslation();
  const { notifications, links } = useAdapters();
  const sheet = useSheet();

  async function testAlert(): Promise<void> {
    const isPresented = await presentTestAlert(notifications);
    if (!isPresented) showToast({ message: t("alarm.access.notifications.denied") });
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t("alarm.options")} onPress={sheet.open} />
      <Sheet title={t("alarm.options")} {...sheet.props}>
        <ListGroup>
          <ListRow
            icon={Volume2}
            title={t("alarm.test.title")}
            subtitle={t("alarm.test.hint")}
            trailing={null}
            onPress={testAlert}
          />
          {notifications.openExactAlarmSettings && (
            <ListRow
              icon={AlarmClock}
              title={t("alarm.exact.title")}
              subtitle={t("alarm.exact.message")}
              onPress={notifications.openExactAlarmSettings}
            />
          )}
          <ListRow
            icon={Settings}
            title={t("common.openSettings")}
            subtitle={t("alarm.settingsHint")}
            onPress={links.openSettings}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
