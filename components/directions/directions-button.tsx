import Copy from "lucide-react-native/icons/copy";
import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { KoreanText } from "@/components/ui/text";
import { useAdapters } from "@/hooks/useAdapters";
import { useCopyText } from "@/hooks/useCopyText";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useSheet } from "@/hooks/useSheet";
import type { Destination } from "@/lib/directions/destination";
import { openDirections } from "@/lib/directions/map-apps";
import { useMapPreferencesStore } from "@/stores/map-preferences";
import { TaxiCardButton } from "./taxi-card-button";

interface DirectionsButtonProps
  extends Pick<ButtonProps, "variant" | "size" | "layoutClassName" | "className"> {
  destination: Destination;
}

/** Opens the selected map app. When that cannot work, it offers what works offline. */
export function DirectionsButton({ destination, ...props }: DirectionsButtonProps) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const fallbackSheet = useSheet();
  const mapApp = useMapPreferencesStore((state) => state.mapApp);
  const app = t(`map.apps.${mapApp}`);

  async function handlePress(): Promise<void> {
    const isOpened = isOnline && (await openDirections(links, mapApp, destination));
    if (!isOpened) fallbackSheet.open();
  }

  function copyName(): void {
    fallbackSheet.props.onClose();
    copyText(destination.nameKo);
  }

  return (
    <>
      <Button
        icon={Navigation}
        label={t("map.directions.title")}
        accessibilityHint={t("map.directions.opensIn", { app })}
        onPress={handlePress}
        {...props}
      />
      <Sheet title={t("map.directions.title")} {...fallbackSheet.props}>
        <Notice
          message={isOnline ? t("map.directions.failed", { app }) : t("map.directions.offline")}
        />
        <Card className="gap-1">
          <KoreanText variant="title" size={24}>
            {destination.nameKo}
          </KoreanText>
          {destination.addressKo !== "" && (
            <KoreanText className="text-muted-foreground">{destination.addressKo}</KoreanText>
          )}
        </Card>
        <TaxiCardButton
          variant="primary"
          destination={destination}
          onNavigate={fallbackSheet.props.onClose}
        />
        <Button
          variant="soft"
          icon={Copy}
          label={t("map.directions.copyName")}
          onPress={copyName}
        />
      </Sheet>
    </>
  );
}
