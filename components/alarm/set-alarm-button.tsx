import { router } from "expo-router";
import BellPlus from "lucide-react-native/icons/bell-plus";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { createRideFromLeg } from "@/lib/alarm/ride";
import type { Schemas } from "@/lib/api/types";
import { setPendingRide } from "@/stores/pending-ride";

interface SetAlarmButtonProps {
  leg: Schemas["RideLeg"];
  /** Called before the alarm screen opens, so that a surrounding sheet can close. */
  onNavigate?: () => void;
}

export function SetAlarmButton({ leg, onNavigate }: SetAlarmButtonProps) {
  const { t } = useTranslation();

  function openAlarm(): void {
    setPendingRide(createRideFromLeg(leg));
    onNavigate?.();
    router.push("/alarm/start");
  }

  return (
    <Button
      variant="ghost"
      size="small"
      icon={BellPlus}
      label={t("alarm.set")}
      onPress={openAlarm}
    />
  );
}
