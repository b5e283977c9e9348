import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import { type TripTemplate, useStartTrip } from "@/hooks/useStartTrip";
import { ReplaceDraftSheet } from "./replace-draft";

interface StartTripButtonProps extends TripTemplate, Pick<ButtonProps, "layoutClassName"> {}

export function StartTripButton({ layoutClassName, ...template }: StartTripButtonProps) {
  const { t } = useTranslation();
  const { startTrip, sheetProps } = useStartTrip();
  return (
    <>
      <Button
        icon={Route}
        haptic="impact"
        label={t("trips.startFromRoute")}
        layoutClassName={layoutClassName}
        onPress={() => startTrip(template)}
      />
      <ReplaceDraftSheet {...sheetProps} />
    </>
  );
}
