import { Pressable, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, G, Path } from "react-native-svg";
import { projectToScreen } from "@/lib/map/projection";
import type { MapSurfaceProps } from "@/lib/platform/map";
import { BasemapLabels } from "./basemap-labels";
import { BasemapLayers } from "./basemap-layers";
import { BASEMAP_PALETTES } from "./palette";
import { useMapGestures } from "./useMapGestures";

/** A vector map that needs neither a network nor a native module. */
export function DevMapSurface(props: MapSurfaceProps) {
  const { size, markers, line, userPosition } = props;
  const { camera, gesture, viewRef, handleTap } = useMapGestures(props);
  const palette = BASEMAP_PALETTES[props.colorScheme];
  const viewport = { camera, size };
  const linePoints = line?.points.map((point) => projectToScreen(point, viewport));
  const lineData = `M${linePoints?.map(({ x, y }) => `${x} ${y}`).join("L")}`;
  const user = userPosition && projectToScreen(userPosition, viewport);
  return (
    <GestureDetector gesture={gesture}>
      <View ref={viewRef} style={[StyleSheet.absoluteFill, { backgroundColor: palette.water }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={() => handleTap(props.onPress)}>
          <Svg {...size}>
            <G fill="none" strokeLinecap="round" strokeLinejoin="round">
              <BasemapLayers {...viewport} palette={palette} />
              <BasemapLabels viewport={viewport} palette={palette} markers={markers} />
              {line && <Path d={lineData} stroke={palette.halo} strokeWidth={line.width + 3} />}
              {line && <Path d={lineData} stroke={line.color} strokeWidth={line.width} />}
              {user && (
                <G fill={palette.user}>
                  <Circle cx={user.x} cy={user.y} r={26} opacity={0.18} />
                  <Circle
                    testID="user-position"
                    cx={user.x}
                    cy={user.y}
                    r={8}
                    stroke="white"
                    strokeWidth={3}
                  />
                </G>
              )}
            </G>
          </Svg>
        </Pressable>
        {markers.map(({ key, position, size, anchorY, zIndex, onPress, ...marker }) => {
          const { x, y } = projectToScreen(position, viewport);
          return (
            <Pressable
              key={key}
              role={onPress ? "button" : "img"}
              aria-label={marker.accessibilityLabel}
              style={{
                position: "absolute",
                left: x - size.width / 2,
                top: y - anchorY,
                width: size.width,
                zIndex,
              }}
              onPress={() => handleTap(onPress)}
            >
              {marker.content}
            </Pressable>
          );
        })}
      </View>
    </GestureDetector>
  );
}
