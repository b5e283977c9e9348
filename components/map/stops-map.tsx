import RotateCw from "lucide-react-native/icons/rotate-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { IconBadge } from "@/components/ui/icon-badge";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useAdapters } from "@/hooks/useAdapters";
import { useConnectionCheck } from "@/hooks/useConnectionCheck";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMapViewport } from "@/hooks/useMapViewport";
import { useThemeColors } from "@/hooks/useThemeColors";
import { fitCamera } from "@/lib/map/camera";
import { getMarkerFrame, layOutLabels, type NamedPosition } from "@/lib/map/marker-layout";
import type { Size } from "@/lib/map/projection";
import type { MapMarker } from "@/lib/platform/map";
import { MapCanvas } from "./map-canvas";
import { MapFrame } from "./map-frame";
import { StopPin } from "./marker-views";

const LINE_WIDTH = 4;

interface MapStop extends NamedPosition {
  id: string;
}

interface StopsMapProps {
  stops: MapStop[];
  onSelectStop?: (stopId: string) => void;
}

function StopsCanvas({ stops, onSelectStop, size }: StopsMapProps & { size: Size }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { viewport, canvasProps } = useMapViewport(size, () => fitCamera(stops, size));
  // Pins can overlap, so each label starts with the number of its stop.
  const numberedStops = stops.map((stop, index) => ({
    ...stop,
    name: `${index + 1}. ${stop.name}`,
  }));
  const labels = layOutLabels(numberedStops, viewport);
  const markers = stops.map((stop, index): MapMarker => {
    const number = index + 1;
    const label = labels[index] ?? null;
    return {
      key: [number, label?.text, label?.isAbovePin].join("/"),
      position: stop,
      accessibilityLabel: t("map.stop", { number, name: stop.name }),
      ...getMarkerFrame(label),
      zIndex: label === null ? stops.length - index : 0,
      content: <StopPin number={number} label={label} />,
      onPress: onSelectStop && (() => onSelectStop(stop.id)),
    };
  });
  const line = { points: stops, color: colors.primary, width: LINE_WIDTH };
  return (
    <MapCanvas markers={markers} line={stops.length > 1 ? line : undefined} {...canvasProps} />
  );
}

function StopList({ stops, onSelectStop }: StopsMapProps) {
  const { t } = useTranslation();
  const rows = stops.map(({ id, name }, index) => {
    const number = index + 1;
    const row = (
      <View key={number} className="flex-row items-center gap-1 pr-4">
        <StopPin number={number} label={null} />
        <Text variant="label" className="flex-1">
          {name}
        </Text>
      </View>
    );
    if (!onSelectStop) return row;
    return (
      <Touchable
        key={number}
        aria-label={t("map.stop", { number, name })}
        onPress={() => onSelectStop(id)}
      >
        {row}
      </Touchable>
    );
  });
  return (
    <ScrollView nestedScrollEnabled className="flex-1 bg-muted">
      <Notice message={t("map.unavailable")} />
      {rows}
    </ScrollView>
  );
}

function OfflineState() {
  const { t } = useTranslation();
  const { checkConnection, isChecking } = useConnectionCheck();
  return (
    <View className="flex-1 items-center justify-center gap-2 bg-muted p-4">
      <IconBadge icon={WifiOff} />
      <Text variant="caption" maxFontSizeMultiplier={1.5} className="text-center">
        {t("map.stopsOffline")}
      </Text>
      <Button
        size="small"
        icon={RotateCw}
        label={t("common.retry")}
        isLoading={isChecking}
        onPress={checkConnection}
      />
    </View>
  );
}

/** Numbered stops joined by a line. Fills its parent. */
export function StopsMap(props: StopsMapProps) {
  const { isAvailable } = useAdapters().map;
  const isOnline = useIsOnline();
  if (!isAvailable) return <StopList {...props} />;
  if (!isOnline) return <OfflineState />;

  // The camera is fitted again for other stops or another size, but not for a new order.
  const stopIds = props.stops.map(({ id }) => id).sort();
  return (
    <MapFrame>
      {(size) => (
        <StopsCanvas key={[...stopIds, size.width, size.height].join("/")} size={size} {...props} />
      )}
    </MapFrame>
  );
}
