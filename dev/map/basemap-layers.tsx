import { memo } from "react";
import { Path } from "react-native-svg";
import type { Viewport } from "@/lib/map/projection";
import { getBasemap } from "./basemap-data";
import type { BasemapPalette } from "./palette";
import { buildPathData, type Shape } from "./shapes";

const RAIL_MIN_ZOOM = 8;
const STREET_MIN_ZOOM = 10.5;
const STATION_MIN_ZOOM = 12;

interface BasemapLayersProps extends Viewport {
  palette: BasemapPalette;
}

export const BasemapLayers = memo(function BasemapLayers({
  camera,
  size,
  palette,
}: BasemapLayersProps) {
  const basemap = getBasemap();
  const buildLayer = (shapes: Shape[], minZoom = 0): string =>
    camera.zoom >= minZoom ? buildPathData(shapes, { camera, size }) : "";
  const land = buildLayer(basemap.land);
  const streets = buildLayer(basemap.streets, STREET_MIN_ZOOM);
  const stations = buildLayer(basemap.stations, STATION_MIN_ZOOM);
  const streetWidth = 1.5 * 1.6 ** (camera.zoom - 12);
  const railWidth = 1.8 * 1.2 ** (camera.zoom - 12);
  return (
    <>
      <Path d={land} stroke={palette.shallows} strokeWidth={8} />
      <Path d={land} fill={palette.land} />
      <Path d={buildLayer(basemap.settledLand, RAIL_MIN_ZOOM)} fill={palette.land} />
      <Path d={buildLayer(basemap.towns)} fill={palette.town} fillRule="evenodd" />
      <Path d={buildLayer(basemap.parks, STREET_MIN_ZOOM)} fill={palette.land} />
      <Path d={buildLayer(basemap.rivers)} fill={palette.water} />
      <Path d={streets} stroke={palette.streetCasing} strokeWidth={streetWidth + 1.2} />
      <Path d={streets} stroke={palette.street} strokeWidth={streetWidth} />
      {basemap.rails.map(({ color, shapes }) => (
        <Path
          key={color}
          d={buildLayer(shapes, RAIL_MIN_ZOOM)}
          stroke={color}
          strokeOpacity={0.7}
          strokeWidth={railWidth}
        />
      ))}
      <Path d={stations} stroke={palette.label} strokeWidth={railWidth * 3} />
      <Path d={stations} stroke={palette.station} strokeWidth={railWidth * 2} />
    </>
  );
});
