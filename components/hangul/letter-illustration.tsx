import { memo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { renderLayers } from "@/components/covers/layer-paths";
import { drawIllustration } from "@/lib/hangul/illustrations";
import { ILLUSTRATION_COLORS } from "@/lib/hangul/illustrations/palette";

interface LetterIllustrationProps {
  letterId: string;
  /** In points. */
  size: number;
}

export const LetterIllustration = memo(function LetterIllustration({
  letterId,
  size,
}: LetterIllustrationProps) {
  return (
    <View aria-hidden className="overflow-hidden rounded-button">
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {renderLayers(drawIllustration(letterId), ILLUSTRATION_COLORS)}
      </Svg>
    </View>
  );
});
