import { memo, type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, G, LinearGradient, Rect, Stop } from "react-native-svg";
import { renderLayers } from "@/components/covers/layer-paths";
import type { CoverArt } from "@/lib/covers/cover-art";
import { COVER_PALETTES } from "@/lib/covers/palettes";
import { getSceneLayers } from "@/lib/covers/scene-layers";
import { SCENE_BOUNDS } from "@/lib/covers/scenery";

interface CoverProps {
  art: CoverArt;
}

const VIEW_BOX = `${SCENE_BOUNDS.x} ${SCENE_BOUNDS.y} ${SCENE_BOUNDS.width} ${SCENE_BOUNDS.height}`;

const styles = StyleSheet.create({
  container: { overflow: "hidden", pointerEvents: "none" },
});

function CoverScene({ art }: CoverProps): ReactElement {
  const gradientId = useId();
  const colors = COVER_PALETTES[art.palette];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.7" stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect {...SCENE_BOUNDS} fill={`url(#${gradientId})`} />
        <G transform={art.isMirrored ? "scale(-1 1)" : "scale(1 1)"}>
          {renderLayers(getSceneLayers(art.motif), colors)}
        </G>
      </Svg>
    </View>
  );
}

// Callers derive a new art object on each render, so it is compared by value.
function arePropsEqual({ art: previous }: CoverProps, { art: next }: CoverProps): boolean {
  return (
    previous.motif === next.motif &&
    previous.palette === next.palette &&
    previous.isMirrored === next.isMirrored
  );
}

export const Cover = memo(CoverScene, arePropsEqual);
