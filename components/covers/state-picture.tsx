import { memo, type ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { renderLayers } from "@/components/covers/layer-paths";
import { drawStatePicture, type StatePictureName } from "@/lib/covers/state-pictures";

export type { StatePictureName };

interface StatePictureProps {
  name: StatePictureName;
  color: string;
  softColor: string;
  scale?: number;
}

const WIDTH_POINTS = 168;
const HEIGHT_POINTS = 128;
const VIEW_BOX = `${-WIDTH_POINTS / 2} 0 ${WIDTH_POINTS} ${HEIGHT_POINTS}`;

export const StatePicture = memo(function StatePicture({
  name,
  color,
  softColor,
  scale = 1,
}: StatePictureProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={WIDTH_POINTS * scale} height={HEIGHT_POINTS * scale} viewBox={VIEW_BOX}>
        {renderLayers(drawStatePicture(name), { primary: color, soft: softColor })}
      </Svg>
    </View>
  );
});
