import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

interface TileGridProps extends Pick<ViewProps, "role" | "aria-label"> {
  columnCount: number;
  children: ReactNode;
}

export function TileGrid({ columnCount, children, ...props }: TileGridProps) {
  // Rounding down keeps floating-point error from wrapping the last column.
  const widthPercent = Math.floor(10_000 / columnCount - 1) / 100;
  return (
    <View className="-m-1 flex-row flex-wrap" {...props}>
      {Children.map(children, (tile) => (
        <View className="p-1" style={{ width: `${widthPercent}%` }}>
          {tile}
        </View>
      ))}
    </View>
  );
}
