import { useAdapters } from "@/hooks/useAdapters";
import { useLanguage } from "@/hooks/useLanguage";
import { useResolvedColorScheme } from "@/hooks/useThemeColors";
import type { MapSurfaceProps } from "@/lib/platform/map";
import { usePreferencesStore } from "@/stores/preferences";

/** The platform's map surface, with markers that are drawn again for a new language or theme. */
export function MapCanvas({ markers, ...props }: Omit<MapSurfaceProps, "colorScheme">) {
  const { Surface } = useAdapters().map;
  const language = useLanguage();
  const colorScheme = useResolvedColorScheme();
  const colorTheme = usePreferencesStore((state) => state.colorTheme);
  return (
    <Surface
      colorScheme={colorScheme}
      markers={markers.map((marker) => ({
        ...marker,
        key: [marker.key, language, colorTheme].join("/"),
      }))}
      {...props}
    />
  );
}
