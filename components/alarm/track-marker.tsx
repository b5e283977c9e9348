import { View } from "react-native";
import { mergeClasses } from "@/lib/class-names";

interface TrackMarkerProps {
  color: string;
  hasTrackAbove: boolean;
  hasTrackBelow: boolean;
  isLarge?: boolean;
  isCurrent?: boolean;
}

/** One stop of a vertical line diagram. It fills the height of its row. */
export function TrackMarker({
  color,
  hasTrackAbove,
  hasTrackBelow,
  isLarge = false,
  isCurrent = false,
}: TrackMarkerProps) {
  const trackStyle = { backgroundColor: color };
  return (
    <View className="w-6 items-center justify-center self-stretch">
      <View className="absolute top-0 h-1/2 w-1.5" style={hasTrackAbove && trackStyle} />
      <View className="absolute bottom-0 h-1/2 w-1.5" style={hasTrackBelow && trackStyle} />
      <View
        className={mergeClasses(
          "rounded-full",
          isLarge || isCurrent ? "h-6 w-6" : "h-4 w-4",
          isCurrent ? "border-[7px] bg-white" : "border-4 bg-card",
        )}
        style={{ borderColor: color }}
      />
    </View>
  );
}
