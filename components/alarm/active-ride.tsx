import Clock from "lucide-react-native/icons/clock";
import LocateOff from "lucide-react-native/icons/locate-off";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { BottomBar } from "@/components/ui/bottom-bar";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenHeader } from "@/components/ui/screen-header";
import { ScreenScroll } from "@/components/ui/screen-scroll";
import { Text } from "@/components/ui/text";
import { useRideStatus } from "@/hooks/useRideStatus";
import { useLocalizedRide } from "@/hooks/useTransitRoute";
import type { Ride } from "@/lib/alarm/ride";
import type { RideStatus } from "@/lib/alarm/ride-status";
import { getWarningText } from "@/lib/alarm/wording";
import { type Alarm, dismissEndedAlarm } from "@/stores/alarm";
import { cancelAlarm, dispatchAlarmEvent } from "@/stores/alarm-controller";
import { AccessNotices } from "./access-notices";
import { AlarmOptionsButton, ExactAlarmNotice } from "./alarm-options";
import { RideHeading } from "./ride-heading";
import { RideTimeline } from "./ride-timeline";

function StatusNotice({ ride, status }: { ride: Ride; status: RideStatus }) {
  const { t } = useTranslation();
  const isWaiting = status.phase === "waiting";
  if (status.warning) {
    const { title, body } = getWarningText(t, ride, status.warning, !isWaiting);
    // RideHeading shows the title of the wrong-way warning until the alarm fires.
    if (status.warning === "wrongWay") return <Notice icon={Undo2} message={body} />;
    return <Notice tone="warning" icon={LocateOff} message={`${title}\n${body}`} />;
  }
  if (isWaiting) return <Notice message={t(`alarm.ride.waiting.${ride.mode}`)} />;
  return status.isEstimated ? <Notice icon={Clock} message={t("alarm.ride.estimated")} /> : null;
}

function RideActions({ phase }: Pick<RideStatus, "phase">) {
  const { t } = useTranslation();
  if (phase === "arrived") {
    return (
      <Button
        variant="soft"
        layoutClassName="flex-1"
        label={t("common.done")}
        onPress={dismissEndedAlarm}
      />
    );
  }
  return (
    <>
      <Button
        variant="soft"
        layoutClassName="flex-1"
        label={t("alarm.cancel")}
        onPress={cancelAlarm}
      />
      {phase === "waiting" && (
        <Button
          haptic="impact"
          layoutClassName="flex-1"
          label={t("alarm.ride.onBoard")}
          onPress={() => dispatchAlarmEvent({ type: "boarded" })}
        />
      )}
    </>
  );
}

interface ActiveRideProps {
  alarm: Alarm;
}

export function ActiveRide({ alarm }: ActiveRideProps) {
  const { t } = useTranslation();
  const ride = useLocalizedRide(alarm.ride);
  const status = useRideStatus(alarm);
  return (
    <>
      <ScreenHeader title={t("alarm.title")} actions={<AlarmOptionsButton />} />
      <ScreenScroll>
        <RideHeading ride={ride} status={status} />
        <AccessNotices hasPrompted />
        <StatusNotice ride={ride} status={status} />
        {alarm.tracker.state !== "fired" && <ExactAlarmNotice />}
        <RideTimeline ride={ride} status={status} />
        {status.phase !== "arrived" && (
          <Text variant="caption" className="text-center text-muted-foreground">
            {t("alarm.timeline.hint")}
          </Text>
        )}
      </ScreenScroll>
      <BottomBar>
        <RideActions phase={status.phase} />
      </BottomBar>
    </>
  );
}
