import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import type { Layer } from "@/lib/covers/layers";

/** Keys are indexes, so a recycled list row updates its native paths instead of remounting them. */
export function renderLayers<Role extends string>(
  layers: readonly Layer<Role>[],
  colors: Record<Role, string>,
): ReactElement[] {
  return layers
    .filter(({ role }) => colors[role] !== "none")
    .map((layer, index) => renderLayer(layer, colors[layer.role], index));
}

function renderLayer(
  { path, strokeWidth, opacity }: Layer<string>,
  color: string,
  key: number,
): ReactElement {
  if (strokeWidth === undefined)
    return <Path key={key} d={path} fill={color} fillOpacity={opacity} />;
  return (
    <Path
      key={key}
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
