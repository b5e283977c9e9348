import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import ScanSearch from "lucide-react-native/icons/scan-search";
import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { MapOverlay } from "./map-overlay";

interface MapControlsProps {
  isLocating: boolean;
  onZoom: (zoomDelta: number) => void;
  onLocate: () => void;
  /** The alternative to a long press, which screen reader and switch users cannot aim. */
  onIdentifyCenter: () => void;
}

export function MapControls({ isLocating, onZoom, onLocate, onIdentifyCenter }: MapControlsProps) {
  const { t } = useTranslation();
  return (
    <MapOverlay className="gap-2">
      <Card className="rounded-full p-0">
        <IconButton icon={Plus} label={t("map.zoomIn")} onPress={() => onZoom(1)} />
        <IconButton icon={Minus} label={t("map.zoomOut")} onPress={() => onZoom(-1)} />
        <IconButton icon={ScanSearch} label={t("map.identifyCenter")} onPress={onIdentifyCenter} />
      </Card>
      <IconButton
        variant="primary"
        layoutClassName="self-center"
        icon={LocateFixed}
        label={t("map.myLocation")}
        aria-busy={isLocating}
        disabled={isLocating}
        onPress={onLocate}
      />
    </MapOverlay>
  );
}
