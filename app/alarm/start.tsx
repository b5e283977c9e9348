import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { AlarmOptionsButton } from "@/components/alarm/alarm-options";
import { RideConfirmation } from "@/components/alarm/ride-confirmation";
import { Screen } from "@/components/ui/screen";
import { ScreenHeader } from "@/components/ui/screen-header";
import { usePendingRideStore } from "@/stores/pending-ride";

export default function StartAlarmScreen() {
  const { t } = useTranslation();
  const ride = usePendingRideStore((state) => state.ride);
  if (!ride) return <Redirect href="/alarm" />;
  return (
    <Screen>
      <ScreenHeader title={t("alarm.title")} actions={<AlarmOptionsButton />} />
      <RideConfirmation ride={ride} />
    </Screen>
  );
}
